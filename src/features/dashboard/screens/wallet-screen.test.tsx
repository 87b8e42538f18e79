import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { FAKE_WALLET_URL } from '../../../../dev/fake-api/dashboard';
import { createMembership } from '../../../../dev/fake-api/records';
import { pressButton } from '../../../../test/press-button';
import { advanceTime, renderApp } from '../../../../test/render-app';
import {
  getCurrentPayload,
  getShownPayload,
} from '../../../../test/resident-code';
import { getResidentPassStorageKey } from '../../../session';

const WALLET_URL = '/settings/wallet';
const REGENERATE_OPERATION = 'POST /me/resident-pass/regenerate';

async function regeneratePass(): Promise<void> {
  await pressButton('Regenerate');
  await pressButton('Regenerate pass');
}

describe('Add to Wallet', () => {
  it("opens the link for the phone's own Wallet", async () => {
    const { api, services } = await renderApp({ url: WALLET_URL });

    await pressButton(/^Add to (Apple|Google) Wallet$/);

    const platform = Platform.select({ ios: 'apple', android: 'google' });
    expect(api.getRequests('POST /wallet/pass')).toMatchObject([
      { body: { platform } },
    ]);
    expect(services.browser.openUrl).toHaveBeenCalledWith(FAKE_WALLET_URL);
  });

  it('shows a failure to open the link', async () => {
    const { services } = await renderApp({ url: WALLET_URL });
    services.browser.openUrl.mockRejectedValue(new Error('no browser'));

    await pressButton(/^Add to (Apple|Google) Wallet$/);

    expect(screen.getByText("Couldn't add your pass")).toBeOnTheScreen();
  });

  it('replaces the button with a notice when the server has no keys for the platform', async () => {
    const api = new FakeApi();
    api.state.walletPlatforms = [];

    await renderApp({ api, url: WALLET_URL });

    expect(screen.getByText(/aren't set up/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^Add to \w+ Wallet/ }),
    ).toBeNull();
  });
});

describe('Regenerate', () => {
  it('sends no request before the confirmation', async () => {
    const { api } = await renderApp({ url: WALLET_URL });

    await pressButton('Regenerate');
    await pressButton('Cancel');

    expect(api.getRequests(REGENERATE_OPERATION)).toEqual([]);
  });

  it('stores the new secret', async () => {
    const { api, services } = await renderApp({ url: WALLET_URL });
    const storageKey = getResidentPassStorageKey(api.state.membership.id);

    await regeneratePass();

    expect(services.secureStorage.items.get(storageKey)).toBe(
      api.state.residentSecret,
    );
  });

  it('confirms the regeneration with a toast', async () => {
    await renderApp({ url: WALLET_URL });

    await regeneratePass();

    expect(screen.getByText('Your pass is regenerated')).toBeOnTheScreen();
  });

  it('shows the code of the new secret on Home', async () => {
    const { api } = await renderApp({ url: WALLET_URL });

    await regeneratePass();
    await advanceTime(1_000);
    await pressButton('Back');

    expect(getShownPayload()).toBe(getCurrentPayload(api));
  });

  it("removes the stored secret of the user's other community", async () => {
    const api = new FakeApi();
    const otherMembership = createMembership();
    api.state.memberships.push(otherMembership);
    const { services } = await renderApp({ api, url: WALLET_URL });
    const storageKey = getResidentPassStorageKey(otherMembership.id);
    services.secureStorage.items.set(storageKey, 'b3V0ZGF0ZWQ=');

    await regeneratePass();

    expect(services.secureStorage.items.has(storageKey)).toBe(false);
  });

  it('shows a failure inside the sheet', async () => {
    const { api } = await renderApp({ url: WALLET_URL });
    api.failOperation(REGENERATE_OPERATION, {
      status: 500,
      errorCode: 'internal_error',
    });

    await regeneratePass();

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  });
});
