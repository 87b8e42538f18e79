import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { renderComponent } from '../../../test/render-component';
import { AndroidDateTimePicker } from './android-date-time-picker';
import { IosDateTimePicker } from './ios-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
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

describe('AndroidDateTimePicker', () => {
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
});

describe('IosDateTimePicker', () => {
  async function renderAndSelect(value: Date) {
    const props = createProps();
    await renderComponent(
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <IosDateTimePicker {...props} />
      </SafeAreaInsetsContext>,
    );
    fireEvent(
      screen.UNSAFE_getByType('NativeDateTimePicker'),
      'valueChange',
      {},
      value,
    );
    return props;
  }

  it('confirms the selected value when Done is pressed', async () => {
    const { onConfirm } = await renderAndSelect(TUESDAY);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[TUESDAY]]);
  });

  it('discards the selected value when the sheet is closed', async () => {
    const { onConfirm, onCancel } = await renderAndSelect(TUESDAY);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
