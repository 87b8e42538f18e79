import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError, PressableScale, Text } from '../../../components';
import { createThemedStyles, minHeights, radii, spacing } from '../../../theme';
import { WEEKDAYS } from '../schedule';

interface WeekdayPickerProps {
  weekdays: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  weekdays,
  error,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('passes');
  const styles = useStyles();

  function toggleWeekday(weekday: number): void {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter((selectedWeekday) => selectedWeekday !== weekday)
        : [...weekdays, weekday].sort((left, right) => left - right),
    );
  }

  return (
    <View style={styles.picker}>
      <View role="group" aria-label={t('form.days')} style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              aria-label={t(`schedule.days.${weekday}`)}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={styles.touchTarget}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="footnoteStrong"
                  color={isSelected ? 'onFill' : 'textSecondary'}
                  maxFontSizeMultiplier={1.2}
                  numberOfLines={1}
                >
                  {t(`schedule.shortDays.${weekday}`)}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
  },
  days: { flexDirection: 'row' },
  touchTarget: { flex: 1, paddingHorizontal: 2 },
  day: {
    minHeight: minHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  selectedDay: { backgroundColor: colors.primary },
  error: { paddingHorizontal: 2 },
}));
