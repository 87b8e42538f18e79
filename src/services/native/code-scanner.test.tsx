import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';

import { CodeScanner } from './code-scanner';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(),
}));

function renderScanner(permission: { granted: boolean } | null) {
  jest.mocked(useCameraPermissions).mockReturnValue([permission]);
  const handlers = { onScan: jest.fn(), onPermissionDenied: jest.fn() };
  render(<CodeScanner {...handlers} />);
  return handlers;
}

it('reports each code once while it stays in view', () => {
  const { onScan } = renderScanner({ granted: true });

  fireEvent(screen.root, 'barcodeScanned', { data: 'FIRST' });
  fireEvent(screen.root, 'barcodeScanned', { data: 'FIRST' });
  fireEvent(screen.root, 'barcodeScanned', { data: 'SECOND' });

  expect(onScan.mock.calls).toEqual([['FIRST'], ['SECOND']]);
});

it('reports a denied permission', () => {
  const { onPermissionDenied } = renderScanner({ granted: false });

  expect(onPermissionDenied).toHaveBeenCalledTimes(1);
});

it('reports no denial while the prompt is open', () => {
  const { onPermissionDenied } = renderScanner(null);

  expect(onPermissionDenied).not.toHaveBeenCalled();
});
