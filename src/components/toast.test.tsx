import { act, screen, within } from '@testing-library/react-native';
import { Modal as NativeModal } from 'react-native';

import { getAnnouncements } from '../../test/announcements';
import { renderComponent } from '../../test/render-component';
import { Modal } from './modal';
import { showToast, ToastHost } from './toast';

const SUCCESS_VISIBILITY_MS = 2500;

function Hosts({ isModalVisible }: { isModalVisible: boolean }) {
  return (
    <>
      <ToastHost />
      <Modal isVisible={isModalVisible} label="My pass" onClose={jest.fn()}>
        {null}
      </Modal>
    </>
  );
}

async function showSuccessToast() {
  await act(async () =>
    showToast({ tone: 'success', title: 'Gate opened', message: 'Main gate' }),
  );
}

async function waitUntilToastIsHidden() {
  await act(() => jest.advanceTimersByTimeAsync(SUCCESS_VISIBILITY_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('announces the title and the message', async () => {
  await renderComponent(<ToastHost />);

  await showSuccessToast();

  expect(getAnnouncements()).toEqual(['Gate opened. Main gate']);
});

it('hides an expired toast from the screen reader', async () => {
  await renderComponent(<ToastHost />);
  await showSuccessToast();

  await waitUntilToastIsHidden();

  expect(screen.queryByText('Gate opened')).toBeNull();
});

describe('while a modal is open', () => {
  beforeEach(async () => {
    await renderComponent(<Hosts isModalVisible />);
    await showSuccessToast();
  });

  it('shows the toast inside the modal', () => {
    const modal = screen.UNSAFE_getByType(NativeModal);

    expect(within(modal).getByText('Gate opened')).toBeOnTheScreen();
  });

  it('keeps the toast when the modal closes', async () => {
    await screen.rerenderAsync(<Hosts isModalVisible={false} />);

    expect(screen.getByText('Gate opened')).toBeOnTheScreen();
  });

  it('does not repeat an expired toast when the modal closes', async () => {
    await waitUntilToastIsHidden();

    await screen.rerenderAsync(<Hosts isModalVisible={false} />);

    expect(screen.queryByText('Gate opened')).toBeNull();
  });
});
