import { View } from 'react-native';
import AppText from '../components/AppText';
import CountBadge, { appendUnreadCount } from '../components/CountBadge';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useIsWide } from '../hooks/useIsWide';
import styles from '../styles/navigationStyles';
import unreadStyles from '../styles/notifications/unreadStyles';
import { colors } from '../styles/theme';
import { useTabAppearance } from './tabs';

// Five labels share a phone's width. With large text, iOS enlarges one on a long press.
const MAX_LABEL_FONT_SCALE = 1.2;

function TabButton({ name, isActive, onPress }) {
  const { label, icon, unreadCount } = useTabAppearance(name, isActive);
  const color = isActive ? colors.gold : colors.inkOnDark;
  return (
    <Touchable
      role="tab"
      aria-label={appendUnreadCount(label, unreadCount)}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.tab}
      onPress={onPress}
    >
      <Icon name={icon} size={23} color={color} />
      <AppText
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.tabLabel}
      >
        {label}
      </AppText>
      <CountBadge count={unreadCount} style={unreadStyles.iconCorner} />
    </Touchable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  if (useIsWide()) return null;
  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          isActive={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}
