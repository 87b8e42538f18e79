import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import {
  createCommunity,
  createMembership,
} from '../../../../dev/fake-api/records';
import { advanceTime, renderApp } from '../../../../test/render-app';
import type { Membership } from '../../../session';

function renderWithMemberships(...memberships: Membership[]) {
  const api = new FakeApi();
  api.state.memberships = memberships;
  return renderApp({ api });
}

describe('NoAccessScreen', () => {
  it('asks an uninvited user to get an invite for the signed-in address', async () => {
    await renderWithMemberships();

    expect(screen.getByText('Ask your manager for an invite')).toBeVisible();
    expect(screen.getByText('dana@example.org')).toBeVisible();
  });

  it.each([
    [
      { status: 'suspended' },
      /for Cedar Ridge won't work until a manager reactivates you/,
    ],
    [{ status: 'removed' }, /A manager removed you from Cedar Ridge/],
    [
      { status: 'invited', isInviteExpired: true },
      /Your invite to Cedar Ridge has expired/,
    ],
  ] as const)(
    'explains the membership %j',
    async (overrides, expectedMessage) => {
      await renderWithMemberships(createMembership(overrides));

      expect(screen.getByText(expectedMessage)).toBeVisible();
    },
  );

  it('opens Home when Check again finds a membership', async () => {
    const { api, user } = await renderWithMemberships();
    api.state.memberships = [createMembership()];

    await user.press(screen.getByRole('button', { name: 'Check again' }));

    expect(await screen.findByLabelText('Home')).toBeVisible();
  });

  it('reports that Check again found no change', async () => {
    const { user } = await renderWithMemberships();

    await user.press(screen.getByRole('button', { name: 'Check again' }));

    expect(await screen.findByText('No change yet')).toBeOnTheScreen();
  });

  it('reports that Check again failed', async () => {
    const { api, user } = await renderWithMemberships();
    api.failOperation('GET /me', {
      status: 503,
      errorCode: 'service_unavailable',
    });

    await user.press(screen.getByRole('button', { name: 'Check again' }));

    expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  });

  it.each(['Check again', 'I manage a community', 'Delete account'])(
    'disables %s while offline',
    async (name) => {
      const { services } = await renderWithMemberships();

      act(() => services.network.setConnected(false));

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('opens the set-up for a user who manages a community', async () => {
    const { router, user } = await renderWithMemberships();

    await user.press(
      screen.getByRole('button', { name: 'I manage a community' }),
    );

    expect(router.getPathname()).toBe('/setup');
  });

  it('lets a removed member accept an invite to another community', async () => {
    const { user } = await renderWithMemberships(
      createMembership({ status: 'removed' }),
      createMembership({
        status: 'invited',
        community: createCommunity({ name: 'Lakeview' }),
      }),
    );

    await user.press(
      screen.getByRole('button', { name: 'Accept the invite to Lakeview' }),
    );

    expect(await screen.findByText('Lakeview · Unit 14')).toBeVisible();
  });

  it('lets a member who was just suspended switch to another community', async () => {
    const cedarRidge = createMembership();
    const { user } = await renderWithMemberships(
      cedarRidge,
      createMembership({ community: createCommunity({ name: 'Lakeview' }) }),
    );
    cedarRidge.status = 'suspended';
    await advanceTime(61_000);
    await screen.findByText('Your access is suspended');

    await user.press(screen.getByRole('button', { name: /Lakeview/ }));

    expect(await screen.findByText('Lakeview · Unit 14')).toBeVisible();
  });
});

describe('SignOutSheet', () => {
  it('does not tell a suspended member that guest passes keep working', async () => {
    const { user } = await renderWithMemberships(
      createMembership({ status: 'suspended' }),
    );

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(screen.getByText(/You can sign in again/)).toBeVisible();
    expect(screen.queryByText(/keep working/)).toBeNull();
  });
});

describe('DeleteAccountSheet', () => {
  async function deleteAccount({
    user,
  }: Awaited<ReturnType<typeof renderApp>>): Promise<void> {
    await user.press(screen.getByRole('button', { name: 'Delete account' }));
    await user.press(screen.getByRole('button', { name: 'Delete my account' }));
    await advanceTime(100);
  }

  it('deletes the account of a suspended member and signs out', async () => {
    const app = await renderWithMemberships(
      createMembership({ status: 'suspended' }),
    );

    await deleteAccount(app);

    expect(app.api.getRequests('DELETE /me')).toHaveLength(1);
    expect(app.router.getPathname()).toBe('/sign-in');
  });

  it('explains a last_manager error inside the sheet', async () => {
    const app = await renderWithMemberships();
    app.api.failOperation('DELETE /me', {
      status: 409,
      errorCode: 'last_manager',
    });

    await deleteAccount(app);

    expect(screen.getByText(/Make someone else a manager first/)).toBeVisible();
  });
});
