import { randomInt } from 'node:crypto';
import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import { controllers } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';

export const PAIRING_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are easily confused. */
const PAIRING_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const PAIRING_CODE_LIFETIME_MS = 15 * MINUTE_MS;

export function generatePairingCode(now: Date): {
  pairingCode: string;
  pairingCodeExpiresAt: Date;
} {
  const characters = Array.from(
    { length: PAIRING_CODE_LENGTH },
    () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)],
  );
  return {
    pairingCode: characters.join(''),
    pairingCodeExpiresAt: addMilliseconds(now, PAIRING_CODE_LIFETIME_MS),
  };
}

/** Matches the unpaired controllers whose code is missing or expired. */
export function needsPairingCode(now: Date): SQL | undefined {
  return and(
    isNull(controllers.gateId),
    or(
      isNull(controllers.pairingCode),
      lte(controllers.pairingCodeExpiresAt, now),
    ),
  );
}

/** Gives an unpaired controller a new code if its code is missing or expired. */
export async function renewPairingCode(
  { db, clock }: Context,
  controllerId: string,
): Promise<void> {
  const now = clock.getNow();
  await db
    .update(controllers)
    .set(generatePairingCode(now))
    .where(and(eq(controllers.id, controllerId), needsPairingCode(now)));
}
