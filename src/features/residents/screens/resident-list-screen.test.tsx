import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import {
  createInvite,
  createResident,
} from '../../../../dev/fake-api/residents';
import { advanceTime, renderApp } from '../../../../test/render-app';

function createApi(
  residents = [
    createResident({ name: 'Sam Patel' }),
    createInvite({ name: 'Tess Wong', isInviteExpired: true }),
    createInvite({ name: 'Lee Chen' }),
  ],
) {
  const api = new FakeApi({ role: 'manager' });
  api.state.residents = residents;
  return api;
}

describe('ResidentListScreen', () => {
  it.each(['Active 1', 'Invited 2', 'Suspended 0'])(
    'shows the tab "%s"',
    async (name) => {
      await renderApp({ url: '/residents', api: createApi() });

      expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
    },
  );

  it('marks an expired invite in the Invited tab', async () => {
    const { user } = await renderApp({ url: '/residents', api: createApi() });

    await user.press(await screen.findByRole('tab', { name: 'Invited 2' }));

    expect(
      await screen.findByRole('button', { name: /Tess Wong/ }),
    ).toHaveTextContent(/Expired/);
  });

  it('removes the expiry banner after Resend all', async () => {
    const { user } = await renderApp({ url: '/residents', api: createApi() });

    await user.press(await screen.findByRole('button', { name: 'Resend all' }));

    await screen.findByText('1 invite resent');
    expect(screen.queryByText('1 invite expired')).not.toBeOnTheScreen();
  });

  it('links to the tab that has the matches of a search', async () => {
    const { user } = await renderApp({ url: '/residents', api: createApi() });
    await user.type(screen.getByRole('searchbox'), 'Lee');

    await user.press(
      await screen.findByRole('button', { name: 'Look in Invited' }),
    );

    expect(await screen.findByText('Lee Chen')).toBeOnTheScreen();
  });

  it('keeps the rows visible while a search loads', async () => {
    const api = createApi();
    const { user } = await renderApp({ url: '/residents', api });
    await screen.findByText('Sam Patel');
    api.delayOperation('GET /residents', 5_000);

    await user.type(screen.getByRole('searchbox'), 'Sam');
    await advanceTime(1_000);

    expect(screen.getByText('Sam Patel')).toBeOnTheScreen();
  });

  it('shows no rows of the previous status while another loads', async () => {
    const api = createApi();
    const { user } = await renderApp({ url: '/residents', api });
    await screen.findByText('Sam Patel');
    api.delayOperation('GET /residents', 5_000);

    await user.press(screen.getByRole('tab', { name: 'Invited 2' }));

    expect(screen.queryByText('Sam Patel')).not.toBeOnTheScreen();
  });

  it('suggests an import while the manager is the only member', async () => {
    await renderApp({
      url: '/residents',
      api: createApi([createResident({ role: 'manager' })]),
    });

    expect(
      await screen.findByText('Invite everyone at once'),
    ).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failure', async () => {
    const api = createApi();
    api.failOperation('GET /residents', {
      status: 500,
      errorCode: 'internal_error',
    });
    const { user } = await renderApp({ url: '/residents', api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.restoreOperation('GET /residents');

    await user.press(retryButton);

    expect(await screen.findByText('Sam Patel')).toBeOnTheScreen();
  });

  it.each(['Invite', 'Import', 'Resend all'])(
    'disables %s while offline',
    async (name) => {
      const { services } = await renderApp({
        url: '/residents',
        api: createApi(),
      });
      await screen.findByText('Sam Patel');

      act(() => services.network.setConnected(false));

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );
});
