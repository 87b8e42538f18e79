import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { renderApp } from '../../../../test/render-app';

function renderNameScreen(invitedName: string | null) {
  const api = new FakeApi();
  api.state.user.name = null;
  api.state.membership.invitedName = invitedName;
  return renderApp({ api });
}

describe('NameScreen', () => {
  it('prefills the name from the invite', async () => {
    await renderNameScreen('Dana Kim');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Dana Kim');
  });

  it('saves the trimmed name and opens Home', async () => {
    const { api, user } = await renderNameScreen(null);

    await user.paste(screen.getByLabelText('Full name'), " Pat O'Neil ");
    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByLabelText('Home')).toBeVisible();
    expect(api.state.user.name).toBe("Pat O'Neil");
  });

  it.each([
    ['  ', 'Enter your name.'],
    ['n'.repeat(101), 'Use 100 characters or fewer.'],
  ])(
    'rejects invalid name %# without a request',
    async (name, expectedError) => {
      const { api, user } = await renderNameScreen(name);

      await user.press(screen.getByRole('button', { name: 'Continue' }));

      expect(await screen.findByText(expectedError)).toBeVisible();
      expect(api.getRequests('PATCH /me')).toHaveLength(0);
    },
  );
});
