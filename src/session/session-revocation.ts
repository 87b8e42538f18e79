import { ApiError, createApiClient } from '../api';
import type { Services } from '../services';

const PENDING_TOKENS_KEY = 'pendingRevocations';

/** Ends the session and its push registration; false when a retry is needed. */
async function sendSignOut(
  { apiUrl, fetch }: Services,
  sessionToken: string,
): Promise<boolean> {
  const api = createApiClient({
    apiUrl,
    fetch,
    getSessionToken: () => Promise.resolve(sessionToken),
  });
  try {
    await api.post('/auth/sign-out');
    return true;
  } catch (error) {
    return error instanceof ApiError && error.status === 401;
  }
}

async function getPendingTokens({
  secureStorage,
}: Services): Promise<string[]> {
  return (await secureStorage.getItem(PENDING_TOKENS_KEY))?.split(' ') ?? [];
}

async function updatePendingTokens(
  services: Services,
  getNextTokens: (tokens: string[]) => string[],
): Promise<void> {
  const tokens = getNextTokens(await getPendingTokens(services));
  await (tokens.length > 0
    ? services.secureStorage.setItem(PENDING_TOKENS_KEY, tokens.join(' '))
    : services.secureStorage.removeItem(PENDING_TOKENS_KEY));
}

async function revokePendingSession(
  services: Services,
  sessionToken: string,
): Promise<void> {
  if (await sendSignOut(services, sessionToken)) {
    await updatePendingTokens(services, (tokens) =>
      tokens.filter((token) => token !== sessionToken),
    );
  }
}

/**
 * Ends the session on the server. The token is stored as pending first, so that
 * `revokePendingSessions` repeats a request that fails or that the app's exit interrupts.
 */
export async function revokeSession(
  services: Services,
  sessionToken: string,
): Promise<void> {
  await updatePendingTokens(services, (tokens) => [
    ...tokens,
    sessionToken,
  ]).catch(services.reportError);
  await revokePendingSession(services, sessionToken);
}

export async function revokePendingSessions(services: Services): Promise<void> {
  for (const sessionToken of await getPendingTokens(services)) {
    await revokePendingSession(services, sessionToken);
  }
}
