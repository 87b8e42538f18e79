import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import { pressButton } from '../../../../test/press-button';
import { renderApp } from '../../../../test/render-app';
import type { GuestPass } from '../pass-state';

async function renderEditScreen(
  overrides: Partial<GuestPass> = {},
  api = new FakeApi(),
) {
  const pass = addGuestPass(api.state, overrides);
  return renderApp({ url: `/passes/${pass.id}/edit`, api });
}

it('shows the changed pass after saving', async () => {
  const { user } = await renderEditScreen();

  fireEvent.changeText(screen.getByLabelText('Guest name'), 'Maria Reyes');
  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(await screen.findByLabelText('QR code for Maria Reyes')).toBeVisible();
});

it("keeps a use limit above the community's lowered maximum", async () => {
  const api = new FakeApi();
  api.state.membership.community.maxPassUses = 5;
  const { user } = await renderEditScreen({ maxUses: 20 }, api);

  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(api.getRequests('PATCH /passes/{passId}')[0]?.body.maxUses).toBe(20);
});

it('shows the conflict and keeps the input when a scan commits first', async () => {
  const { api, user } = await renderEditScreen();
  api.failOperation('PATCH /passes/{passId}', {
    status: 409,
    errorCode: 'pass_not_editable',
  });

  fireEvent.changeText(screen.getByLabelText('Guest name'), 'Maria Reyes');
  await user.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(await screen.findByText(/has been used or has ended/)).toBeVisible();
  expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Maria Reyes');
});

it('shows the current pass after leaving an edit that lost to a revocation', async () => {
  const api = new FakeApi();
  const pass = addGuestPass(api.state);
  await renderApp({ url: `/passes/${pass.id}`, api });
  await pressButton('Edit');
  pass.status = 'revoked';
  api.failOperation('PATCH /passes/{passId}', {
    status: 409,
    errorCode: 'pass_not_editable',
  });

  await pressButton('Save changes');
  await pressButton('Back');

  expect(await screen.findByText('This pass was revoked')).toBeVisible();
});

it('shows no form for a used pass', async () => {
  await renderEditScreen({ usedCount: 1 });

  expect(screen.getByText("This pass can't be edited")).toBeVisible();
});
