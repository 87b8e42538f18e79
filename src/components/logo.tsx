import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

/** The mark of assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactElement {
  const { brand, onFill } = useTheme().colors;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={brand} />
      <Rect x={14} y={30} width={13} height={21} rx={3.5} fill={onFill} />
      <Path
        d="M21 35 50 15"
        stroke={onFill}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M34 26 38 23.3M42.5 20.2 46 17.8"
        stroke={brand}
        strokeWidth={3.2}
      />
      <Circle cx={20.5} cy={36} r={2.4} fill={brand} />
    </Svg>
  );
}
