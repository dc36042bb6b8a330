import { DELETION_DELAY_DAYS, getErasureTime } from '@frontbench/rules/accounts';
import { DAY_MS } from '@frontbench/rules/dates';
import { ROLE_LABELS } from '@frontbench/rules/roles';
import { formatCount } from '@frontbench/rules/text';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import { useInstitute } from '../api/institute';
import { erasePerson } from '../api/people';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { ConfirmButton } from '../components/dialogs/ConfirmButton';
import { DownloadButton } from '../components/DownloadButton';
import { LocalTime } from '../components/LocalTime';
import { Page } from '../components/Page';
import { PagedTable } from '../components/tables/PagedTable';
import { nameColumn } from '../components/tables/personColumns';

const URGENT_DAY_COUNT = 7;

function DaysLeft({ requestedAt }) {
  const dayCount = Math.ceil((getErasureTime(requestedAt) - Date.now()) / DAY_MS);
  return (
    <Badge tone={dayCount <= URGENT_DAY_COUNT ? 'danger' : 'warning'}>
      {dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Due now'}
    </Badge>
  );
}

function EraseButton({ person }) {
  const retentionPeriod = formatCount(useInstitute().paymentRetentionYears, 'year');
  const confirmation = {
    title: `Erase ${person.name}?`,
    message: `Their profile, doubts, messages, submissions and files are deleted, and this cannot be undone. Payment records are kept for ${retentionPeriod}.`,
    confirmLabel: 'Erase for good',
    action: () => erasePerson(person.id),
    successMessage: 'Account erased',
  };
  return (
    <ConfirmButton
      variant="text-danger"
      aria-label={`Erase now: ${person.name}`}
      confirmation={confirmation}
    >
      Erase now
    </ConfirmButton>
  );
}

const columns = [
  nameColumn,
  { header: 'Role', render: ({ role }) => ROLE_LABELS[role] },
  { header: 'Requested', render: (person) => <LocalTime time={person.deletionRequestedAt} /> },
  {
    header: 'Automatic erasure',
    render: (person) => <DaysLeft requestedAt={person.deletionRequestedAt} />,
  },
  { header: 'Actions', kind: 'actions', render: (person) => <EraseButton person={person} /> },
];

export function DeletionRequestsPage() {
  return (
    <Page
      title="Deletion requests"
      subtitle={`A request is carried out by itself after ${DELETION_DELAY_DAYS} days, unless it is withdrawn.`}
      actions={<DownloadButton path="/deletion-requests.csv" fileName="deletion-requests.csv" />}
    >
      <Card>
        <PagedTable
          label="Deletion requests"
          path="/deletion-requests"
          columns={columns}
          empty={{
            icon: IoShieldCheckmarkOutline,
            title: 'No requests are waiting',
            message: 'People ask for deletion from their profile in the app.',
          }}
        />
      </Card>
    </Page>
  );
}
