import { IoCheckmark } from 'react-icons/io5';
import { Badge } from '../../components/Badge';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { buildSetupSteps, formatSetupProgress } from './setupSteps';

export function SetupChecklist({ setup }) {
  const steps = buildSetupSteps(setup);
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  return (
    <Card tone="cream" title="Get ready for your first class" subtitle={formatSetupProgress(steps)}>
      <ol className="checklist">
        {steps.map((step, index) => (
          <li key={step.title} data-done={step.isDone}>
            <span className="checklist-marker" aria-hidden>
              {step.isDone ? <IoCheckmark /> : index + 1}
            </span>
            <div>
              <h3>{step.title}</h3>
              <p className="detail">{step.detail}</p>
            </div>
            {step.isDone ? (
              <Badge tone="success">Done</Badge>
            ) : (
              <LinkButton
                to={step.link.to}
                state={{ startsSetup: true }}
                variant={step === nextStep ? 'primary' : 'secondary'}
              >
                {step.link.label}
              </LinkButton>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
