import { joinDetails } from '@frontbench/rules/text';
import { useWindowDimensions } from 'react-native';
import styles from '../../styles/classroom/attendanceStyles';
import { tones } from '../../styles/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import { getAttendanceMark } from './attendanceMarks';

// With larger text, the name needs the avatar's width.
const MAX_AVATAR_FONT_SCALE = 1.3;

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
  const showsAvatar = useWindowDimensions().fontScale <= MAX_AVATAR_FONT_SCALE;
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
