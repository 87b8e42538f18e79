import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, TextField } from '../../src/components';
import type { CodeScannerProps } from '../../src/services';
import { createThemedStyles, spacing } from '../../src/theme';

/** Takes typed text, since expo-camera loads its web decoder from a CDN. */
export function CodeScanner({
  style,
  onScan,
  onPermissionDenied,
}: CodeScannerProps): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');

  return (
    <View style={[style, styles.scanner]}>
      <TextField
        label="Text of the QR code"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onScan(text)}
      />
      <Button
        label="Simulate scan"
        size="compact"
        onPress={() => onScan(text)}
      />
      <Button
        label="Deny camera access"
        size="compact"
        variant="plain"
        onPress={onPermissionDenied}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scanner: {
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.surfaceMuted,
  },
}));
