import { View } from 'react-native';
import styles from '../styles/components/listStyles';
import { layout } from '../styles/layout';
import { colors, tones } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { useHasLargeText } from './useHasLargeText';

/**
 * `leading` replaces the icon tile and `trailing` is a badge or a value. `action` is a separate
 * control beside the pressable area. `children` go below the subtitle.
 * With large text, the row truncates nothing, puts `trailing` below, and omits its icon tile
 * unless `keepsIcon` is set.
 */
export default function ListRow({
  icon,
  iconTone = 'success',
  keepsIcon = false,
  leading,
  title,
  titleLineCount = 2,
  subtitle,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isDisabled,
  children,
}) {
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  const { background, foreground } = tones[isDisabled ? 'neutral' : iconTone];
  return (
    <View style={styles.rowContainer}>
      <Container
        style={[styles.row, hasLargeText && styles.largeTextRow]}
        {...(onPress && { onPress, disabled: isDisabled })}
      >
        {leading}
        {icon && (keepsIcon || !hasLargeText) && (
          <View style={[styles.iconTile, { backgroundColor: background }]}>
            <Icon name={icon} color={foreground} />
          </View>
        )}
        <View style={layout.fill}>
          <AppText
            variant="strong"
            numberOfLines={hasLargeText ? undefined : titleLineCount}
            color={isDisabled && colors.inkMuted}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" numberOfLines={hasLargeText ? undefined : 3}>
              {subtitle}
            </AppText>
          )}
          {children}
          {Boolean(trailing) && hasLargeText && (
            <View style={styles.trailingBelow}>{trailing}</View>
          )}
        </View>
        {Boolean(trailing) && !hasLargeText && <View style={styles.trailing}>{trailing}</View>}
        {hasChevron && <Icon name="chevron-forward" color={colors.inkMuted} />}
      </Container>
      {Boolean(action) && <View style={styles.rowAction}>{action}</View>}
    </View>
  );
}
