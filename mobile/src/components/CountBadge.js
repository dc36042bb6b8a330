import { View } from 'react-native';
import styles from '../styles/notifications/unreadStyles';
import { colors } from '../styles/theme';
import AppText from './AppText';

const MAX_DISPLAYED_COUNT = 99;

function formatBadgeCount(count) {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** The accessible name of a control that carries a CountBadge. */
export function appendUnreadCount(label, count) {
  return count > 0 ? `${label}, ${formatBadgeCount(count)} unread` : label;
}

export default function CountBadge({ count, style }) {
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <AppText variant="label" color={colors.board} allowFontScaling={false}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}
