import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 960;

/** True on a laptop or a large tablet, where the side rail replaces the tab bar. */
export function useIsWide() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
