import { useNavigation } from '@react-navigation/native';

import { getTabRootName, HOME_ROUTE_NAME } from '../constants/navigation';

/** Returns a function that closes every stacked screen and shows a tab's first screen. */
export function useOpenTab() {
  const navigation = useNavigation();
  return tabName =>
    navigation.navigate(
      HOME_ROUTE_NAME,
      { screen: tabName, params: { screen: getTabRootName(tabName), pop: true } },
      { pop: true },
    );
}
