import { z } from 'zod';
import { openCommandState } from '../../db/schema/index.js';
import {
  clientChosenIdSchema,
  dateInputSchema,
  nameSchema,
  timestampSchema,
} from '../../http/schemas.js';

const openSecondsSchema = z.int().min(3).max(60);

const controllerSchema = z.object({
  id: z.uuid(),
  status: z.enum(['online', 'offline']),
  lastSeenAt: timestampSchema.nullable(),
  firmwareVersion: z.string().nullable(),
});

export const gateSchema = z
  .object({
    id: z.uuid(),
    communityId: z.uuid(),
    name: z.string(),
    openSeconds: z.int(),
    controllerId: z.uuid().nullable(),
    controller: controllerSchema.nullable(),
  })
  .meta({ id: 'Gate' });

export const gateParamsSchema = z.object({ gateId: z.uuid() });

const gateFieldsSchema = z.object({
  name: nameSchema,
  openSeconds: openSecondsSchema.optional(),
});

export const createGateSchema = gateFieldsSchema.extend({
  id: clientChosenIdSchema,
});

export const updateGateSchema = gateFieldsSchema.partial();

export const openGateSchema = z.object({
  requestedAt: dateInputSchema
    .optional()
    .describe('The time of the tap, in server time.'),
});

export const openCommandSchema = z
  .object({
    id: z.uuid(),
    gateId: z.uuid(),
    userId: z.uuid(),
    membershipId: z.uuid(),
    state: z.enum(openCommandState.enumValues),
    createdAt: timestampSchema,
    ackAt: timestampSchema.nullable(),
  })
  .meta({ id: 'OpenCommand' });
