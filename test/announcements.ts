import { AccessibilityInfo } from 'react-native';

/** The messages sent to the screen reader since the mocks were last cleared, on either platform. */
export function getAnnouncements(): string[] {
  return [
    AccessibilityInfo.announceForAccessibility,
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ].flatMap((announce) =>
    jest.mocked(announce).mock.calls.map(([message]) => message),
  );
}
