import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, PressableScale, Text } from '../../../components';
import { useServices } from '../../../services';
import { useGetServerNow, useMembership } from '../../../session';
import {
  createThemedStyles,
  maxFontScales,
  minHeights,
  radii,
  spacing,
  useIsLargeText,
} from '../../../theme';
import {
  type DateRange,
  formatIsoDate,
  getStartOfDay,
  moveRangeBound,
  toIsoDate,
} from '../date-filter';

const BOUNDS = ['fromDate', 'toDate'] as const;

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({
  range,
  onChange,
}: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation('activity');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { DateTimePicker } = useServices();
  const { timezone } = useMembership().community;
  const getServerNow = useGetServerNow();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  return (
    <View style={styles.fields}>
      {BOUNDS.map((bound) => {
        const name = t(`filters.date.${bound}`);
        const value = formatIsoDate(range[bound], timezone);
        return (
          <PressableScale
            key={bound}
            aria-label={t('filters.chipLabel', { name, value })}
            onPress={() => setEditedBound(bound)}
            style={styles.field}
          >
            <View style={styles.texts}>
              <Text
                variant="footnote"
                maxFontSizeMultiplier={maxFontScales.control}
                color="textSecondary"
              >
                {name}
              </Text>
              <Text
                variant="captionStrong"
                maxFontSizeMultiplier={maxFontScales.control}
              >
                {value}
              </Text>
            </View>
            {!isLargeText && (
              <Icon name="calendar-outline" size={18} color="textSecondary" />
            )}
          </PressableScale>
        );
      })}
      {editedBound && (
        <DateTimePicker
          title={t(`filters.date.${editedBound}`)}
          mode="date"
          value={getStartOfDay(range[editedBound], timezone)}
          timeZone={timezone}
          maximumDate={getServerNow()}
          onConfirm={(day) => {
            setEditedBound(null);
            onChange(
              moveRangeBound(range, editedBound, toIsoDate(day, timezone)),
            );
          }}
          onCancel={() => setEditedBound(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.xs },
  field: {
    flex: 1,
    minHeight: minHeights.input,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
