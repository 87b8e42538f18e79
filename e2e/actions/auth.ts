import type { Page } from '@playwright/test';

import { getData } from '../harness/index.js';
import type { TestServer } from '../harness/server.js';
import type { TestSession } from '../harness/users.js';

/** Submits the email form of the app or of a web page, and returns the emailed code. */
export function requestSignInCode(
  page: Page,
  server: TestServer,
  email: string,
): Promise<string> {
  return server.inbox.receiveSignInCode(email, async () => {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Email me a code' }).click();
  });
}

export function getWrongCode(signInCode: string): string {
  return signInCode === '111111' ? '222222' : '111111';
}

export function getHostedSignInUrl(server: TestServer, state: string): string {
  const query = new URLSearchParams({
    redirect_uri: 'gatepost://auth/callback',
    code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    state,
  });
  return `${server.url}/auth/sign-in?${query}`;
}

/** Creates a community that `manager` manages, and invites `email` to its unit 3. */
export async function inviteToNewCommunity(
  manager: TestSession,
  communityName: string,
  email: string,
): Promise<void> {
  const community = await getData(
    manager.api.POST('/communities', {
      body: { name: communityName, timezone: 'America/Denver' },
    }),
  );
  await getData(
    manager.api.POST('/invites', {
      headers: { 'X-Community-Id': community.id },
      body: { email, unit: '3', role: 'resident' },
    }),
  );
}

/** Leaves the app signed in, with no account or list to render at the next launch. */
export async function deleteQueryCache(page: Page): Promise<void> {
  // The running app would persist the cache again, so it is deleted before each load.
  await page.addInitScript(() =>
    localStorage.removeItem('gatepost.queryCache'),
  );
}
