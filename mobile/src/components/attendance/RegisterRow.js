import { joinDetails } from '@frontbench/rules/text';
import styles from '../../styles/classroom/attendanceStyles';
import { tones } from '../../styles/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import { getAttendanceMark } from './attendanceMarks';

function describeConnection({ connectedSeconds, markedAt }) {
  if (connectedSeconds === null) return '';
  const time =
    connectedSeconds === 0 ? 'Did not join' : `${Math.ceil(connectedSeconds / 60)} min in class`;
  return joinDetails(time, markedAt && 'Corrected');
}

export default function RegisterRow({ entry, isPresent, onChange }) {
  const { label, tone, icon } = getAttendanceMark({ isPresent });
  const { background, foreground } = tones[tone];
  return (
    <ListRow
      leading={<Avatar name={entry.name} photoUrl={entry.photoUrl} />}
      title={entry.name}
      subtitle={describeConnection(entry)}
      action={
        <Touchable
          role="checkbox"
          aria-label={`${entry.name} is present`}
          aria-checked={isPresent ?? 'mixed'}
          style={[styles.mark, { backgroundColor: background }]}
          onPress={() => onChange(!isPresent)}
        >
          <Icon name={icon} size={16} color={foreground} />
          <AppText variant="strong" color={foreground} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      }
    />
  );
}
