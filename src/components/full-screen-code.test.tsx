import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderComponent } from '../../test/render-component';
import { FullScreenCode } from './full-screen-code';

function createCode({ isVisible = true, onClose = jest.fn() } = {}) {
  return (
    <FullScreenCode
      isVisible={isVisible}
      title="Maria Lopez"
      value="G.TOKEN"
      onClose={onClose}
    />
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('maximizes the brightness while it is visible', async () => {
  const { services } = await renderComponent(createCode());

  expect(services.display.isBrightnessMaximized).toBe(true);
});

it('restores the brightness when it closes', async () => {
  const { services } = await renderComponent(createCode());

  await screen.rerenderAsync(createCode({ isVisible: false }));

  expect(services.display.isBrightnessMaximized).toBe(false);
});

it("closes on Android's back action", async () => {
  const onClose = jest.fn();
  await renderComponent(createCode({ onClose }));

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
