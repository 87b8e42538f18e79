import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** The distance from the button's edge to the outer edge of its rings. */
export const HALO_WIDTH = 20;
export const RING_WIDTH = HALO_WIDTH / 2;
const GLOW_WIDTH = 44;

interface ButtonHaloProps {
  buttonSize: number;
  color: string;
}

/** Two rings and a glow, centered behind the button. */
export function ButtonHalo({
  buttonSize,
  color,
}: ButtonHaloProps): ReactElement {
  const buttonRadius = buttonSize / 2;
  const radius = buttonRadius + GLOW_WIDTH;
  const center = { cx: radius, cy: radius };

  return (
    <Svg aria-hidden width={2 * radius} height={2 * radius} style={styles.halo}>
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

const styles = StyleSheet.create({
  halo: { position: 'absolute', pointerEvents: 'none' },
});
