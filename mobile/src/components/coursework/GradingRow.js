import { joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDateFormat } from '../../hooks/useDateFormat';
import Avatar from '../Avatar';
import Badge from '../Badge';
import ListRow from '../ListRow';
import WorkStatusBadge from './WorkStatusBadge';

function GradingBadge({ status, ...marksProps }) {
  if (status === null) return <Badge label="Missing" />;
  if (status === 'submitted') return <Badge tone="warning" label="To grade" />;
  return <WorkStatusBadge status={status} {...marksProps} />;
}

function GradingRow({ entry, maxMarks }) {
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormat();
  const { id: submissionId, studentName, submittedAt } = entry;
  return (
    <ListRow
      leading={<Avatar name={studentName} photoUrl={entry.photoUrl} />}
      title={studentName}
      subtitle={submittedAt && joinDetails(entry.late && 'Late', formatDayAndTime(submittedAt))}
      trailing={<GradingBadge status={entry.status} marks={entry.marks} maxMarks={maxMarks} />}
      onPress={submissionId && (() => navigation.navigate('SubmissionReview', { submissionId }))}
    />
  );
}

// Memoized so that loading a page does not re-render the rows already on screen.
export default memo(GradingRow);
