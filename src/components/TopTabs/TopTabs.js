import { Pressable, ScrollView, View } from 'react-native';

import { makeStyles, sizes, spacing } from '../../theme';
import { StatusBadge } from '../Badge/StatusBadge';
import { Text } from '../Text/Text';

/** `options` are `{value, label, count?}`. The tabs share the width and scroll when too many. */
export function TopTabs({ options, value, onChange, style }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, style]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primaryText' : 'textSecondary'}
              >
                {option.label}
              </Text>
              {option.count === undefined ? null : (
                <StatusBadge label={option.count} tone={isSelected ? 'primary' : 'neutral'} />
              )}
              {isSelected ? <View style={styles.indicator} /> : null}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  tabs: { flexGrow: 1 },
  tab: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
  pressed: { opacity: 0.6 },
  indicator: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
  },
}));
