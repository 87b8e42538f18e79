import {
  type BarcodeScanningResult,
  CameraView,
  useCameraPermissions,
} from 'expo-camera';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { CodeScannerProps } from '../services';

export function CodeScanner({
  style,
  onScan,
  onPermissionDenied,
}: CodeScannerProps): ReactElement {
  const [permission] = useCameraPermissions({ request: true });
  const lastScannedText = useRef<string | null>(null);
  const isDenied = permission !== null && !permission.granted;
  const reportDenial = useEffectEvent(onPermissionDenied);

  useEffect(() => {
    if (isDenied) {
      reportDenial();
    }
  }, [isDenied]);

  // The camera reports a code for every frame in which it is visible.
  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (data !== lastScannedText.current) {
      lastScannedText.current = data;
      onScan(data);
    }
  }

  if (!permission?.granted) {
    return <View style={style} />;
  }
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={handleBarcode}
    />
  );
}
