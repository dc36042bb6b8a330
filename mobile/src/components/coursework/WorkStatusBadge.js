import { WORK_STATUS_LABELS } from '@frontbench/rules/assignments';
import Badge from '../Badge';

const STATUS_TONES = {
  pending: 'warning',
  submitted: 'success',
  late: 'neutral',
  returned: 'danger',
};

export default function WorkStatusBadge({ status, marks, maxMarks }) {
  if (status === 'graded')
    return <Badge tone="success" icon="checkmark" label={`${marks} / ${maxMarks}`} />;
  return <Badge tone={STATUS_TONES[status]} label={WORK_STATUS_LABELS[status]} />;
}
