import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, spacing } from '../../theme';
import { TabItem } from './TabItem';

/** `items` are `{key, label, icon, badgeCount?}`; an inactive icon gets the `-outline` suffix. */
export function BottomTabBar({ items, activeKey, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      {items.map(item => (
        <TabItem
          key={item.key}
          item={item}
          isActive={item.key === activeKey}
          onPress={() => onSelect(item.key)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
