import { HOUR_MS } from '../../clock.js';
import type { Community } from '../../db/schema/index.js';
import { createFieldError } from '../../http/api-error.js';
import { MAX_PASS_HOURS } from './pass-rules.js';

export function checkPassWindow(
  { startsAt, expiresAt }: { startsAt: Date; expiresAt: Date },
  now: Date,
): void {
  const expiresAtText = `expiresAt (${expiresAt.toISOString()})`;
  const startsAtText = `startsAt (${startsAt.toISOString()})`;
  if (expiresAt <= startsAt) {
    throw createFieldError(
      'expiresAt',
      'before_start',
      `${expiresAtText} must be after ${startsAtText}`,
    );
  }
  if (expiresAt <= now) {
    throw createFieldError(
      'expiresAt',
      'in_past',
      `${expiresAtText} must be in the future`,
    );
  }
  if (expiresAt.getTime() - startsAt.getTime() > MAX_PASS_HOURS * HOUR_MS) {
    throw createFieldError(
      'expiresAt',
      'window_too_long',
      `${expiresAtText} must be at most ${MAX_PASS_HOURS} hours after ${startsAtText}`,
    );
  }
}

export function checkUseLimit(
  maxUses: number | null,
  { maxPassUses }: Community,
): void {
  if (maxUses !== null && maxUses > maxPassUses) {
    throw createFieldError(
      'maxUses',
      'too_big',
      `maxUses (${maxUses}) must be at most the community's maxPassUses (${maxPassUses})`,
    );
  }
}
