import Badge from '../Badge';

const STATUS_BADGES = {
  scheduled: { label: 'Scheduled', tone: 'warning' },
  live: { label: 'Live now', tone: 'live', icon: 'ellipse' },
  ended: { label: 'Ended', tone: 'neutral' },
  recorded: { label: 'Recorded', tone: 'success' },
};

export default function SessionBadge({ session }) {
  if (session.cancelledAt) return <Badge label="Cancelled" tone="danger" />;
  return <Badge {...STATUS_BADGES[session.status]} />;
}
