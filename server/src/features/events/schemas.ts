import { z } from 'zod';
import { eventResult, eventType } from '../../db/schema/index.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { timestampSchema } from '../../http/schemas.js';

const eventTypeSchema = z.enum(eventType.enumValues);
const calendarDaySchema = z.iso
  .date()
  .refine(
    (day) => day >= '1970-01-01' && day <= '9998-12-31',
    'must be between the years 1970 and 9998',
  )
  .describe('An inclusive calendar day in the community time zone.');

export const gateEventSchema = z
  .object({
    id: z.uuid(),
    gateId: z.uuid(),
    gateName: z.string(),
    type: eventTypeSchema,
    result: z.enum(eventResult.enumValues),
    reason: z
      .string()
      .nullable()
      .describe(
        'A denial reason; for command_failed, timed_out or a controller error.',
      ),
    at: timestampSchema,
    isOwn: z.boolean().describe('The caller is the actor or the host.'),
    actorUserId: z.uuid().nullable(),
    actorName: z
      .string()
      .nullable()
      .describe('The resident; for a guest pass, its host.'),
    membershipId: z.uuid().nullable(),
    unit: z.string().nullable(),
    passId: z.uuid().nullable(),
    guestName: z.string().nullable(),
    remainingUses: z.int().nullable(),
  })
  .meta({ id: 'GateEvent' });

export const eventParamsSchema = z.object({ eventId: z.uuid() });

export const eventFiltersSchema = z.object({
  fromDate: calendarDaySchema.optional(),
  toDate: calendarDaySchema.optional(),
  gateId: z.uuid().optional(),
  type: eventTypeSchema.optional(),
  passId: z.uuid().optional(),
  membershipId: z.uuid().optional(),
});

export const listEventsQuerySchema = eventFiltersSchema.extend(
  pageQuerySchema.shape,
);
