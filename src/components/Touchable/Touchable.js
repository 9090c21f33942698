import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 100 };

/** A Pressable that shrinks to 97% and fades slightly while it is pressed. */
export function Touchable({ style, role = 'button', ...pressableProps }) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.12 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
    />
  );
}
