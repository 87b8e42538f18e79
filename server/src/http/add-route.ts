import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../dependencies.js';
import type { AccessLevel, CallerByAccessLevel } from './access.js';
import type { ErrorCode } from './api-error.js';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

type TimeFieldName = 'at' | 'serverTime' | `${string}At`;

/** A response value before JSON serialization, when its time fields are still Dates. */
type WithDates<Value> = Value extends object
  ? {
      [Key in keyof Value]: Key extends TimeFieldName
        ? Date | Exclude<Value[Key], string>
        : WithDates<Value[Key]>;
    }
  : Value;

export type ResponseOf<Schema extends z.ZodType> = WithDates<z.output<Schema>>;

type OptionalSchema = z.ZodType | undefined;
type OptionalObjectSchema = z.ZodObject | undefined;

interface RouteDefinition<
  Access extends AccessLevel,
  Params extends OptionalObjectSchema,
  Query extends OptionalObjectSchema,
  Body extends OptionalSchema,
  Result extends OptionalSchema,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  access: Access;
  params?: Params;
  query?: Query;
  /** The JSON request body. */
  body?: Body;
  /** Accepts application/octet-stream up to this size, as a Buffer in `request.body`. */
  binaryBodyLimitBytes?: number;
  /** The JSON response body. Without it, the route answers 204. */
  response?: Result;
  /** The success status of a JSON response. Defaults to 200. */
  status?: 201;
  /** Declares that the handler writes a response of this media type itself. */
  streamedContentType?: string;
  /** The error codes that the operation adds to those of access and validation. */
  errorCodes?: ErrorCode[];
  handler: (
    input: CallerByAccessLevel[Access] & {
      context: Context;
      params: Parsed<Params>;
      query: Parsed<Query>;
      body: Parsed<Body>;
      request: Request;
      response: Response;
    },
  ) => NoInfer<
    Result extends z.ZodType
      ? Promise<ResponseOf<Result>> | ResponseOf<Result>
      : Promise<void>
  >;
}

export type Route = Omit<
  RouteDefinition<
    AccessLevel,
    OptionalObjectSchema,
    OptionalObjectSchema,
    OptionalSchema,
    OptionalSchema
  >,
  'handler'
> & { handler: (input: never) => unknown };

export interface ApiRouter {
  routes: Route[];
}

/** Declares an operation. Its access check, validation and OpenAPI entry all derive from `route`. */
export function addRoute<
  Access extends AccessLevel,
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
>(
  router: ApiRouter,
  route: RouteDefinition<Access, Params, Query, Body, Result>,
): void {
  router.routes.push(route);
}
