import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon, ListRow, PressableScale, Text } from '../../../components';
import { type DateTimePickerProps, useServices } from '../../../services';
import {
  createThemedStyles,
  minHeights,
  spacing,
  useIsLargeText,
} from '../../../theme';
import { preventDateTimeBreaks } from '../line-breaks';

interface PickerRowProps extends Pick<
  DateTimePickerProps,
  'title' | 'mode' | 'value' | 'timeZone'
> {
  valueText: string;
  footnote?: string;
  error?: string;
  onChange: (value: Date) => void;
  resetAction?: { label: string; onPress: () => void };
}

/** A row whose value opens the platform's date or time picker. */
export function PickerRow({
  valueText,
  footnote,
  error,
  onChange,
  resetAction,
  ...pickerProps
}: PickerRowProps): ReactElement {
  const { t } = useTranslation('passes');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { title } = pickerProps;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsPickerOpen(false);
    onChange(value);
  }

  return (
    <>
      <ListRow
        title={title}
        footnote={footnote}
        error={error}
        trailing={
          <View
            style={isLargeText ? styles.stackedControls : styles.inlineControls}
          >
            {resetAction && (
              <PressableScale
                aria-label={resetAction.label}
                onPress={resetAction.onPress}
                style={styles.resetButton}
              >
                <Icon name="close-circle" color="textSecondary" />
              </PressableScale>
            )}
            <PressableScale
              aria-label={t('form.pickerLabel', { title, value: valueText })}
              onPress={openPicker}
              style={styles.touchTarget}
            >
              <View
                style={[styles.value, Boolean(error) && styles.invalidValue]}
              >
                <Text
                  variant="captionStrong"
                  color={error ? 'danger' : 'text'}
                  align="center"
                >
                  {preventDateTimeBreaks(valueText)}
                </Text>
              </View>
            </PressableScale>
          </View>
        }
      />
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inlineControls: {
    maxWidth: '76%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  stackedControls: {
    maxWidth: '100%',
    flexDirection: 'row-reverse',
    alignItems: 'center',
  },
  resetButton: {
    width: minHeights.touchTarget,
    height: minHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  touchTarget: {
    flexShrink: 1,
    minHeight: minHeights.touchTarget,
    justifyContent: 'center',
  },
  value: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
  invalidValue: { backgroundColor: colors.dangerTint },
}));
