import { accountHandlers } from './account';
import { activityHandlers } from './activity';
import { communityHandlers } from './community';
import { dashboardHandlers } from './dashboard';
import {
  createProblemResponse,
  type Failure,
  type FakeRequest,
  type Handlers,
  type OperationName,
} from './handlers';
import { notificationsHandlers } from './notifications';
import { passesHandlers } from './passes';
import { residentsHandlers } from './residents';
import {
  createFakeState,
  type FakeState,
  type FakeStateOptions,
} from './state';

const handlers: Handlers = {
  ...accountHandlers,
  ...activityHandlers,
  ...communityHandlers,
  ...dashboardHandlers,
  ...notificationsHandlers,
  ...passesHandlers,
  ...residentsHandlers,
};

type UntypedHandler = (state: FakeState, request: FakeRequest) => unknown;

/** Finds the handler's name and the path parameters; a literal path wins over a template. */
function matchOperation(
  method: string,
  pathname: string,
): { name: OperationName; params: Record<string, string> } {
  const requestLine = `${method} ${pathname}`;
  if (requestLine in handlers) {
    return { name: requestLine as OperationName, params: {} };
  }
  for (const name of Object.keys(handlers) as OperationName[]) {
    const match = new RegExp(
      `^${name.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
    ).exec(requestLine);
    if (match) {
      return { name, params: { ...match.groups } };
    }
  }
  throw new Error(`the fake API has no handler for ${requestLine}`);
}

function waitUnlessAborted(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () =>
      reject(new Error('fetch failed: aborted')),
    );
  });
}

function createResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  return result === undefined
    ? new Response(null, { status: 204 })
    : Response.json(result);
}

/** An in-memory API that stores and returns records. It has none of the server's rules. */
export class FakeApi {
  readonly state: FakeState;
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  private readonly requests: { name: OperationName; request: FakeRequest }[] =
    [];
  private readonly failures = new Map<OperationName, Failure>();
  private readonly delaysMs = new Map<OperationName, number>();

  constructor(options: FakeStateOptions = {}) {
    this.state = createFakeState(options);
  }

  failOperation(name: OperationName, failure: Failure): void {
    this.failures.set(name, failure);
  }

  delayOperation(name: OperationName, delayMs: number): void {
    this.delaysMs.set(name, delayMs);
  }

  /** Removes the operation's failure and delay. */
  restoreOperation(name: OperationName): void {
    this.failures.delete(name);
    this.delaysMs.delete(name);
  }

  /** The requests that reached the operation, oldest first. */
  getRequests<Name extends OperationName>(name: Name): FakeRequest<Name>[] {
    return this.requests
      .filter((entry) => entry.name === name)
      .map((entry) => entry.request as FakeRequest<Name>);
  }

  readonly fetch = async (httpRequest: Request): Promise<Response> => {
    if (!this.isReachable) {
      throw new TypeError('fetch failed: the network is unreachable');
    }
    const { method, headers, signal } = httpRequest;
    const url = new URL(httpRequest.url);
    const { name, params } = matchOperation(method, url.pathname);
    const body: unknown =
      headers.get('Content-Type') === 'application/json'
        ? await httpRequest.json()
        : undefined;
    const request = {
      params,
      query: url.searchParams,
      body,
      headers,
      signal,
    } as FakeRequest;
    this.requests.push({ name, request });

    const delayMs = this.delaysMs.get(name);
    if (delayMs) {
      await waitUnlessAborted(delayMs, signal);
    }
    const failure = this.failures.get(name);
    const handler = handlers[name] as UntypedHandler;
    return failure
      ? createProblemResponse(failure)
      : createResponse(handler(this.state, request));
  };
}
