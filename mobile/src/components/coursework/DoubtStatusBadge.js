import { DOUBT_STATUS_LABELS } from '@frontbench/rules/doubts';
import Badge from '../Badge';

const STATUS_TONES = { open: 'warning', answered: 'success', closed: 'neutral' };

export default function DoubtStatusBadge({ status }) {
  return <Badge tone={STATUS_TONES[status]} label={DOUBT_STATUS_LABELS[status]} />;
}
