import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationRail } from '../components';
import { TAB_NAMES } from '../constants/navigation';
import { useStores } from '../context/StoresContext';
import { useOpenTab } from '../hooks/useOpenTab';
import { useLayout } from '../theme';
import { useTabItems } from './useTabItems';

/** The root stack's layout: on a tablet, the rail stays beside every screen of a member. */
export const RailLayout = observer(function RailLayout({ state, navigation, children }) {
  const { session } = useStores();
  const items = useTabItems();
  const openTab = useOpenTab();
  const insets = useSafeAreaInsets();
  const hasRail = useLayout().isTablet && session.hasAccess('member');
  const contentInsets = useMemo(
    () => (hasRail ? { ...insets, left: 0 } : insets),
    [insets, hasRail],
  );

  return (
    <View style={styles.layout}>
      {hasRail ? (
        <NavigationRail
          items={items}
          activeKey={getFocusedRouteNameFromRoute(state.routes[0]) ?? TAB_NAMES[0]}
          onSelect={openTab}
          userName={session.user?.name}
          onUserPress={() => navigation.navigate('Account')}
        />
      ) : null}
      <View style={styles.content}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
