import { z } from 'zod';

import { i18n } from '../../../i18n';
import { hasScheduledHours } from '../schedule';
import {
  getDurationHours,
  MAX_PASS_HOURS,
  type PassFormValues,
} from './pass-form-values';

const MAX_GUEST_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 500;

interface ValidationContext {
  maxUseLimit: number;
  timeZone: string;
  getNow: () => Date;
}

// The server counts code points; String.length would count an emoji twice.
function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}

function getGuestNameError({ guestName }: PassFormValues): string | undefined {
  const length = countCodePoints(guestName);
  if (length === 0) {
    return i18n.t('passes:validation.guestNameRequired');
  }
  return length > MAX_GUEST_NAME_LENGTH
    ? i18n.t('passes:validation.tooLong', {
        max: MAX_GUEST_NAME_LENGTH,
        length,
      })
    : undefined;
}

function getNoteError({ note }: PassFormValues): string | undefined {
  const length = countCodePoints(note);
  return length > MAX_NOTE_LENGTH
    ? i18n.t('passes:validation.tooLong', { max: MAX_NOTE_LENGTH, length })
    : undefined;
}

function getExpiryError(values: PassFormValues, now: Date): string | undefined {
  const { expiresAt } = values;
  const startsAt = values.isStartingNow ? now : values.startsAt;
  if (expiresAt <= startsAt) {
    return i18n.t('passes:validation.expiryBeforeStart');
  }
  if (expiresAt <= now) {
    return i18n.t('passes:validation.expiryInPast');
  }
  return getDurationHours({ startsAt, expiresAt }) > MAX_PASS_HOURS
    ? i18n.t('passes:validation.windowTooLong')
    : undefined;
}

function getUseLimitError(
  { isUnlimited, maxUses }: PassFormValues,
  maxUseLimit: number,
): string | undefined {
  const isValid = isUnlimited || (maxUses >= 1 && maxUses <= maxUseLimit);
  return isValid
    ? undefined
    : i18n.t('passes:validation.useLimit', { count: maxUseLimit });
}

function getScheduleError(
  values: PassFormValues,
  timeZone: string,
  now: Date,
): string | undefined {
  const { hasSchedule, schedule, startsAt, expiresAt } = values;
  if (!hasSchedule) {
    return undefined;
  }
  if (schedule.weekdays.length === 0) {
    return i18n.t('passes:validation.weekdayRequired');
  }
  const usableFrom = startsAt > now ? startsAt : now;
  const isNeverUsable =
    expiresAt > usableFrom &&
    !hasScheduledHours(schedule, usableFrom, expiresAt, timeZone);
  return isNeverUsable
    ? i18n.t('passes:validation.scheduleOutsideWindow')
    : undefined;
}

export function createPassFormSchema({
  maxUseLimit,
  timeZone,
  getNow,
}: ValidationContext): z.ZodType<PassFormValues, PassFormValues> {
  return z.custom<PassFormValues>().superRefine((values, context) => {
    const now = getNow();
    const errorByField = {
      guestName: getGuestNameError(values),
      expiresAt: getExpiryError(values, now),
      maxUses: getUseLimitError(values, maxUseLimit),
      schedule: getScheduleError(values, timeZone, now),
      note: getNoteError(values),
    };
    for (const [field, message] of Object.entries(errorByField)) {
      if (message) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    }
  });
}
