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
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** The distance from the button's edge to the outer edge of its rings. */
export const HALO_WIDTH = 20;
const GLOW_WIDTH = 44;
const RING_WIDTH = HALO_WIDTH / 2;
const ARC_WIDTH = 4;
const ROTATION_DURATION_MS = 900;

interface HaloProps {
  buttonSize: number;
  color: string;
}

/** Two rings and a glow, centered behind the button. */
export function ButtonHalo({ buttonSize, color }: HaloProps): ReactElement {
  const buttonRadius = buttonSize / 2;
  const radius = buttonRadius + GLOW_WIDTH;
  const center = { cx: radius, cy: radius };

  return (
    <Svg
      aria-hidden
      width={2 * radius}
      height={2 * radius}
      style={styles.layer}
    >
      <Defs>
        <RadialGradient id="glow">
          <Stop offset={0.55} stopColor={color} stopOpacity={0.2} />
          <Stop offset={0.8} stopColor={color} stopOpacity={0.05} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...center} r={radius} fill="url(#glow)" />
      <Circle
        {...center}
        r={buttonRadius + HALO_WIDTH}
        fill={color}
        opacity={0.07}
      />
      <Circle
        {...center}
        r={buttonRadius + RING_WIDTH}
        fill={color}
        opacity={0.16}
      />
    </Svg>
  );
}

/** A quarter circle that orbits the button while a request is pending. */
export function ProgressArc({ buttonSize, color }: HaloProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const turnCount = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turnCount.get() * 360}deg` }],
  }));
  const radius = buttonSize / 2 + RING_WIDTH;
  const size = 2 * radius + ARC_WIDTH;
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    if (!isMotionReduced) {
      const timing = { duration: ROTATION_DURATION_MS, easing: Easing.linear };
      turnCount.set(withRepeat(withTiming(1, timing), -1));
    }
  }, [isMotionReduced, turnCount]);

  return (
    <Animated.View aria-hidden style={[styles.layer, animatedStyle]}>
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
  layer: { position: 'absolute', pointerEvents: 'none' },
});
