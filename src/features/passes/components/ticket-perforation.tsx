import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { spacing, useTheme } from '../../../theme';

const NOTCH_WIDTH = 13;
const NOTCH_HEIGHT = 26;

/** The dashed line between two notches. SVG, since iOS cannot dash a single border. */
export function TicketPerforation(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.perforation}>
      <Svg width={NOTCH_WIDTH} height={NOTCH_HEIGHT}>
        <Path
          d="M0 1a12 12 0 0 1 0 24"
          fill={colors.background}
          stroke={colors.border}
        />
      </Svg>
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <Svg width={NOTCH_WIDTH} height={NOTCH_HEIGHT}>
        <Path
          d="M13 1a12 12 0 0 0 0 24"
          fill={colors.background}
          stroke={colors.border}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The notches cover the ticket's border.
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -1,
  },
  line: { flex: 1 },
});
