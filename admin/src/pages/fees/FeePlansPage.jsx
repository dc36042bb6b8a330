import { formatMoney, formatRate } from '@frontbench/rules/money';
import { formatCount } from '@frontbench/rules/text';
import { IoAdd, IoCalendarNumberOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { stopFeePlan } from '../../api/fees';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/dialogs/ConfirmButton';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { LocalTime } from '../../components/LocalTime';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/tables/PagedTable';
import { NewFeePlanDialog } from './dialogs/NewFeePlanDialog';

function PlanActions({ plan }) {
  const stopConfirmation = {
    title: `Stop ${plan.name}?`,
    message: `It raises no more invoices for ${plan.batchName}. Those already raised stay due.`,
    confirmLabel: 'Stop plan',
    action: () => stopFeePlan(plan.id, { voidsUnpaid: false }),
    successMessage: 'Plan stopped',
  };
  const withdrawConfirmation = {
    title: `Withdraw ${plan.name}?`,
    message: `The plan stops and all its unpaid invoices in ${plan.batchName} are voided. This cannot be undone.`,
    confirmLabel: 'Withdraw plan',
    action: () => stopFeePlan(plan.id, { voidsUnpaid: true }),
    successMessage: 'Plan withdrawn',
  };
  return (
    <>
      {!plan.stoppedAt && (
        <ConfirmButton variant="text" confirmation={stopConfirmation}>
          Stop
        </ConfirmButton>
      )}
      <ConfirmButton variant="text-danger" confirmation={withdrawConfirmation}>
        Withdraw
      </ConfirmButton>
    </>
  );
}

function describeSchedule({ kind, instalmentCount }) {
  if (kind === 'once') return 'Once';
  return formatCount(instalmentCount, kind === 'monthly' ? 'month' : 'instalment');
}

const COLUMNS = [
  {
    header: 'Plan',
    render: ({ name, batchId, batchName, stoppedAt }) => (
      <>
        <Link to={`/fees/invoices?status=all&batchId=${batchId}`}>{name}</Link>{' '}
        {stoppedAt && <Badge>Stopped</Badge>}
        <div className="detail">{batchName}</div>
      </>
    ),
  },
  {
    header: 'Schedule',
    render: (plan) => (
      <>
        {describeSchedule(plan)}
        <div className="detail">
          <LocalTime time={plan.firstDueAt} />
          {plan.instalmentCount > 1 && (
            <>
              {' to '}
              <LocalTime time={plan.lastDueAt} />
            </>
          )}
        </div>
      </>
    ),
  },
  {
    header: 'Fee',
    kind: 'number',
    render: ({ kind, amountMinor, currency, taxRateBp }) => (
      <>
        {formatMoney(amountMinor, currency)}
        <div className="detail">
          {kind === 'monthly' && 'a month '}
          {taxRateBp > 0 && `plus ${formatRate(taxRateBp)} tax`}
        </div>
      </>
    ),
  },
  { header: 'Actions', kind: 'actions', render: (plan) => <PlanActions plan={plan} /> },
];

export function FeePlansPage() {
  const newPlanButton = (
    <DialogButton
      variant="primary"
      icon={IoAdd}
      renderDialog={(onClose) => <NewFeePlanDialog onClose={onClose} />}
    >
      New fee plan
    </DialogButton>
  );
  return (
    <Page title="Fee plans" subtitle="What each batch is charged, and when" actions={newPlanButton}>
      <Card>
        <PagedTable
          label="Fee plans"
          path="/fee-plans"
          columns={COLUMNS}
          empty={{
            icon: IoCalendarNumberOutline,
            title: 'No fee plans yet',
            message: 'Create one to invoice a batch once, in instalments or monthly.',
          }}
        />
      </Card>
    </Page>
  );
}
