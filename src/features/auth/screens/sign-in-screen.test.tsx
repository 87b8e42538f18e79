import { act, screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

import { FakeApi } from '../../../../dev/fake-api';
import { renderApp } from '../../../../test/render-app';

async function submitEmail(email: string, api = new FakeApi()) {
  const app = await renderApp({ api, isSignedIn: false });
  await app.user.paste(screen.getByLabelText('Email'), email);
  await app.user.press(screen.getByRole('button', { name: 'Email me a code' }));
  return app;
}

/** `getCallbackUrl` stands in for the hosted page, and receives the request's state. */
async function signInWithBrowser(
  getCallbackUrl: (state: string | null) => string | null,
) {
  const app = await renderApp({ isSignedIn: false });
  app.services.browser.openAuthSession.mockImplementation(async (url) =>
    getCallbackUrl(new URL(url).searchParams.get('state')),
  );
  await app.user.press(
    screen.getByRole('button', { name: 'Sign in with your browser' }),
  );
  return app;
}

function createCallbackUrl(state: string | null): string {
  return `gatepost://auth/callback?code=one-time-code&state=${state}`;
}

describe('sign-in with an emailed code', () => {
  it('redirects a signed-out user from a member route to sign-in', async () => {
    const { router } = await renderApp({ url: '/passes', isSignedIn: false });

    expect(router.getPathname()).toBe('/sign-in');
  });

  it('requests a code for the trimmed, lower-cased address', async () => {
    const { api } = await submitEmail(' Dana@Example.org ');

    expect(await screen.findByText('Check your email')).toBeVisible();
    expect(api.getRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'dana@example.org' } },
    ]);
  });

  it.each([
    ['', 'Enter your email address.'],
    ['dana@', 'Enter an email address like name@example.com.'],
  ])(
    'rejects the address "%s" without a request',
    async (email, expectedError) => {
      const { api } = await submitEmail(email);

      expect(await screen.findByText(expectedError)).toBeVisible();
      expect(api.getRequests('POST /auth/code')).toHaveLength(0);
    },
  );

  it('shows the error and keeps the address when the code cannot be sent', async () => {
    const api = new FakeApi();
    api.failOperation('POST /auth/code', {
      status: 503,
      errorCode: 'mail_unavailable',
    });

    await submitEmail('dana@example.org', api);

    expect(await screen.findByText(/We couldn't send the email/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'dana@example.org',
    );
  });
});

describe('sign-in while offline', () => {
  function renderOffline() {
    const api = new FakeApi();
    api.isReachable = false;
    return renderApp({ api, isSignedIn: false });
  }

  it('shows the offline banner', async () => {
    await renderOffline();

    expect(screen.getByText('Offline · Reconnect to sign in')).toBeVisible();
  });

  it('disables the hosted page, which could not load', async () => {
    await renderOffline();

    expect(
      screen.getByRole('button', { name: 'Sign in with your browser' }),
    ).toBeDisabled();
  });

  it('sends the code on a second attempt after reconnection', async () => {
    const { services, user } = await renderOffline();
    await user.paste(screen.getByLabelText('Email'), 'dana@example.org');
    await user.press(screen.getByRole('button', { name: 'Email me a code' }));
    await screen.findByText(/Can't reach Gatepost/);

    act(() => services.network.setConnected(true));
    await user.press(screen.getByRole('button', { name: 'Email me a code' }));

    expect(await screen.findByText('Check your email')).toBeVisible();
  });
});

describe('sign-in on the hosted page', () => {
  it('opens Home after the browser returns a code', async () => {
    await signInWithBrowser(createCallbackUrl);

    expect(await screen.findByLabelText('Home')).toBeVisible();
  });

  it('sends the verifier whose SHA-256 digest was the challenge', async () => {
    const { api, services } = await signInWithBrowser(createCallbackUrl);
    await screen.findByLabelText('Home');

    const [pageUrl] = services.browser.openAuthSession.mock.calls[0];
    const [{ body }] = api.getRequests('POST /auth/token');
    expect(new URL(pageUrl).searchParams.get('code_challenge')).toBe(
      createHash('sha256').update(body.codeVerifier).digest('base64url'),
    );
  });

  it('rejects a callback whose state differs from the request', async () => {
    const { api } = await signInWithBrowser(() =>
      createCallbackUrl('other-state'),
    );

    expect(
      await screen.findByText(/didn't finish in the browser/),
    ).toBeVisible();
    expect(api.getRequests('POST /auth/token')).toHaveLength(0);
  });

  it('shows no error when the user closes the browser', async () => {
    await signInWithBrowser(() => null);

    expect(
      await screen.findByRole('button', {
        name: 'Sign in with your browser',
        busy: false,
      }),
    ).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
