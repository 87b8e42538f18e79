import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createId } from '../../../../dev/fake-api/records';
import {
  createInvite,
  createResident,
} from '../../../../dev/fake-api/residents';
import { renderApp } from '../../../../test/render-app';

async function renderDetail(
  resident = createResident(),
  api = new FakeApi({ role: 'manager' }),
) {
  api.state.residents = [resident];
  const app = await renderApp({ url: `/residents/${resident.id}`, api });
  /** Presses the last button named `name`, which is the one in an open sheet. */
  const pressButton = async (name: string) => {
    const [button] = (await screen.findAllByRole('button', { name })).reverse();
    await app.user.press(button);
  };
  return { ...app, pressButton };
}

describe('ResidentDetailScreen of a member', () => {
  it('sends no suspension before the confirmation', async () => {
    const { api, pressButton } = await renderDetail();

    await pressButton('Suspend');

    expect(screen.getByText('Their QR code and Wallet pass')).toBeOnTheScreen();
    expect(api.getRequests('POST /residents/{membershipId}/suspend')).toEqual(
      [],
    );
  });

  it.each([
    ['active', 'Suspend', 'Suspended'],
    ['suspended', 'Reactivate', 'Active'],
  ] as const)(
    'changes status %s with %s to %s',
    async (status, action, expectedStatus) => {
      const { pressButton } = await renderDetail(createResident({ status }));
      await pressButton(action);

      await pressButton(action);

      expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
    },
  );

  it.each([
    '2 active guest passes will be revoked',
    'Still listed at Unit 22: Riya Patel',
  ])('shows "%s" in the Remove sheet', async (expectedText) => {
    const otherUnitResidents = [createResident({ name: 'Riya Patel' })];
    const { pressButton } = await renderDetail(
      createResident({ activePassCount: 2, otherUnitResidents }),
    );

    await pressButton('Remove');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('returns to a list without the member after a removal', async () => {
    const { pressButton } = await renderDetail();
    await pressButton('Remove');

    await pressButton('Remove');

    expect(
      await screen.findByRole('tab', { name: 'Active 0' }),
    ).toBeOnTheScreen();
  });

  it('shows the edited unit', async () => {
    const { user, pressButton } = await renderDetail();
    await pressButton('Edit');
    await user.paste(screen.getByLabelText('Unit'), '23');

    await pressButton('Save');

    expect(await screen.findByText('Unit 23 · Resident')).toBeOnTheScreen();
  });

  it('discards an edit on Cancel', async () => {
    const { user, pressButton } = await renderDetail();
    await pressButton('Edit');
    await user.paste(screen.getByLabelText('Unit'), '23');

    await pressButton('Cancel');

    await pressButton('Edit');
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('22');
  });

  it('keeps an edit when the sheet is dismissed and Keep editing is pressed', async () => {
    const { user, pressButton } = await renderDetail();
    await pressButton('Edit');
    await user.paste(screen.getByLabelText('Unit'), '23');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('23');
  });

  it('discards an edit when the sheet is dismissed and Discard is pressed', async () => {
    const { user, pressButton } = await renderDetail();
    await pressButton('Edit');
    await user.paste(screen.getByLabelText('Unit'), '23');

    await pressButton('Close');
    await pressButton('Discard');

    await pressButton('Edit');
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('22');
  });

  it('keeps a concurrent role change when only the unit is edited', async () => {
    const resident = createResident({ role: 'manager' });
    const { user, pressButton } = await renderDetail(resident);
    await pressButton('Edit');
    await user.paste(screen.getByLabelText('Unit'), '23');
    resident.role = 'resident';

    await pressButton('Save');

    expect(resident).toMatchObject({ unit: '23', role: 'resident' });
  });

  it('merges a refetched change into the unedited fields of the editor', async () => {
    const resident = createResident();
    const { user, services, pressButton } = await renderDetail(resident);
    await pressButton('Edit');
    await user.paste(screen.getByLabelText('Unit'), '23');

    Object.assign(resident, { unit: '24', role: 'manager' });
    // Reconnecting refetches the member.
    act(() => services.network.setConnected(false));
    act(() => services.network.setConnected(true));

    expect(
      await screen.findByRole('radio', { name: /^Manager/, checked: true }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('23');
  });

  it.each([
    ['Passes', 'GET /passes'],
    ['Activity', 'GET /events'],
  ] as const)('filters the tab %s by membershipId', async (name, operation) => {
    const resident = createResident();
    const { api, user } = await renderDetail(resident);

    await user.press(await screen.findByRole('tab', { name }));

    expect(api.getRequests(operation).at(-1)?.query.get('membershipId')).toBe(
      resident.id,
    );
  });
});

describe("ResidentDetailScreen of the user's own membership", () => {
  async function selectOwnDemotion(api: FakeApi) {
    const ownResident = createResident({
      id: api.state.membership.id,
      role: 'manager',
    });
    const app = await renderDetail(ownResident, api);
    await app.pressButton('Edit');
    await app.user.press(screen.getByRole('radio', { name: /^Resident/ }));
    return app;
  }

  it('shows last_manager in the editor', async () => {
    const api = new FakeApi({ role: 'manager' });
    api.failOperation('PATCH /residents/{membershipId}', {
      status: 409,
      errorCode: 'last_manager',
    });
    const { pressButton } = await selectOwnDemotion(api);

    await pressButton('Save');

    expect(
      await screen.findByText(/needs at least one active manager/),
    ).toBeOnTheScreen();
  });

  it('warns before a demotion', async () => {
    await selectOwnDemotion(new FakeApi({ role: 'manager' }));

    expect(
      screen.getByText(/You'll lose access to residents/),
    ).toBeOnTheScreen();
  });
});

describe('ResidentDetailScreen of an invite', () => {
  it('changes from Expired to Invited after Resend', async () => {
    const { pressButton } = await renderDetail(
      createInvite({ isInviteExpired: true }),
    );

    await pressButton('Resend invite');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
  });

  it('returns to a list without the invite after a cancellation', async () => {
    const { pressButton } = await renderDetail(createInvite());
    await pressButton('Cancel invite');

    await pressButton('Cancel invite');

    expect(await screen.findByText('No pending invites')).toBeOnTheScreen();
  });

  it('reloads when Resend fails because the invite was accepted', async () => {
    const invite = createInvite();
    const { api, pressButton } = await renderDetail(invite);
    invite.status = 'active';
    api.failOperation('POST /invites/{membershipId}/resend', {
      status: 409,
      errorCode: 'invalid_membership_status',
    });

    await pressButton('Resend invite');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('shows the not-found state for a deleted invite', async () => {
    await renderApp({
      url: `/residents/${createId()}`,
      api: new FakeApi({ role: 'manager' }),
    });

    expect(
      await screen.findByText("This person isn't listed anymore"),
    ).toBeOnTheScreen();
  });
});
