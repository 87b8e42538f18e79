import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  isDimmed?: boolean;
  children: ReactNode;
}

/** A button that shrinks and fades while pressed. Under reduced motion it only fades. */
export function PressableScale({
  style,
  isDimmed = false,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  function animatePress(progress: number): void {
    pressProgress.set(withTiming(progress, { duration: motion.fastMs }));
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
    />
  );
}
