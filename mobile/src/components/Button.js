import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useIsOnline } from '../api/hooks';
import styles from '../styles/components/buttonStyles';
import { layout } from '../styles/layout';
import { colors } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

// 12% opacity, as the last two digits of a hexadecimal colour.
const RIPPLE_ALPHA = '1F';
const FILLED = { inactiveStyle: styles.inactiveFilled };

const VARIANTS = {
  primary: { ...FILLED, color: colors.goldOnDark },
  gold: { ...FILLED, color: colors.board },
  danger: { ...FILLED, color: colors.white },
  secondary: { color: colors.board, inactiveStyle: styles.inactiveOutlined },
  text: { color: colors.boardLight },
  dangerText: { color: colors.danger },
  // Shares a row with the screen's title.
  header: { color: colors.goldOnDark, inactiveColor: colors.borderOnDark, maxFontScale: 1.3 },
};

/**
 * `requiresNetwork` disables the button while the device is offline.
 * Paper's Button is not used, because it truncates its label to one line.
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  maxFontSizeMultiplier = VARIANTS[variant].maxFontScale,
  style,
  ...touchableProps
}) {
  const isOnline = useIsOnline();
  const isInactive = isDisabled || isLoading || (requiresNetwork && !isOnline);
  const { color: activeColor, inactiveColor = colors.inkMuted, inactiveStyle } = VARIANTS[variant];
  const color = isInactive ? inactiveColor : activeColor;
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={label}
      disabled={isInactive}
      rippleColor={activeColor + RIPPLE_ALPHA}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isInactive && inactiveStyle,
        style,
      ]}
      {...touchableProps}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant="strong"
          color={color}
          isCentered
          selectable={false}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={layout.shrink}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}
