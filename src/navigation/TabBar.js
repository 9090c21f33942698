import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { BottomTabBar, NavigationRail } from '../components';
import { TAB_ICONS } from '../constants/navigation';
import { useStores } from '../context/StoresContext';
import { useLayout } from '../theme';

export const TabBar = observer(function TabBar({ state, navigation }) {
  const { t } = useTranslation('common');
  const { session } = useStores();
  const { isTablet } = useLayout();

  function selectTab(tabName) {
    // On this event, the focused tab's stack returns to its first screen.
    const { key } = state.routes.find(route => route.name === tabName);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(tabName);
  }

  const props = {
    items: state.routes.map(({ name }) => ({
      key: name,
      label: t(`tab.${name}`),
      icon: TAB_ICONS[name],
      testID: `tab-${name}`,
    })),
    activeKey: state.routes[state.index].name,
    onSelect: selectTab,
  };

  return isTablet ? (
    <NavigationRail
      {...props}
      userName={session.user?.name}
      onUserPress={() => navigation.navigate('Account')}
    />
  ) : (
    <BottomTabBar {...props} />
  );
});
