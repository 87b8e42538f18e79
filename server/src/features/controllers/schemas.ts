import { z } from 'zod';
import { createTextSchema, dateInputSchema } from '../../http/schemas.js';
import { PAIRING_CODE_LENGTH } from './pairing-code.js';

export const firmwareVersionSchema = createTextSchema(1, 40);
export const idempotencyKeySchema = createTextSchema(1, 100);

export const registerControllerSchema = z.object({
  firmwareVersion: firmwareVersionSchema,
});

export const registrationSchema = z.object({
  controllerId: z.uuid(),
  secret: z.string(),
  pairingCode: z.string(),
});

export const pairControllerSchema = z.object({
  gateId: z.uuid(),
  pairingCode: z
    .string()
    .transform((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .pipe(createTextSchema(PAIRING_CODE_LENGTH, PAIRING_CODE_LENGTH)),
});

export const controllerParamsSchema = z.object({ controllerId: z.uuid() });

export const acknowledgeCommandSchema = z.object({
  commandId: z.uuid(),
  state: z.enum(['acked', 'failed']),
  acknowledgementId: z
    .uuid()
    .optional()
    .describe('A retry of the accepted acknowledgementId is accepted again.'),
});

export const reportEventsSchema = z.object({
  events: z
    .array(
      z.object({
        id: idempotencyKeySchema,
        type: z.enum(['manual', 'command_failed']),
        at: dateInputSchema,
        reason: createTextSchema(1, 100).optional(),
      }),
    )
    .min(1)
    .max(100),
});
