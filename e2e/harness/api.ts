import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/api/schema.js';

export type Api = Client<paths>;

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function createApi(serverUrl: string, sessionToken?: string): Api {
  return createClient<paths>({
    baseUrl: serverUrl,
    headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
  });
}

/** Returns the body of a 2xx response, and throws for any other status. */
export async function getData<Data>(
  request: Promise<ApiResult<Data>>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(
      `${response.url} responded with status ${response.status}: ${JSON.stringify(error)}`,
    );
  }
  return data as Data;
}
