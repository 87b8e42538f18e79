import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './android-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const MONDAY = new Date('2027-01-11T17:00:00Z');
const TUESDAY = new Date('2027-01-12T17:00:00Z');
const TUESDAY_EVENING = new Date('2027-01-13T02:30:00Z');

function createProps(overrides = {}) {
  return {
    title: 'Expires',
    mode: 'datetime',
    value: MONDAY,
    timeZone: 'America/Los_Angeles',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const getDialog = () => openDialog.mock.lastCall[0];

beforeEach(() => {
  openDialog.mockClear();
});

it('asks for the time on the chosen date, in the time zone', () => {
  render(<AndroidDateTimePicker {...createProps()} />);

  getDialog().onValueChange({}, TUESDAY);

  expect(openDialog.mock.calls.flat()).toMatchObject([
    { mode: 'date', value: MONDAY, timeZoneName: 'America/Los_Angeles' },
    { mode: 'time', value: TUESDAY, timeZoneName: 'America/Los_Angeles' },
  ]);
});

it('confirms only after the second step', () => {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);

  getDialog().onValueChange({}, TUESDAY);
  getDialog().onValueChange({}, TUESDAY_EVENING);

  expect(props.onConfirm.mock.calls).toEqual([[TUESDAY_EVENING]]);
});

it('cancels when the second step is dismissed', () => {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);

  getDialog().onValueChange({}, TUESDAY);
  getDialog().onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('clamps a time after maximumDate', () => {
  const props = createProps({ mode: 'time', maximumDate: TUESDAY });
  render(<AndroidDateTimePicker {...props} />);

  getDialog().onValueChange({}, TUESDAY_EVENING);

  expect(props.onConfirm).toHaveBeenCalledWith(TUESDAY);
});

it('never passes a minimumDate after maximumDate', () => {
  render(
    <AndroidDateTimePicker
      {...createProps({ minimumDate: TUESDAY, maximumDate: MONDAY })}
    />,
  );

  expect(getDialog()).toMatchObject({
    minimumDate: TUESDAY,
    maximumDate: TUESDAY,
  });
});

it('does not open the dialog again when its props change', () => {
  render(<AndroidDateTimePicker {...createProps()} />);

  screen.rerender(<AndroidDateTimePicker {...createProps()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
