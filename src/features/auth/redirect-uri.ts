/** The only address to which the server's hosted sign-in page returns. */
export const REDIRECT_URI = 'gatepost://auth/callback';

/**
 * Android delivers the hosted page's redirect to the router as well as to the
 * pending browser session. Returning null keeps the current screen.
 */
export function ignoreSignInRedirect({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(REDIRECT_URI)) {
    return path;
  }
  return initial ? '/' : null;
}
