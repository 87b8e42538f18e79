import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const ARC_WIDTH = 4;
const ROTATION_DURATION_MS = 900;

interface ProgressArcProps {
  radius: number;
  color: string;
}

/** A quarter circle that rotates around the center of its parent. */
export function ProgressArc({ radius, color }: ProgressArcProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const turnCount = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turnCount.get() * 360}deg` }],
  }));
  const size = 2 * radius + ARC_WIDTH;
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    if (!isMotionReduced) {
      const timing = { duration: ROTATION_DURATION_MS, easing: Easing.linear };
      turnCount.set(withRepeat(withTiming(1, timing), -1));
    }
  }, [isMotionReduced, turnCount]);

  return (
    <Animated.View aria-hidden style={[styles.arc, animatedStyle]}>
      <Svg width={size} height={size}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          fill="none"
          stroke={color}
          strokeWidth={ARC_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[circumference / 4, circumference]}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', pointerEvents: 'none' },
});
