import { Button as PaperButton } from 'react-native-paper';
import { useIsOnline } from '../api/hooks';
import styles from '../styles/components/buttonStyles';
import { colors } from '../styles/theme';

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.board, textColor: colors.goldOnDark },
  gold: { mode: 'contained', buttonColor: colors.gold, textColor: colors.board },
  danger: { mode: 'contained', buttonColor: colors.danger, textColor: colors.white },
  secondary: { mode: 'outlined', buttonColor: colors.white, textColor: colors.board },
  text: { mode: 'text', textColor: colors.boardLight },
  dangerText: { mode: 'text', textColor: colors.danger },
  header: {
    mode: 'text',
    textColor: colors.goldOnDark,
    theme: { colors: { onSurfaceDisabled: colors.borderOnDark } },
  },
};

/** `requiresNetwork` disables the button while the device is offline. */
export default function Button({
  label,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  requiresNetwork = false,
  style,
  ...buttonProps
}) {
  const isOnline = useIsOnline();
  const isInactive = isDisabled || isLoading || (requiresNetwork && !isOnline);
  return (
    <PaperButton
      {...VARIANTS[variant]}
      compact={isCompact}
      loading={isLoading}
      disabled={isInactive}
      accessibilityLabel={label}
      style={[styles.button, variant === 'secondary' && !isInactive && styles.outlined, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={styles.label}
      {...buttonProps}
    >
      {label}
    </PaperButton>
  );
}
