import { z } from 'zod';

const problemSchema = z.object({ errorCode: z.string() });

/** An unexpected HTTP status, from the server or from a proxy in front of it. */
export class ResponseError extends Error {
  readonly status: number;
  /** Undefined unless the body is the server's problem+json. */
  readonly errorCode: string | undefined;

  constructor(status: number, body: unknown) {
    const errorCode = problemSchema.safeParse(body).data?.errorCode;
    super(`Response has status ${status} and errorCode ${errorCode ?? 'none'}`);
    this.name = 'ResponseError';
    this.status = status;
    this.errorCode = errorCode;
  }
}

export function hasErrorCode(error: unknown, errorCode: string): boolean {
  return error instanceof ResponseError && error.errorCode === errorCode;
}
