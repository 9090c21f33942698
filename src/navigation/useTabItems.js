import { useTranslation } from 'react-i18next';

import { TAB_ICONS, TAB_NAMES } from '../constants/navigation';
import { useRouteNames } from '../hooks/useHasRoute';

/** Returns the member's tabs as items of a BottomTabBar or a NavigationRail. */
export function useTabItems() {
  const { t } = useTranslation('common');
  const routeNames = useRouteNames();

  return TAB_NAMES.filter(name => routeNames.has(name)).map(name => ({
    key: name,
    label: t(`tab.${name}`),
    icon: TAB_ICONS[name],
    testID: `tab-${name}`,
  }));
}
