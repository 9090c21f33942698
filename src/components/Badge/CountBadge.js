import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { radii, tones, useTheme } from '../../theme';
import { Text } from '../Text/Text';

const FILLED_TONE = { foreground: 'onPrimary', background: 'primary' };

/** A count that scales briefly when it changes. Without `tone` it is filled with `primary`. */
export function CountBadge({ count, tone, style }) {
  const { colors } = useTheme();
  const { foreground, background } = tone ? tones[tone] : FILLED_TONE;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSequence(withTiming(1.2, { duration: 0 }), withTiming(1, { duration: 150 })));
  }, [count, scale]);

  return (
    <Animated.View
      style={[styles.badge, { backgroundColor: colors[background] }, style, scaleStyle]}
    >
      <Text variant="bodySmall" weight="bold" color={foreground} isNumeric>
        {count}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radii.full,
  },
});
