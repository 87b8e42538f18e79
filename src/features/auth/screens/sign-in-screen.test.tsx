import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render-app';

describe('SignInScreen', () => {
  it('requests a code for the trimmed, lower-cased address', async () => {
    const { api, user } = await renderApp({ isSignedIn: false });

    await user.paste(screen.getByLabelText('Email'), ' Dana@Example.org ');
    await user.press(screen.getByRole('button', { name: 'Email me a code' }));

    expect(await screen.findByText('Check your email')).toBeVisible();
    expect(api.getRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'dana@example.org' } },
    ]);
  });
});
