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
  text: { isTextOnly: true, color: colors.boardLight },
  dangerText: { isTextOnly: true, color: colors.danger },
  // Shares a row with the screen's title.
  header: {
    isTextOnly: true,
    color: colors.goldOnDark,
    inactiveColor: colors.borderOnDark,
    maxFontScale: 1.3,
  },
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
  const {
    color: activeColor,
    inactiveColor = colors.inkMuted,
    inactiveStyle,
    isTextOnly,
  } = VARIANTS[variant];
  const color = isInactive ? inactiveColor : activeColor;
  return (
    // The fill is on its own view, because TouchableRipple animates its background in a browser.
    <View style={[styles.button, styles[variant], isInactive && inactiveStyle, style]}>
      <TouchableRipple
        borderless
        role="button"
        accessibilityLabel={label}
        disabled={isInactive}
        rippleColor={activeColor + RIPPLE_ALPHA}
        style={styles.touchable}
        {...touchableProps}
      >
        <View
          style={[
            styles.content,
            isCompact && styles.compactContent,
            isTextOnly && styles.textOnlyContent,
          ]}
        >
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
    </View>
  );
}
