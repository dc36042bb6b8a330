import { joinDetails } from '@frontbench/rules/text';
import { useDateFormat } from '../../hooks/useDateFormat';
import ListRow from '../ListRow';
import { useDueLabel } from './useDueLabel';
import WorkStatusBadge from './WorkStatusBadge';

/** `assignment` is `{ title, dueAt, status, marks, maxMarks }`, for one student. */
export default function AssignmentRow({ assignment, onPress }) {
  const { title, dueAt, status, marks, maxMarks } = assignment;
  const { formatShortDate } = useDateFormat();
  const dueLabel = useDueLabel(dueAt);
  return (
    <ListRow
      icon="document-text-outline"
      title={title}
      subtitle={
        status === 'graded' ? joinDetails('Graded', `Due ${formatShortDate(dueAt)}`) : dueLabel
      }
      trailing={<WorkStatusBadge status={status} marks={marks} maxMarks={maxMarks} />}
      onPress={onPress}
    />
  );
}
