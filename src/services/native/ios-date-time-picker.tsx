import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../services';
import { clampDate, normalizeBounds } from './date-bounds';

/** A sheet with the system calendar, or with the system wheels for a time. */
export function IosDateTimePicker({
  title,
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
  ...bounds
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(() =>
    clampDate(value, bounds),
  );

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={selectedValue}
        timeZoneName={timeZone}
        {...normalizeBounds(bounds)}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        style={styles.picker}
      />
      <Button label={t('done')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
