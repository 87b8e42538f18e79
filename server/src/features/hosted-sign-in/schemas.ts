import { z } from 'zod';

export const APP_URL_SCHEME = 'gatepost:';

/** The query of the sign-in page, with the parameter names of RFC 6749 and RFC 7636. */
export const authorizationRequestSchema = z.object({
  redirect_uri: z.literal(`${APP_URL_SCHEME}//auth/callback`),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256').optional(),
  state: z.string().regex(/^[ -~]{1,512}$/),
});

export const tokenRequestSchema = z.object({
  authorizationCode: z.string().min(1),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
