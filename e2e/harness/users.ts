import { createApi, getData, type Api } from './api.js';
import type { TestServer } from './server.js';

export interface UserDetails {
  email: string;
  name: string;
}

export interface TestUser extends UserDetails {
  sessionToken: string;
  api: Api;
}

/** Signs in through the API with the emailed code, and sets the name. */
export async function createUser(
  server: TestServer,
  { email, name }: UserDetails,
): Promise<TestUser> {
  const publicApi = createApi(server.url);
  const signInCode = await server.inbox.receiveSignInCode(email, () =>
    getData(publicApi.POST('/auth/code', { body: { email } })),
  );
  const { sessionToken } = await getData(
    publicApi.POST('/auth/verify', { body: { email, signInCode } }),
  );
  const api = createApi(server.url, sessionToken);
  await getData(api.PATCH('/me', { body: { name } }));
  return { email, name, sessionToken, api };
}
