import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../theme';

/** True inside a Screen, which has already applied the top and side insets. */
export const InsideScreenContext = createContext(false);

/** True when an ActionBar or a sheet below the content has already applied the bottom inset. */
export const HasFooterContext = createContext(false);

/** Returns the safe-area insets that no tab bar or enclosing Screen has applied yet. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const { isPhone } = useLayout();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isInsideScreen = useContext(InsideScreenContext);
  const hasFooter = useContext(HasFooterContext);
  const hasTabBar = isInTabs && isPhone;

  return {
    top: isInsideScreen ? 0 : insets.top,
    left: isInsideScreen ? 0 : insets.left,
    right: isInsideScreen ? 0 : insets.right,
    bottom: hasTabBar || hasFooter ? 0 : insets.bottom,
  };
}
