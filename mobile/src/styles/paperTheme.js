import { configureFonts, DefaultTheme } from 'react-native-paper';
import { colors, fontFamily } from './theme';

// DefaultTheme is MD3LightTheme, under the only name that Paper's Babel plugin can import alone.
export const paperTheme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.boardLight,
    onPrimary: colors.white,
    primaryContainer: colors.selected,
    secondaryContainer: colors.selected,
    onSecondaryContainer: colors.board,
    background: colors.white,
    surface: colors.white,
    surfaceVariant: colors.border,
    surfaceDisabled: colors.border,
    onSurface: colors.ink,
    onSurfaceVariant: colors.inkMuted,
    onSurfaceDisabled: colors.inkMuted,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: { ...DefaultTheme.colors.elevation, level2: colors.white, level3: colors.white },
  },
};
