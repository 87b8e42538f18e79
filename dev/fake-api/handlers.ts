import type { Schemas } from '../../src/api';
import type { paths } from '../../src/api/schema';
import type { FakeState } from './state';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation of the OpenAPI file, by a name such as `GET /gates`. */
type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [M in Method]: paths[Path][M] extends { responses: unknown }
          ? { name: `${Uppercase<M>} ${Path}`; operation: paths[Path][M] }
          : never;
      }[Method];
    }[keyof paths] as Entry['name']
  ]: Entry['operation'];
};

export type OperationName = keyof Operations;

type JsonOf<Message> = Message extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : undefined;

type ResultOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export interface FakeRequest<Name extends OperationName = OperationName> {
  params: Operations[Name] extends { parameters: { path: infer Params } }
    ? Params
    : Record<string, string>;
  query: URLSearchParams;
  /** Undefined unless the request has a JSON body. */
  body: Operations[Name] extends { requestBody?: infer Body }
    ? JsonOf<NonNullable<Body>>
    : undefined;
  headers: Headers;
  signal: AbortSignal;
}

/** A handler returns the response's JSON, nothing for a 204, or a whole Response. */
export type Handlers = {
  [Name in OperationName]?: (
    state: FakeState,
    request: FakeRequest<Name>,
  ) => ResultOf<Operations[Name]> extends undefined
    ? Response | void
    : Response | ResultOf<Operations[Name]>;
};

export interface Failure {
  status: number;
  errorCode: Schemas['Problem']['errorCode'];
  errors?: Schemas['Problem']['errors'];
  retryAfterSeconds?: number;
}

export function createProblemResponse({
  retryAfterSeconds,
  ...failure
}: Failure): Response {
  const problem: Schemas['Problem'] = {
    title: failure.errorCode,
    detail: failure.errorCode,
    ...failure,
  };
  return Response.json(problem, {
    status: failure.status,
    headers: retryAfterSeconds
      ? { 'Retry-After': String(retryAfterSeconds) }
      : {},
  });
}

export function createNotFoundResponse(): Response {
  return createProblemResponse({ status: 404, errorCode: 'not_found' });
}
