import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, useTheme } from '../theme';

const QUIET_ZONE_MODULES = 4;
// The shortest payload, a guest code of 34 characters, has 25 modules a side.
// Longer payloads have smaller modules, so their quiet zone exceeds 4 modules.
const MIN_CODE_MODULES = 25;

interface QrCodeProps {
  value: string;
  /** The side length, including the quiet zone. */
  size: number;
  /** The accessibility label. */
  label: string;
}

/** Black on opaque white in both themes. */
export function QrCode({ value, size, label }: QrCodeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={[styles.frame, { width: size, height: size }]}
    >
      <QRCode
        value={value}
        size={size}
        quietZone={(size * QUIET_ZONE_MODULES) / MIN_CODE_MODULES}
        color={colors.codeForeground}
        backgroundColor={colors.codeBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.button },
});
