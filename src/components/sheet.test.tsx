import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { getAnnouncements } from '../../test/announcements';
import { renderComponent } from '../../test/render-component';
import { ConfirmSheet } from './confirm-sheet';

async function renderSheet({ isBusy = false } = {}) {
  const onClose = jest.fn();
  await renderComponent(
    <ConfirmSheet
      isVisible
      title="Revoke this pass?"
      message="Its code stops working."
      confirmLabel="Revoke"
      isBusy={isBusy}
      onConfirm={jest.fn()}
      onClose={onClose}
    />,
  );
  return onClose;
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('announces its title when it opens', async () => {
  await renderSheet();

  expect(getAnnouncements()).toEqual(['Revoke this pass?']);
});

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("closes on Android's back action", async () => {
  const onClose = await renderSheet();

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes on VoiceOver's escape gesture", async () => {
  const onClose = await renderSheet();

  fireEvent(screen.getByText('Revoke this pass?'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("ignores Android's back action while the confirmed action runs", async () => {
  const onClose = await renderSheet({ isBusy: true });

  pressAndroidBack();

  expect(onClose).not.toHaveBeenCalled();
});
