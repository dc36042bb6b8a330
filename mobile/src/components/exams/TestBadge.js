import Badge from '../Badge';

const BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  upcoming: { label: 'Upcoming', tone: 'success' },
  open: { label: 'Open', tone: 'gold' },
  closed: { label: 'Closed', tone: 'neutral' },
  running: { label: 'In progress', tone: 'warning' },
  submitted: { label: 'Submitted', tone: 'success' },
  missed: { label: 'Missed', tone: 'danger' },
};

/** `attempt` is null for a student who has not started, and undefined for staff. */
export default function TestBadge({ status, attempt }) {
  if (attempt) return <Badge {...BADGES[attempt.submittedAt ? 'submitted' : 'running']} />;
  return <Badge {...BADGES[status === 'closed' && attempt === null ? 'missed' : status]} />;
}
