import { joinDetails } from '@frontbench/rules/text';
import styles from '../../styles/classroom/attendanceStyles';
import { tones } from '../../styles/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import { useHasLargeText } from '../useHasLargeText';
import { getAttendanceMark } from './attendanceMarks';

function describeTimeInClass(seconds) {
  if (seconds === 0) return 'Did not join';
  // Rounding up would show half of the class beside a student who is absent.
  return seconds < 60 ? 'Under a minute' : `${Math.floor(seconds / 60)} min in class`;
}

function describeConnection({ connectedSeconds, markedAt }) {
  if (connectedSeconds === null) return '';
  return joinDetails(describeTimeInClass(connectedSeconds), markedAt && 'Corrected');
}

export default function RegisterRow({ entry, isPresent, onChange }) {
  // With large text, the name needs the avatar's width.
  const showsAvatar = !useHasLargeText();
  const { label, tone, icon } = getAttendanceMark({ isPresent });
  const { background, foreground } = tones[tone];
  return (
    <ListRow
      leading={showsAvatar && <Avatar name={entry.name} photoUrl={entry.photoUrl} />}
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
