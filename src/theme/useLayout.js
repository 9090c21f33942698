import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing } from './tokens';

const TABLET_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 960;

/** True inside a list pane, which is as narrow as a phone and so takes a phone's spacing. */
export const ListPaneContext = createContext(false);

/** Returns the breakpoint, screen margin and card gap for the current window width. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  const isListPane = useContext(ListPaneContext);
  const hasWideSpacing = isTablet && !isListPane;

  return {
    width,
    height,
    isPhone: !isTablet,
    isTablet,
    isWide: width >= WIDE_MIN_WIDTH,
    margin: hasWideSpacing ? spacing.xl : spacing.lg,
    gap: hasWideSpacing ? spacing.lg : spacing.md,
  };
}
