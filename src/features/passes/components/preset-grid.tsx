import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, PressableScale, Section, Text } from '../../../components';
import { useServices } from '../../../services';
import { useGetServerNow, useMembership } from '../../../session';
import {
  createThemedStyles,
  radii,
  spacing,
  useIsLargeText,
} from '../../../theme';
import type { PassFormValues } from '../form/pass-form-values';
import {
  applyPreset,
  listPresets,
  matchesPreset,
  type PassPreset,
} from '../form/presets';

const HOURS_PER_DAY = 24;
/** Below this window width, a card is too narrow for its limits on one line. */
const MIN_SINGLE_LINE_WIDTH = 385;

interface PresetGridProps {
  values: PassFormValues;
  onChange: (values: PassFormValues) => void;
}

export function PresetGrid({
  values,
  onChange,
}: PresetGridProps): ReactElement {
  const { t } = useTranslation('passes');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const { haptics } = useServices();
  const getServerNow = useGetServerNow();
  const presets = listPresets(useMembership().community);
  // With a default of 4 hours, Visitor and Delivery are equal; only the first is selected.
  const selectedPreset = presets.find((preset) =>
    matchesPreset(values, preset),
  );

  function formatLimits({
    durationHours,
    maxUses,
    hasSchedule,
  }: PassPreset): string {
    const dayCount = durationHours / HOURS_PER_DAY;
    const duration =
      dayCount > 1 && Number.isInteger(dayCount)
        ? t('presets.days', { count: dayCount })
        : t('presets.hours', { count: durationHours });
    const uses =
      maxUses === null ? t('unlimited') : t('useCount', { count: maxUses });
    const separator =
      isLargeText || width >= MIN_SINGLE_LINE_WIDTH ? ' · ' : '\n';
    return [duration, hasSchedule ? t('presets.weekly') : uses].join(separator);
  }

  function selectPreset(preset: PassPreset): void {
    haptics.play('selection');
    onChange(applyPreset(values, preset, getServerNow()));
  }

  return (
    <Section title={t('presets.title')}>
      <View
        role="radiogroup"
        aria-label={t('presets.title')}
        style={styles.grid}
      >
        {presets.map((preset) => {
          const isSelected = preset === selectedPreset;
          const color = isSelected ? 'accent' : 'text';
          return (
            <PressableScale
              key={preset.name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectPreset(preset)}
              style={[
                styles.card,
                isLargeText && styles.fullWidthCard,
                isSelected && styles.selectedCard,
              ]}
            >
              <Icon name={preset.icon} size={22} color={color} />
              <View style={styles.texts}>
                <Text variant="captionStrong" color={color}>
                  {t(`presets.${preset.name}`)}
                </Text>
                <Text variant="footnote" color="textSecondary">
                  {formatLimits(preset)}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullWidthCard: { flexBasis: '100%' },
  selectedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
}));
