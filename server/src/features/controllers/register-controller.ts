import type { z } from 'zod';
import { HOUR_MS } from '../../clock.js';
import { getOnlyRow } from '../../db/rows.js';
import { controllers } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { generateSecret, hashSecret } from '../../secrets.js';
import { generatePairingCode } from './pairing-code.js';
import type { registrationSchema } from './schemas.js';

const REGISTRATION_LIMIT: RateLimit = {
  name: 'controller registrations',
  maxCount: 60,
  windowMs: HOUR_MS,
};

export async function registerController(
  { db, clock }: Context,
  firmwareVersion: string,
  ipAddress = '',
): Promise<z.output<typeof registrationSchema>> {
  await consumeRateLimit(db, REGISTRATION_LIMIT, ipAddress);
  const now = clock.getNow();
  const secret = generateSecret();
  const pairing = generatePairingCode(now);
  const controller = getOnlyRow(
    await db
      .insert(controllers)
      .values({
        ...pairing,
        secretHash: hashSecret(secret),
        firmwareVersion,
        createdAt: now,
      })
      .returning(),
  );
  return {
    controllerId: controller.id,
    secret,
    pairingCode: pairing.pairingCode,
  };
}
