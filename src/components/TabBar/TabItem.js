import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { makeStyles, radii } from '../../theme';
import { CountBadge } from '../Badge/CountBadge';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

const ICON_SPRING = { damping: 10, mass: 0.5, stiffness: 100 };

/** One destination of the BottomTabBar, or of the NavigationRail when `isInRail`. */
export function TabItem({ item, isActive, isInRail, onPress }) {
  const styles = useStyles();
  const indicatorScale = useSharedValue(isActive ? 1 : 0);
  const iconScale = useSharedValue(1);
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ scale: indicatorScale.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: iconScale.get() }] }));

  useEffect(() => {
    indicatorScale.set(
      isActive
        ? withSequence(withTiming(1.2, { duration: 200 }), withTiming(1, { duration: 150 }))
        : 0,
    );
  }, [isActive, indicatorScale]);

  return (
    <Pressable
      role="tab"
      aria-label={item.label}
      aria-selected={isActive}
      testID={item.testID ?? `tab-${item.key}`}
      onPress={onPress}
      onPressIn={() => iconScale.set(withSpring(0.85, ICON_SPRING))}
      onPressOut={() => iconScale.set(withSpring(1, ICON_SPRING))}
      style={isInRail ? styles.railItem : styles.barItem}
    >
      <View style={[styles.iconArea, isInRail && styles.railIconArea]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.indicator, indicatorStyle]} />
        <Animated.View style={iconStyle}>
          <Icon
            name={isActive ? item.icon : `${item.icon}-outline`}
            color={isActive ? 'accent' : 'textSecondary'}
          />
        </Animated.View>
        {item.badgeCount ? <CountBadge count={item.badgeCount} style={styles.badge} /> : null}
      </View>
      <Text
        variant={isInRail ? 'caption' : 'micro'}
        weight={isActive ? 'semibold' : 'medium'}
        color={isActive ? 'primaryText' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {item.label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  barItem: { flex: 1, minHeight: 50, alignItems: 'center', gap: 2, paddingTop: 6 },
  railItem: { alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  iconArea: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center' },
  railIconArea: { width: 56, height: 44 },
  indicator: { borderRadius: radii.thumbnail, backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
  },
}));
