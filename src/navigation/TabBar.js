import { BottomTabBar } from '../components';
import { useLayout } from '../theme';
import { useTabItems } from './useTabItems';

/** The phone's tab bar. A tablet has the rail of RailLayout instead. */
export function TabBar({ state, navigation }) {
  const items = useTabItems();
  const { isPhone } = useLayout();

  function selectTab(tabName) {
    // On this event, the focused tab's stack returns to its first screen.
    const { key } = state.routes.find(route => route.name === tabName);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(tabName);
  }

  return isPhone ? (
    <BottomTabBar items={items} activeKey={state.routes[state.index].name} onSelect={selectTab} />
  ) : null;
}
