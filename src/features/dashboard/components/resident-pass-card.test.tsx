import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createFakeServices } from '../../../../test/fake-services';
import { pressButton } from '../../../../test/press-button';
import { advanceTime, renderApp } from '../../../../test/render-app';
import { trackRenders } from '../../../../test/render-tracker';
import {
  getCurrentPayload,
  getShownPayload,
} from '../../../../test/resident-code';
import { readAsyncStorage } from '../../../../test/storage';
import { getResidentPassStorageKey } from '../../../session';
import { TOTP_STEP_MS } from '../totp';
import { CodeCountdown } from './code-countdown';

/** Advances past the start of the next TOTP step by more than one poll interval. */
async function advanceToNextStep(): Promise<void> {
  await advanceTime(TOTP_STEP_MS - (Date.now() % TOTP_STEP_MS) + 350);
}

/** Launches online once, lets the cache persist, and launches again offline. */
async function relaunchOffline(api: FakeApi): Promise<void> {
  const { services } = await renderApp({ api });
  await advanceTime(2_000);
  screen.unmount();
  api.isReachable = false;
  await renderApp({ api, services });
}

describe('personal code', () => {
  it('changes to the next R.<membershipId>.<TOTP> at the end of a step', async () => {
    const { api } = await renderApp();
    const firstPayload = getShownPayload();

    await advanceToNextStep();

    expect(getShownPayload()).toBe(getCurrentPayload(api));
    expect(getShownPayload()).not.toBe(firstPayload);
  });

  it('counts down the seconds to the next code', async () => {
    await renderApp();
    await advanceToNextStep();

    await advanceTime(12_000);

    expect(screen.getByText('New code in 18 s')).toBeOnTheScreen();
  });

  it('renders nothing but the countdown between two codes', async () => {
    await renderApp();
    await advanceToNextStep();
    const listRenderedElements = trackRenders();

    await advanceTime(12_000);

    const countdownElements = screen
      .UNSAFE_getByType(CodeCountdown)
      .findAll(() => true);
    const renderedElements = listRenderedElements();
    expect(renderedElements).toContain(screen.getByText('New code in 18 s'));
    expect(
      renderedElements
        .filter((element) => !countdownElements.includes(element))
        .map((element) => element.type),
    ).toEqual([]);
  });

  it('keeps rotating after an offline cold start', async () => {
    const api = new FakeApi();
    await relaunchOffline(api);

    await advanceToNextStep();

    expect(getShownPayload()).toBe(getCurrentPayload(api));
  });

  it('uses server time on an offline phone that is 11 minutes fast', async () => {
    const api = new FakeApi();
    api.state.clockOffsetMs = -660_000;
    await relaunchOffline(api);

    await advanceToNextStep();

    expect(getShownPayload()).toBe(getCurrentPayload(api));
  });

  it('stores the secret in secure storage and not in AsyncStorage', async () => {
    const { api, services } = await renderApp();
    const { membership, residentSecret } = api.state;

    await advanceTime(2_000);

    expect(await readAsyncStorage()).not.toContain(residentSecret);
    expect(
      services.secureStorage.items.get(
        getResidentPassStorageKey(membership.id),
      ),
    ).toBe(residentSecret);
  });

  it("replaces an outdated stored secret with the server's", async () => {
    const api = new FakeApi();
    const services = createFakeServices({ fetch: api.fetch });
    const storageKey = getResidentPassStorageKey(api.state.membership.id);
    services.secureStorage.items.set(storageKey, 'b3V0ZGF0ZWQ=');

    await renderApp({ api, services });
    await advanceToNextStep();

    expect(getShownPayload()).toBe(getCurrentPayload(api));
  });

  it('shows the code although secure storage refuses to store the secret', async () => {
    const api = new FakeApi();
    api.delayOperation('GET /me/resident-pass', 500);
    const { services } = await renderApp({ api });
    services.secureStorage.setItem.mockRejectedValue(new Error('locked'));

    await advanceTime(500);
    await advanceToNextStep();

    expect(getShownPayload()).toBe(getCurrentPayload(api));
  });

  it('loads on Retry after the first request failed', async () => {
    const api = new FakeApi();
    api.failOperation('GET /me/resident-pass', {
      status: 500,
      errorCode: 'internal_error',
    });
    await renderApp({ api });
    api.restoreOperation('GET /me/resident-pass');

    await pressButton('Retry');

    expect(screen.getByText(/^New code in/)).toBeOnTheScreen();
  });

  it('asks the user to go online when no secret is stored', async () => {
    const api = new FakeApi();
    api.delayOperation('GET /me/resident-pass', 10_000);

    await relaunchOffline(api);

    expect(screen.getByText(/^Go online once/)).toBeOnTheScreen();
  });

  it('does not say that the pass works offline when no secret is stored', async () => {
    const api = new FakeApi();
    api.delayOperation('GET /me/resident-pass', 10_000);

    await relaunchOffline(api);

    expect(screen.getByText(/^Offline/)).not.toHaveTextContent(/still works/);
  });

  it('maximizes the brightness while the code is full screen', async () => {
    const { services } = await renderApp();

    await pressButton(/full screen/);

    expect(services.display.isBrightnessMaximized).toBe(true);
  });

  it('restores the brightness when the full-screen code is closed', async () => {
    const { services } = await renderApp();
    await pressButton(/full screen/);

    await pressButton('Done');

    expect(services.display.isBrightnessMaximized).toBe(false);
  });

  it('disables Add to Wallet offline', async () => {
    await relaunchOffline(new FakeApi());

    expect(
      screen.getByRole('button', { name: 'Add to Wallet' }),
    ).toBeDisabled();
  });
});
