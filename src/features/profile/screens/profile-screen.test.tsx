import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { advanceTime, renderApp } from '../../../../test/render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

const url = '/settings/profile';

async function saveField({ user }: App, label: string, text: string) {
  await user.paste(screen.getByLabelText(label), text);
  await user.press(screen.getByRole('button', { name: 'Save changes' }));
  await advanceTime(10);
}

describe('ProfileScreen', () => {
  it('shows a saved name in Settings', async () => {
    const app = await renderApp({ url: '/settings' });
    await app.user.press(screen.getByText('Dana Kim'));

    await saveField(app, 'Full name', " Dana O'Neil ");
    await app.user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByText("Dana O'Neil")).toBeVisible();
  });

  it.each(['+1 (415) 555-0134', ''])('sends phone %j', async (phone) => {
    const api = new FakeApi();
    api.state.user.phone = '555-0100';
    const app = await renderApp({ api, url });

    await saveField(app, 'Phone (optional)', phone);

    expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ phone });
  });

  it.each([
    ['Full name', ' ', /Enter your name/],
    ['Phone (optional)', '555', /Enter a full phone number/],
    ['Phone (optional)', '5'.repeat(41), /Enter a full phone number/],
  ])('rejects %s %j without a request', async (label, text, expectedError) => {
    const app = await renderApp({ url });

    await saveField(app, label, text);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(app.api.getRequests('PATCH /me')).toHaveLength(0);
  });

  it('shows a name that was changed on another phone', async () => {
    const { api } = await renderApp({ url });

    api.state.user.name = 'Dana Park';
    await advanceTime(61_000);

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Dana Park');
  });

  it('shows the unit as read-only text', async () => {
    await renderApp({ url });

    expect(screen.getByText('14')).toBeVisible();
    expect(screen.queryByDisplayValue('14')).toBeNull();
  });

  it('signs out after a confirmation, also with an unsaved edit', async () => {
    const { user, router } = await renderApp({ url });
    await user.paste(screen.getByLabelText('Full name'), 'Dana Park');

    await user.press(screen.getByText('Sign out'));
    await user.press(screen.getByLabelText('Sign out'));
    await advanceTime(10);

    expect(router.getPathname()).toBe('/sign-in');
  });

  it('deletes the account after a confirmation', async () => {
    const { api, user, router } = await renderApp({ url });

    await user.press(screen.getByText('Delete account'));
    await user.press(screen.getByLabelText('Delete my account'));
    await advanceTime(10);

    expect(api.getRequests('DELETE /me')).toHaveLength(1);
    expect(router.getPathname()).toBe('/sign-in');
  });
});
