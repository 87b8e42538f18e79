import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type FetchResponse,
  type MaybeOptionalInit,
} from 'openapi-fetch';

import type { Services } from '../services';
import { ApiError, createResponseError } from './api-error';
import { reportServerUnreachable } from './connectivity';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** An openapi-fetch method that resolves with the data or throws an ApiError. */
type ApiMethod<M extends Method> = <
  Path extends ClientPathsWithMethod<Client<paths>, M>,
  Init extends MaybeOptionalInit<paths[Path], M>,
>(
  path: Path,
  ...init: undefined extends MaybeOptionalInit<paths[Path], M>
    ? [Init?]
    : [Init]
) => Promise<
  NonNullable<
    FetchResponse<
      NonNullable<paths[Path][M]>,
      Init,
      `${string}/${string}`
    >['data']
  >
>;

export type ApiClient = { [M in Method]: ApiMethod<M> };

interface ApiClientOptions extends Pick<Services, 'apiUrl' | 'fetch'> {
  communityId?: string;
  getSessionToken?: () => Promise<string | null>;
  /** Receives each failure, with the token that its request carried. */
  onError?: (error: ApiError, sessionToken: string | null) => void;
}

interface RequestOptions {
  signal?: AbortSignal | null;
  headers?: Record<string, string | undefined>;
  parseAs?: string;
}

type UntypedRequest = (
  method: Method,
  path: string,
  options: RequestOptions,
) => Promise<{ data?: unknown; error?: unknown; response: Response }>;

/** Applies the request policy: credentials, a 15 s timeout and no retry. */
export function createApiClient({
  apiUrl,
  fetch,
  communityId,
  getSessionToken,
  onError,
}: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch,
    headers: { 'X-Community-Id': communityId },
  });
  // The path and its options are checked by ApiMethod at each call site.
  const request = client.request as UntypedRequest;

  async function sendRequest(
    method: Method,
    path: string,
    options: RequestOptions = {},
  ): Promise<unknown> {
    const sessionToken = (await getSessionToken?.()) ?? null;
    const headers = {
      ...options.headers,
      Authorization: sessionToken ? `Bearer ${sessionToken}` : undefined,
    };
    try {
      return await sendWithTimeout(request, method, path, {
        ...options,
        headers,
      });
    } catch (error) {
      if (error instanceof ApiError) {
        // A proxy can block the event stream while it forwards other requests.
        if (error.errorCode === 'unreachable' && options.parseAs !== 'stream') {
          reportServerUnreachable();
        }
        onError?.(error, sessionToken);
      }
      throw error;
    }
  }

  return {
    get: sendRequest.bind(null, 'get'),
    post: sendRequest.bind(null, 'post'),
    put: sendRequest.bind(null, 'put'),
    patch: sendRequest.bind(null, 'patch'),
    delete: sendRequest.bind(null, 'delete'),
  } as ApiClient;
}

/** The timeout covers the whole body, or only the headers of a stream. */
async function sendWithTimeout(
  request: UntypedRequest,
  method: Method,
  path: string,
  options: RequestOptions,
): Promise<unknown> {
  const operation = `${method.toUpperCase()} ${path}`;
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  const signal = options.signal
    ? AbortSignal.any([options.signal, timeoutController.signal])
    : timeoutController.signal;

  const { data, error, response } = await request(method, path, {
    ...options,
    signal,
  })
    .catch((cause: unknown) => {
      // expo/fetch rejects an aborted request with a plain Error, so the signals identify the cause.
      if (options.signal?.aborted) {
        throw cause;
      }
      throw timeoutController.signal.aborted
        ? new ApiError(
            'timeout',
            `${operation} exceeded ${REQUEST_TIMEOUT_MS} ms`,
          )
        : new ApiError(
            'unreachable',
            `${operation} received no valid response`,
            {
              cause,
            },
          );
    })
    .finally(() => clearTimeout(timer));

  if (!response.ok) {
    throw createResponseError(response, error);
  }
  return data;
}
