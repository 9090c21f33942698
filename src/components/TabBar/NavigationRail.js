import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '../../theme';
import { Logo } from '../Artwork/Logo';
import { Avatar } from '../Avatar/Avatar';
import { Touchable } from '../Touchable/Touchable';
import { TabItem } from './TabItem';

const RAIL_WIDTH = 88;

/** The tablet's counterpart of BottomTabBar. It scrolls on a phone in landscape. */
export function NavigationRail({ items, activeKey, onSelect, userName, onUserPress }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.rail, { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left }]}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + 20, paddingBottom: Math.max(insets.bottom, spacing.xl) },
        ]}
      >
        <Logo size={44} />
        <View role="tablist" style={styles.items}>
          {items.map(item => (
            <TabItem
              key={item.key}
              item={item}
              isInRail
              isActive={item.key === activeKey}
              onPress={() => onSelect(item.key)}
            />
          ))}
        </View>
        <Touchable aria-label={userName} onPress={onUserPress} hitSlop={spacing.xs}>
          <Avatar name={userName} isFilled />
        </Touchable>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: { borderRightWidth: 1, borderRightColor: colors.divider, backgroundColor: colors.surface },
  content: { flexGrow: 1, alignItems: 'center', gap: 28 },
  items: { flexGrow: 1, alignSelf: 'stretch', gap: 20 },
}));
