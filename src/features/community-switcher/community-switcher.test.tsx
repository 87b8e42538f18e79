import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api';
import {
  createCommunity,
  createMembership,
} from '../../../dev/fake-api/records';
import { advanceTime, renderApp } from '../../../test/render-app';
import type { Membership } from '../../session';

/** Opens the sheet for a member of Cedar Ridge who also has a membership in Lakeview. */
async function openSwitcher(overrides: Partial<Membership> = {}) {
  const api = new FakeApi();
  const lakeview = createMembership({
    community: createCommunity({ name: 'Lakeview' }),
    unit: '3',
    ...overrides,
  });
  api.state.memberships.push(lakeview);
  const app = await renderApp({ api });
  await app.user.press(
    screen.getByRole('button', { name: /Switch community/ }),
  );
  return { ...app, lakeview };
}

describe('CommunitySwitcher', () => {
  it("sends the selected community's id with later requests", async () => {
    const { api, user, lakeview } = await openSwitcher();

    await user.press(screen.getByRole('button', { name: /^Lakeview/ }));
    await advanceTime(100);

    expect(
      api.getRequests('GET /gates').at(-1)?.headers.get('X-Community-Id'),
    ).toBe(lakeview.communityId);
  });

  it("shows none of the previous community's data while the next one loads", async () => {
    const { api, user } = await openSwitcher();
    api.delayOperation('GET /gates', 5_000);

    await user.press(screen.getByRole('button', { name: /^Lakeview/ }));

    expect(screen.getByText('Lakeview · Unit 3')).toBeVisible();
    expect(screen.queryAllByText(/Main gate/)).toHaveLength(0);
  });

  it('keeps the selection after a relaunch', async () => {
    const { api, services, router, user } = await openSwitcher();
    await user.press(screen.getByRole('button', { name: /^Lakeview/ }));
    router.unmount();

    await renderApp({ api, services });

    expect(screen.getByText('Lakeview · Unit 3')).toBeVisible();
  });

  it('identifies the current community to a screen reader', async () => {
    await openSwitcher();

    expect(
      screen.getByRole('button', { name: /current community/ }),
    ).toHaveTextContent(/Cedar Ridge/);
  });

  it('marks a suspended membership', async () => {
    await openSwitcher({ status: 'suspended' });

    expect(screen.getByRole('button', { name: /^Lakeview/ })).toHaveTextContent(
      /Access suspended/,
    );
  });

  it('counts pending invites in its label', async () => {
    await openSwitcher({ status: 'invited' });

    expect(screen.getByText('1 invite')).toBeOnTheScreen();
  });

  it('switches to the community of an accepted invite', async () => {
    const { user } = await openSwitcher({ status: 'invited' });

    await user.press(
      screen.getByRole('button', { name: 'Accept the invite to Lakeview' }),
    );

    expect(await screen.findByText('Lakeview · Unit 3')).toBeVisible();
  });

  it('removes a declined invite', async () => {
    const { user } = await openSwitcher({ status: 'invited' });

    await user.press(
      screen.getByRole('button', { name: 'Decline the invite to Lakeview' }),
    );
    await advanceTime(100);

    expect(screen.queryByText('Lakeview')).toBeNull();
  });

  it('shows an invite_expired error on the invite', async () => {
    const { api, user } = await openSwitcher({ status: 'invited' });
    api.failOperation('POST /invites/{membershipId}/accept', {
      status: 409,
      errorCode: 'invite_expired',
    });

    await user.press(
      screen.getByRole('button', { name: 'Accept the invite to Lakeview' }),
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /This invite has expired/,
    );
  });

  it('removes an invite that the manager cancelled before Accept', async () => {
    const { api, user } = await openSwitcher({ status: 'invited' });
    api.state.memberships = [api.state.membership];

    await user.press(
      screen.getByRole('button', { name: 'Accept the invite to Lakeview' }),
    );
    await advanceTime(100);

    expect(screen.queryByText('Lakeview')).toBeNull();
  });

  it('offers no Accept for an expired invite', async () => {
    await openSwitcher({ status: 'invited', isInviteExpired: true });

    expect(screen.getByText(/This invite has expired/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Accept/ })).toBeNull();
  });
});
