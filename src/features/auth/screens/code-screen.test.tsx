import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { advanceTime, renderApp } from '../../../../test/render-app';

function renderCodeScreen(api = new FakeApi()) {
  return renderApp({
    api,
    url: '/sign-in/code?email=dana@example.org',
    isSignedIn: false,
  });
}

function createRejectingApi(): FakeApi {
  const api = new FakeApi();
  api.failOperation('POST /auth/verify', {
    status: 400,
    errorCode: 'invalid_code',
  });
  return api;
}

async function enterCodes(...codes: string[]): Promise<void> {
  for (const code of codes) {
    fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
    await advanceTime(100);
  }
}

describe('CodeScreen', () => {
  it('submits a pasted code that contains a space', async () => {
    const { api } = await renderCodeScreen();

    await enterCodes('482 913');

    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'dana@example.org', signInCode: '482913' } },
    ]);
  });

  it('opens Home after a correct code', async () => {
    const { router } = await renderCodeScreen();

    await enterCodes('482913');

    expect(router.getPathname()).toBe('/');
  });

  it('clears a wrong code and reports the mismatch', async () => {
    await renderCodeScreen(createRejectingApi());

    await enterCodes('111111');

    expect(
      screen.getByText("That code didn't match. Try again."),
    ).toBeVisible();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('asks for a new code after five wrong attempts', async () => {
    await renderCodeScreen(createRejectingApi());

    await enterCodes('111111', '222222', '333333', '444444', '555555');

    expect(screen.getByText(/Too many wrong tries/)).toBeVisible();
  });

  it('reports a code rejected after 10 minutes as expired', async () => {
    await renderCodeScreen(createRejectingApi());
    await advanceTime(10 * 60_000);

    await enterCodes('482913');

    expect(screen.getByText(/That code has expired/)).toBeVisible();
  });

  it('resubmits the entered code on Retry after a server error', async () => {
    const { api, router, user } = await renderCodeScreen();
    api.failOperation('POST /auth/verify', {
      status: 503,
      errorCode: 'service_unavailable',
    });
    await enterCodes('482913');
    api.restoreOperation('POST /auth/verify');

    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(100);

    expect(router.getPathname()).toBe('/');
  });

  it('suggests a new code when the Retry after a timeout is rejected', async () => {
    const { api, user } = await renderCodeScreen(createRejectingApi());
    api.delayOperation('POST /auth/verify', 60_000);
    await enterCodes('482913');
    await advanceTime(15_000);
    api.delayOperation('POST /auth/verify', 0);

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(
      await screen.findByText(/If it's correct, send a new one/),
    ).toBeVisible();
  });

  it('stays on the screen when the keychain cannot store the session token', async () => {
    const { services } = await renderCodeScreen();
    services.secureStorage.setItem.mockRejectedValue(
      new Error('keychain is locked'),
    );

    await enterCodes('482913');

    expect(
      screen.getByText(/can't use this phone's secure storage/),
    ).toBeVisible();
  });

  it('counts down to the next resend', async () => {
    await renderCodeScreen();

    await advanceTime(6_500);

    expect(screen.getByText('Send a new code in 0:24')).toBeVisible();
  });

  it('sends a new code after 30 s and restarts the countdown', async () => {
    const { api, user } = await renderCodeScreen();
    await advanceTime(30_500);

    await user.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('Send a new code in 0:30')).toBeVisible();
    expect(api.getRequests('POST /auth/code')).toHaveLength(1);
  });
});
