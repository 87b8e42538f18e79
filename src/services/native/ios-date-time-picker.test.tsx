import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/render-component';
import { IosDateTimePicker } from './ios-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

const MONDAY = new Date('2027-01-11T17:00:00Z');
const TUESDAY = new Date('2027-01-12T17:00:00Z');

async function renderPicker(bounds: { minimumDate?: Date } = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderComponent(
    <IosDateTimePicker
      title="Expires"
      mode="datetime"
      value={MONDAY}
      timeZone="America/Los_Angeles"
      {...bounds}
      {...handlers}
    />,
  );
  return handlers;
}

function selectValue(value: Date) {
  fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, value);
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('shows the value in the given time zone', async () => {
  await renderPicker();

  expect(screen.UNSAFE_getByType('NativePicker').props).toMatchObject({
    value: MONDAY,
    timeZoneName: 'America/Los_Angeles',
  });
});

it('confirms the selected value when Done is pressed', async () => {
  const { onConfirm } = await renderPicker();
  selectValue(TUESDAY);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[TUESDAY]]);
});

it('clamps an initial value before minimumDate', async () => {
  const { onConfirm } = await renderPicker({ minimumDate: TUESDAY });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[TUESDAY]]);
});

it('discards the selected value when the sheet is closed', async () => {
  const { onConfirm, onCancel } = await renderPicker();
  selectValue(TUESDAY);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
