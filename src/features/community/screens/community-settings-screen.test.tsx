import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import {
  createCommunity,
  createMembership,
} from '../../../../dev/fake-api/records';
import { advanceTime, renderApp } from '../../../../test/render-app';

const ACCOUNT_REFETCH_INTERVAL_MS = 60_000;

type App = Awaited<ReturnType<typeof renderApp>>;

function renderSettings(api = new FakeApi({ role: 'manager' })): Promise<App> {
  return renderApp({ api, url: '/settings/community' });
}

async function pressSave({ user }: App) {
  await user.press(screen.getByRole('button', { name: 'Save changes' }));
  await advanceTime(10);
}

async function confirmDeletion({ user }: App) {
  await user.press(screen.getByText('Delete community'));
  await user.press(screen.getByLabelText('Delete community'));
  await advanceTime(10);
}

describe('CommunitySettingsScreen', () => {
  it('sends only the edited field', async () => {
    const app = await renderSettings();

    await app.user.paste(screen.getByLabelText('Community name'), 'Oak Hollow');
    await pressSave(app);

    expect(app.api.getRequests('PATCH /community')[0]?.body).toEqual({
      name: 'Oak Hollow',
    });
  });

  it("shows another manager's change when it opens", async () => {
    const api = new FakeApi({ role: 'manager' });
    const { user } = await renderApp({ api, url: '/settings' });
    api.state.membership.community.maxPassUses = 10;

    await user.press(screen.getByText('Community settings'));
    await advanceTime(10);

    expect(screen.getByLabelText('Maximum uses')).toHaveDisplayValue('10');
  });

  it("merges another manager's change into the unedited fields", async () => {
    const { api, user } = await renderSettings();
    await user.paste(screen.getByLabelText('Community name'), 'Oak Hollow');

    Object.assign(api.state.membership.community, {
      name: 'Elm Park',
      maxPassUses: 10,
    });
    await advanceTime(ACCOUNT_REFETCH_INTERVAL_MS);

    expect(screen.getByLabelText('Maximum uses')).toHaveDisplayValue('10');
    expect(screen.getByLabelText('Community name')).toHaveDisplayValue(
      'Oak Hollow',
    );
  });

  it('does not send a field that another manager changed', async () => {
    const app = await renderSettings();
    await app.user.paste(screen.getByLabelText('Community name'), 'Oak Hollow');
    app.api.state.membership.community.maxPassUses = 10;
    await advanceTime(ACCOUNT_REFETCH_INTERVAL_MS);

    await pressSave(app);

    expect(app.api.getRequests('PATCH /community')[0]?.body).toEqual({
      name: 'Oak Hollow',
    });
  });

  it("hides Save when the refetch after a save includes another manager's change", async () => {
    const app = await renderSettings();
    await app.user.paste(
      screen.getByLabelText('Community name'),
      'Oak Hollow ',
    );
    app.api.state.membership.community.maxPassUses = 10;

    await pressSave(app);

    expect(screen.getByLabelText('Maximum uses')).toHaveDisplayValue('10');
    expect(screen.queryByText('Save changes')).toBeNull();
  });

  it('hides Save once the change is saved', async () => {
    const app = await renderSettings();

    await app.user.paste(screen.getByLabelText('Community name'), 'Oak Hollow');
    await pressSave(app);

    expect(screen.getByText('Changes saved')).toBeOnTheScreen();
    expect(screen.queryByText('Save changes')).toBeNull();
  });

  it('sends an edit made during a request with the next save', async () => {
    const app = await renderSettings();
    app.api.delayOperation('PATCH /community', 2_000);
    await app.user.paste(screen.getByLabelText('Community name'), 'Oak Hollow');
    await pressSave(app);

    await app.user.paste(screen.getByLabelText('Maximum uses'), '10');
    await advanceTime(2_100);
    await pressSave(app);

    expect(app.api.getRequests('PATCH /community')[1]?.body).toEqual({
      maxPassUses: 10,
    });
  });

  it('saves a time zone found by search', async () => {
    const app = await renderSettings();

    await app.user.press(screen.getByLabelText(/^Time zone: Pacific Time/));
    await app.user.paste(screen.getByRole('searchbox'), 'ohio');
    await app.user.press(screen.getByRole('radio', { name: /Eastern Time/ }));
    await pressSave(app);

    expect(app.api.state.membership.community.timezone).toBe(
      'America/New_York',
    );
  });

  it('shows the no-match state of the time zone search', async () => {
    const { user } = await renderSettings();

    await user.press(screen.getByLabelText(/^Time zone: Pacific Time/));
    await user.paste(screen.getByRole('searchbox'), 'atlantis');

    expect(screen.getByText('No time zone found')).toBeOnTheScreen();
  });

  it('saves the default expiry in hours', async () => {
    const app = await renderSettings();

    await app.user.press(screen.getByText('Default expiry'));
    await app.user.press(screen.getByRole('radio', { name: '3 days' }));
    await pressSave(app);

    expect(app.api.state.membership.community.defaultPassHours).toBe(72);
  });

  it('saves residentsSeeAll', async () => {
    const app = await renderSettings();

    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    await advanceTime(1);
    await pressSave(app);

    expect(app.api.state.membership.community.residentsSeeAll).toBe(true);
  });

  it.each(['0', '51'])(
    'rejects maxPassUses %s without a request',
    async (text) => {
      const app = await renderSettings();

      await app.user.paste(screen.getByLabelText('Maximum uses'), text);
      await pressSave(app);

      expect(screen.getByText('Enter a number from 1 to 50.')).toBeVisible();
      expect(app.api.getRequests('PATCH /community')).toHaveLength(0);
    },
  );

  it('keeps the edit when the request fails', async () => {
    const app = await renderSettings();
    app.api.failOperation('PATCH /community', {
      status: 503,
      errorCode: 'service_unavailable',
    });

    await app.user.paste(screen.getByLabelText('Community name'), 'Oak Hollow');
    await pressSave(app);

    expect(screen.getByText(/unavailable right now/)).toBeVisible();
    expect(screen.getByDisplayValue('Oak Hollow')).toBeVisible();
  });

  it('disables Save while offline', async () => {
    const { user, services } = await renderSettings();
    await user.paste(screen.getByLabelText('Community name'), 'Oak Hollow');

    act(() => services.network.setConnected(false));

    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('requires a confirmation to leave with an unsaved edit', async () => {
    const { user } = await renderSettings();
    await user.paste(screen.getByLabelText('Community name'), 'Oak Hollow');

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows community_not_empty in the deletion sheet', async () => {
    const app = await renderSettings();
    app.api.failOperation('DELETE /community', {
      status: 409,
      errorCode: 'community_not_empty',
    });

    await confirmDeletion(app);

    expect(screen.getByText(/Remove the other members/)).toBeOnTheScreen();
  });

  it('shows the no-invite screen after the only community is deleted', async () => {
    const app = await renderSettings();

    await confirmDeletion(app);

    expect(
      await screen.findByText('Ask your manager for an invite'),
    ).toBeVisible();
  });

  it("opens Home in the user's other community after a deletion", async () => {
    const api = new FakeApi({ role: 'manager' });
    const community = createCommunity({ name: 'Oak Hollow' });
    api.state.memberships.push(createMembership({ community }));
    const app = await renderSettings(api);

    await confirmDeletion(app);

    expect(await screen.findByText('Oak Hollow · Unit 14')).toBeVisible();
  });
});
