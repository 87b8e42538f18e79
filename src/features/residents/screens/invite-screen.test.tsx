import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { renderApp } from '../../../../test/render-app';

async function renderInviteForm({
  email = 'lee@example.org',
  unit = '7',
} = {}) {
  const app = await renderApp({
    url: '/residents/invite',
    api: new FakeApi({ role: 'manager' }),
  });
  await app.user.paste(screen.getByLabelText('Email'), email);
  await app.user.paste(screen.getByLabelText('Unit'), unit);
  const submitForm = () =>
    app.user.press(screen.getByRole('button', { name: 'Send invite' }));
  return { ...app, submitForm };
}

describe('InviteScreen', () => {
  it('sends the trimmed, lower-case address', async () => {
    const { api, submitForm } = await renderInviteForm({
      email: ' Lee@Example.org ',
    });

    await submitForm();

    expect(api.getRequests('POST /invites')).toMatchObject([
      {
        body: {
          email: 'lee@example.org',
          name: null,
          unit: '7',
          role: 'resident',
        },
      },
    ]);
  });

  it('shows the new invite in the Invited tab', async () => {
    const { submitForm } = await renderInviteForm();

    await submitForm();

    expect(
      await screen.findByRole('tab', { name: 'Invited 1', selected: true }),
    ).toBeOnTheScreen();
  });

  it('invites a manager without a unit', async () => {
    const { api, user, submitForm } = await renderInviteForm({ unit: '' });
    await user.press(screen.getByRole('radio', { name: /^Manager/ }));

    await submitForm();

    expect(api.state.residents).toMatchObject([{ role: 'manager', unit: '' }]);
  });

  it.each([
    [{ email: '' }, 'Enter their email address.'],
    [
      { email: 'lee at example.org' },
      "That doesn't look like an email address.",
    ],
    [{ unit: ' ' }, 'Enter their unit or street address.'],
  ])('rejects %j with an inline error', async (fields, expectedMessage) => {
    const { api, submitForm } = await renderInviteForm(fields);

    await submitForm();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests('POST /invites')).toEqual([]);
  });

  it('shows a duplicate as an error of the email field', async () => {
    const { api, submitForm } = await renderInviteForm();
    api.failOperation('POST /invites', {
      status: 409,
      errorCode: 'duplicate_membership',
    });

    await submitForm();

    expect(await screen.findByHintText(/already a member/)).toHaveDisplayValue(
      'lee@example.org',
    );
  });

  it('keeps the input when the request fails', async () => {
    const { api, submitForm } = await renderInviteForm();
    api.failOperation('POST /invites', {
      status: 500,
      errorCode: 'internal_error',
    });

    await submitForm();

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'lee@example.org',
    );
  });
});
