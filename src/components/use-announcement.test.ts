import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { getAnnouncements } from '../../test/announcements';
import { announceMessage, useAnnouncement } from './use-announcement';

beforeEach(() => {
  jest.clearAllMocks();
});

it('announces each change of the message once', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: 'First' });

  rerender('First');
  rerender('Second');

  expect(getAnnouncements()).toEqual(['First', 'Second']);
});

it('announces nothing without a message', () => {
  renderHook(() => useAnnouncement(undefined));

  expect(getAnnouncements()).toEqual([]);
});

it('queues the message behind current speech on iOS', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');

  announceMessage('Gate opened');
  platform.restore();

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Gate opened', { queue: true });
});
