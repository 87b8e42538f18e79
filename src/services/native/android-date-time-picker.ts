import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../services';
import { clampDate, normalizeBounds } from './date-bounds';

/** Android has no combined dialog: `datetime` asks for the date, then the time. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  // The time dialog ignores the bounds, so its result is clamped.
  const confirmValue = useEffectEvent((value: Date) =>
    props.onConfirm(clampDate(value, props)),
  );
  const cancelSelection = useEffectEvent(() => props.onCancel());

  const openDialog = useEffectEvent(
    (mode: 'date' | 'time', value: Date, onSelect: (value: Date) => void) =>
      DateTimePickerAndroid.open({
        mode,
        value,
        timeZoneName: props.timeZone,
        ...normalizeBounds(props),
        onValueChange: (_event, selectedValue) => onSelect(selectedValue),
        onDismiss: () => cancelSelection(),
        onError: () => cancelSelection(),
      }),
  );

  const startSelection = useEffectEvent(() => {
    const initialValue = clampDate(props.value, props);
    if (props.mode === 'datetime') {
      openDialog('date', initialValue, (date) =>
        openDialog('time', date, (value) => confirmValue(value)),
      );
    } else {
      openDialog(props.mode, initialValue, (value) => confirmValue(value));
    }
  });

  useEffect(() => {
    startSelection();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
