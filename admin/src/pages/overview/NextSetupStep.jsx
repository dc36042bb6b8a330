import { useLocation } from 'react-router';
import { useApiQuery } from '../../api/hooks';
import { LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { buildSetupSteps, formatSetupProgress } from './setupSteps';

/** Leads from the page of a finished checklist step to the page of the next one. */
export function NextSetupStep() {
  const { pathname, search } = useLocation();
  const { data: overview } = useApiQuery('/office/overview');
  if (!overview || pathname === '/') return null;

  const steps = buildSetupSteps(overview.setup);
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  const action = nextStep.link.to !== pathname + search && (
    <LinkButton variant="text" to={nextStep.link.to}>
      Continue setup
    </LinkButton>
  );
  return (
    <div className="setup-progress">
      <Notice tone="success" action={action}>
        Setup: {formatSetupProgress(steps)}. Next: <strong>{nextStep.title}</strong>
      </Notice>
    </div>
  );
}
