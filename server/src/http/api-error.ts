import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_code: 400,
  invalid_pairing_code: 400,
  unreadable_roster: 400,
  unauthenticated: 401,
  unknown_controller: 401,
  forbidden: 403,
  not_a_member: 403,
  membership_suspended: 403,
  controller_unpaired: 403,
  not_found: 404,
  command_not_pending: 409,
  community_id_conflict: 409,
  community_not_empty: 409,
  duplicate_membership: 409,
  gate_id_conflict: 409,
  gate_limit_reached: 409,
  invalid_membership_status: 409,
  invite_expired: 409,
  last_manager: 409,
  pass_active: 409,
  pass_id_conflict: 409,
  pass_limit_reached: 409,
  pass_not_editable: 409,
  push_device_not_registered: 409,
  push_not_configured: 409,
  request_expired: 409,
  wallet_not_configured: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  command_failed: 502,
  push_failed: 502,
  controller_offline: 503,
  mail_unavailable: 503,
  service_unavailable: 503,
  command_timed_out: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const fieldErrorSchema = z.object({ field: z.string(), errorCode: z.string() });

export const problemSchema = z
  .object({
    status: z.int(),
    title: z.string(),
    detail: z.string(),
    errorCode: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem' });

interface ApiErrorOptions {
  errors?: z.infer<typeof fieldErrorSchema>[];
  retryAfterSeconds?: number;
}

/** A refusal that reaches the client as RFC 9457 problem+json. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly errorCode: ErrorCode,
    detail: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(detail);
    this.status = STATUS_BY_ERROR_CODE[errorCode];
  }

  toProblem(): z.infer<typeof problemSchema> {
    return {
      status: this.status,
      title: STATUS_CODES[this.status] ?? 'Error',
      detail: this.message,
      errorCode: this.errorCode,
      errors: this.options.errors,
    };
  }
}

export function createFieldError(
  field: string,
  errorCode: string,
  detail: string,
): ApiError {
  return new ApiError('validation_failed', detail, {
    errors: [{ field, errorCode }],
  });
}

/** Returns `record`, or throws not_found naming `description` when it is undefined. */
export function requireRecord<Value>(
  record: Value | undefined,
  description: string,
): Value {
  if (record === undefined) {
    throw new ApiError('not_found', `${description} was not found`);
  }
  return record;
}

/** Returns the parsed input, or throws validation_failed with one entry per issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const { issues } = result.error;
  throw new ApiError(
    'validation_failed',
    issues
      .map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`)
      .join('; '),
    {
      errors: issues.map((issue) => ({
        field: issue.path.join('.'),
        errorCode: issue.code,
      })),
    },
  );
}
