import { z } from 'zod';
import { idempotencyKeySchema } from '../controllers/schemas.js';

const denialReasonSchema = z.enum([
  'unknown',
  'revoked',
  'suspended',
  'exhausted',
  'expired',
  'not_started',
  'outside_schedule',
]);
export type DenialReason = z.output<typeof denialReasonSchema>;

export const validateScanSchema = z.object({
  qrPayload: z.string().max(4_096),
  scanId: idempotencyKeySchema
    .optional()
    .describe('A repeated scanId returns the first answer.'),
});

export const scanResultSchema = z
  .object({
    result: z.enum(['opened', 'denied']),
    reason: denialReasonSchema.nullable(),
    openSeconds: z.int(),
    eventId: z.uuid(),
  })
  .meta({ id: 'ScanResult' });
export type ScanResult = z.output<typeof scanResultSchema>;
