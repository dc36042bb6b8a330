import { colors } from '@frontbench/rules/palette';
import { Platform } from 'react-native';

export { colors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
// `control` is a pill at one line of text, and leaves room for the corners of a wrapped label.
export const radii = { sm: 12, md: 16, lg: 20, control: 24, header: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
// Headers and the side rail do not scroll, so their text must leave room for the content.
export const MAX_HEADER_FONT_SCALE = 1.5;
// A footer's error message must fit above the keyboard, with the button that retries.
export const MAX_FOOTER_FONT_SCALE = 1.3;
export const CONTENT_MAX_WIDTH = 840;
export const cardShadow = { boxShadow: `0 1px 4px ${colors.shadow}` };

/** System fonts only: they cover Indian scripts and cost no download. */
export const fontFamily = Platform.select({
  web: 'Roboto, "Noto Sans", system-ui, -apple-system, "Segoe UI", sans-serif',
  ios: 'System',
  default: 'sans-serif',
});

/** The background and foreground colours of badges, notices and icon tiles. */
export const tones = {
  neutral: { background: colors.border, foreground: colors.ink },
  success: { background: colors.selected, foreground: colors.boardLight },
  warning: { background: colors.warningSurface, foreground: colors.warning },
  danger: { background: colors.dangerSurface, foreground: colors.danger },
  live: { background: colors.danger, foreground: colors.white },
  gold: { background: colors.gold, foreground: colors.board },
};
