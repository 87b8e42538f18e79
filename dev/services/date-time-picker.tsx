import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';

import { Button, Sheet } from '../../src/components';
import type { DateTimePickerProps } from '../../src/services';
import { clampDate } from '../../src/services/native/date-bounds';
import {
  minHeights,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../src/theme';

const inputFormats = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** Like the native pickers, keeps the part of `original` that `mode` does not edit. */
function parseInput(
  text: string,
  mode: DateTimePickerProps['mode'],
  original: DateTime,
): DateTime {
  const isoTexts = {
    date: `${text}T${original.toFormat(inputFormats.time.pattern)}`,
    time: `${original.toFormat(inputFormats.date.pattern)}T${text}`,
    datetime: text,
  };
  return DateTime.fromISO(isoTexts[mode], { zone: original.zone });
}

export function DateTimePicker({
  title,
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
  ...bounds
}: DateTimePickerProps): ReactElement {
  const { isDark, colors } = useTheme();
  const { type, pattern } = inputFormats[mode];
  const original = DateTime.fromJSDate(value, { zone: timeZone });
  const [text, setText] = useState(original.toFormat(pattern));
  const selected = parseInput(text, mode, original);

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        type={type}
        aria-label={title}
        data-testid="date-time-picker"
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          minHeight: minHeights.input,
          padding: `0 ${spacing.lg}px`,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.input,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
      <Button
        label="Done"
        isDisabled={!selected.isValid}
        onPress={() => onConfirm(clampDate(selected.toJSDate(), bounds))}
      />
    </Sheet>
  );
}
