import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useInstitute } from '../api/institute';
import AppText from '../components/AppText';
import CountBadge, { appendUnreadCount } from '../components/CountBadge';
import Icon from '../components/Icon';
import InstituteLogo from '../components/InstituteLogo';
import Touchable from '../components/Touchable';
import { useIsWide } from '../hooks/useIsWide';
import { useUser } from '../stores/authStore';
import { layout } from '../styles/layout';
import styles from '../styles/navigationStyles';
import { colors, MAX_HEADER_FONT_SCALE } from '../styles/theme';
import { getActiveTabName } from './activeTab';
import { isImmersiveScreen } from './registry';
import { TAB_NAMES_BY_ROLE, useTabAppearance } from './tabs';
import { createOpenTabAction } from './useOpenScreen';

function RailItem({ name, isActive, onPress }) {
  const { label, icon, unreadCount } = useTabAppearance(name, isActive);
  const color = isActive ? colors.goldOnDark : colors.inkOnDark;
  return (
    <Touchable
      role="tab"
      aria-label={appendUnreadCount(label, unreadCount)}
      aria-selected={isActive}
      style={[styles.railItem, isActive && styles.activeRailItem]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText
        variant="strong"
        color={color}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={layout.fill}
      >
        {label}
      </AppText>
      <CountBadge count={unreadCount} />
    </Touchable>
  );
}

/** The tabs on a wide screen. It sits beside the stack, so it stays visible on detail screens. */
export default function SideRail({ stackState, navigation }) {
  const { role } = useUser();
  const institute = useInstitute();
  const isWide = useIsWide();
  if (!isWide || isImmersiveScreen(stackState.routes[stackState.index].name, role)) return null;

  const activeTabName = getActiveTabName(stackState, role);
  return (
    <SafeAreaView edges={['top', 'left']} role="navigation" style={styles.rail}>
      <View style={styles.railBrand}>
        <InstituteLogo size={36} />
        <AppText
          variant="strong"
          color={colors.goldOnDark}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={layout.fill}
        >
          {institute.name}
        </AppText>
      </View>
      <View role="tablist" style={layout.tightStack}>
        {TAB_NAMES_BY_ROLE[role].map((name) => (
          <RailItem
            key={name}
            name={name}
            isActive={name === activeTabName}
            onPress={() => navigation.dispatch(createOpenTabAction(name))}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}
