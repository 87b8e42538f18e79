import { createApi, getData, type Api } from './api.js';
import type { TestServer } from './server.js';

export interface UserDetails {
  email: string;
  name: string;
}

export interface TestSession {
  sessionToken: string;
  api: Api;
}

export type TestUser = UserDetails & TestSession;

/** Signs in through the API with the emailed code. */
export async function createSession(
  server: TestServer,
  email: string,
): Promise<TestSession> {
  const publicApi = createApi(server.url);
  const signInCode = await server.inbox.receiveSignInCode(email, () =>
    getData(publicApi.POST('/auth/code', { body: { email } })),
  );
  const { sessionToken } = await getData(
    publicApi.POST('/auth/verify', { body: { email, signInCode } }),
  );
  return { sessionToken, api: createApi(server.url, sessionToken) };
}

export async function createUser(
  server: TestServer,
  { email, name }: UserDetails,
): Promise<TestUser> {
  const session = await createSession(server, email);
  await getData(session.api.PATCH('/me', { body: { name } }));
  return { email, name, ...session };
}
