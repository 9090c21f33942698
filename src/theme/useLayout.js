import { useWindowDimensions } from 'react-native';

import { spacing } from './tokens';

const TABLET_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 960;

/** Returns the breakpoint, screen margin and card gap for the current window width. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;

  return {
    width,
    height,
    isPhone: !isTablet,
    isTablet,
    isWide: width >= WIDE_MIN_WIDTH,
    margin: isTablet ? spacing.xl : spacing.lg,
    gap: isTablet ? spacing.lg : spacing.md,
  };
}
