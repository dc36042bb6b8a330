import styles from '../styles/components/chipStyles';
import { colors, MAX_HEADER_FONT_SCALE } from '../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `role` is radio, checkbox or button. */
export default function Chip({
  label,
  isSelected = false,
  isOnDark,
  role = 'radio',
  ...touchableProps
}) {
  const surface = isOnDark ? 'dark' : 'light';
  const unselectedColor = isOnDark ? colors.goldOnDark : colors.inkMuted;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}
      style={[styles.chip, styles[surface], isSelected && styles[`${surface}Selected`]]}
    >
      <AppText
        variant="strong"
        numberOfLines={isOnDark ? 1 : undefined}
        maxFontSizeMultiplier={isOnDark ? MAX_HEADER_FONT_SCALE : undefined}
        color={isSelected ? colors.board : unselectedColor}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
