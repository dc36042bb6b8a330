import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, fontFamily } from './theme';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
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
    elevation: { ...MD3LightTheme.colors.elevation, level2: colors.white, level3: colors.white },
  },
};
