import { formatCount, joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Card from '../Card';
import FileRow from '../files/FileRow';
import RowGroup from '../RowGroup';
import { useDueLabel } from './useDueLabel';

/** The title, due date, instructions and attachments, for students and staff. */
export default function AssignmentOverview({ assignment, badge }) {
  const dueLabel = useDueLabel(assignment.dueAt);
  return (
    <>
      <Card>
        <View style={layout.tightStack}>
          {badge}
          <AppText variant="title">{assignment.title}</AppText>
          <AppText variant="caption">
            {joinDetails(dueLabel, formatCount(assignment.maxMarks, 'mark'))}
          </AppText>
        </View>
        {Boolean(assignment.instructions) && (
          <AppText selectable>{assignment.instructions}</AppText>
        )}
      </Card>
      {assignment.files.length > 0 && (
        <RowGroup>
          {assignment.files.map((file) => (
            <FileRow key={file.url} file={file} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
