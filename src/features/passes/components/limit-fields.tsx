import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  Section,
  Stepper,
  SwitchRow,
} from '../../../components';
import { useGetServerNow, useMembership, useServerNow } from '../../../session';
import { formatRelativeDateTime, formatTimeZoneName } from '../../../time';
import {
  moveStart,
  type PassFormValues,
  truncateToMinute,
} from '../form/pass-form-values';
import type { WeeklySchedule } from '../pass-state';
import {
  formatTimeOfDay,
  isOvernight,
  parseTimeOfDay,
  serializeTimeOfDay,
  TIME_OF_DAY_ZONE,
} from '../schedule';
import { PickerRow } from './picker-row';
import { WeekdayPicker } from './weekday-picker';

const CLOCK_INTERVAL_MS = 60_000;

interface LimitFieldsProps {
  values: PassFormValues;
  errors: FieldErrors<PassFormValues>;
  maxUseLimit: number;
  /** Shows a button that resets a picked start to "Now". */
  canStartNow: boolean;
  onChange: (values: PassFormValues) => void;
}

export function LimitFields({
  values,
  errors,
  maxUseLimit,
  canStartNow,
  onChange,
}: LimitFieldsProps): ReactElement {
  const { t } = useTranslation('passes');
  const { timezone } = useMembership().community;
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const getServerNow = useGetServerNow();
  const {
    isStartingNow,
    startsAt,
    expiresAt,
    isUnlimited,
    maxUses,
    hasSchedule,
    schedule,
  } = values;

  function changeValues(changes: Partial<PassFormValues>): void {
    onChange({ ...values, ...changes });
  }

  function changeSchedule(changes: Partial<WeeklySchedule>): void {
    changeValues({ schedule: { ...schedule, ...changes } });
  }

  function startNow(): void {
    onChange({
      ...moveStart(values, truncateToMinute(getServerNow())),
      isStartingNow: true,
    });
  }

  return (
    <Section
      title={t('form.limits')}
      detail={formatTimeZoneName(timezone, now)}
    >
      <ListGroup>
        <PickerRow
          title={t('form.starts')}
          mode="datetime"
          timeZone={timezone}
          value={startsAt}
          valueText={
            isStartingNow
              ? t('form.now')
              : formatRelativeDateTime(startsAt, timezone, now)
          }
          onChange={(pickedTime) =>
            onChange({
              ...moveStart(values, truncateToMinute(pickedTime)),
              isStartingNow: false,
            })
          }
          resetAction={
            canStartNow && !isStartingNow
              ? { label: t('form.startNow'), onPress: startNow }
              : undefined
          }
        />
        <PickerRow
          title={t('form.expires')}
          mode="datetime"
          timeZone={timezone}
          value={expiresAt}
          valueText={formatRelativeDateTime(expiresAt, timezone, now)}
          error={errors.expiresAt?.message}
          onChange={(pickedTime) =>
            changeValues({ expiresAt: truncateToMinute(pickedTime) })
          }
        />
        <ListRow
          title={t('form.useLimit')}
          error={errors.maxUses?.message}
          value={isUnlimited ? t('form.noUseLimit') : undefined}
          trailing={
            !isUnlimited && (
              <Stepper
                label={t('form.useLimit')}
                value={maxUses}
                min={1}
                max={maxUseLimit}
                onChange={(value) => changeValues({ maxUses: value })}
              />
            )
          }
        />
        <SwitchRow
          title={t('form.unlimitedUses')}
          value={isUnlimited}
          onValueChange={(value) => changeValues({ isUnlimited: value })}
        />
        <SwitchRow
          title={t('form.hasSchedule')}
          value={hasSchedule}
          onValueChange={(value) => changeValues({ hasSchedule: value })}
        />
        {hasSchedule && (
          <WeekdayPicker
            weekdays={schedule.weekdays}
            error={errors.schedule?.message}
            onChange={(weekdays) => changeSchedule({ weekdays })}
          />
        )}
        {hasSchedule && (
          <PickerRow
            title={t('form.from')}
            mode="time"
            timeZone={TIME_OF_DAY_ZONE}
            value={parseTimeOfDay(schedule.startTime)}
            valueText={formatTimeOfDay(schedule.startTime)}
            onChange={(pickedTime) =>
              changeSchedule({ startTime: serializeTimeOfDay(pickedTime) })
            }
          />
        )}
        {hasSchedule && (
          <PickerRow
            title={t('form.until')}
            footnote={isOvernight(schedule) ? t('form.nextDay') : undefined}
            mode="time"
            timeZone={TIME_OF_DAY_ZONE}
            value={parseTimeOfDay(schedule.endTime)}
            valueText={formatTimeOfDay(schedule.endTime)}
            onChange={(pickedTime) =>
              changeSchedule({ endTime: serializeTimeOfDay(pickedTime) })
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
