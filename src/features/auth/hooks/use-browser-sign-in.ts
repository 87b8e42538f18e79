import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError, useAnonymousApi } from '../../../api';
import { useServices } from '../../../services';
import { useSession } from '../../../session';
import { generatePkceParameters } from '../pkce';
import { REDIRECT_URI } from '../redirect-uri';

function getAuthorizationCode(
  callbackUrl: string,
  expectedState: string,
): string {
  const { searchParams } = new URL(callbackUrl);
  const authorizationCode = searchParams.get('code');
  if (!authorizationCode || searchParams.get('state') !== expectedState) {
    throw new ApiError(
      'invalid_code',
      'callbackUrl has no code, or its state differs from the request',
    );
  }
  return authorizationCode;
}

/** Signs in on the server's hosted page. Closing the browser is not an error. */
export function useBrowserSignIn(): UseMutationResult<void, Error, void> {
  const api = useAnonymousApi();
  const session = useSession();
  const { apiUrl, browser, crypto } = useServices();

  return useMutation({
    mutationFn: async () => {
      const { codeVerifier, codeChallenge, state } =
        await generatePkceParameters(crypto);
      const query = new URLSearchParams({
        redirect_uri: REDIRECT_URI,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        state,
      });
      const callbackUrl = await browser.openAuthSession(
        `${apiUrl}/auth/sign-in?${query.toString()}`,
        REDIRECT_URI,
      );
      if (callbackUrl) {
        const { sessionToken } = await api.post('/auth/token', {
          body: {
            authorizationCode: getAuthorizationCode(callbackUrl, state),
            codeVerifier,
          },
        });
        await session.signIn(sessionToken);
      }
    },
  });
}
