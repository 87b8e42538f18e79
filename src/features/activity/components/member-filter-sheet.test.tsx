import { fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import {
  createCommunity,
  createMembership,
} from '../../../../dev/fake-api/records';
import {
  createInvite,
  createResident,
} from '../../../../dev/fake-api/residents';
import { advanceTime, renderApp } from '../../../../test/render-app';

async function openMemberSheet(residents) {
  const api = new FakeApi({ role: 'manager' });
  api.state.residents = residents;
  const app = await renderApp({ url: '/activity', api });
  await app.user.press(
    await screen.findByRole('button', { name: 'Resident: Everyone' }),
  );
  await screen.findByRole('radio', { name: /Everyone/ });
  return app;
}

it('requests the events of the selected member', async () => {
  const member = createResident({ name: 'Sam Patel' });
  const { api, user } = await openMemberSheet([member]);

  await user.press(screen.getByRole('radio', { name: /Sam Patel/ }));
  await advanceTime(1);

  expect(api.getRequests('GET /events').at(-1).query.get('membershipId')).toBe(
    member.id,
  );
});

it('drops the member filter when the community changes', async () => {
  const { api, user } = await openMemberSheet([
    createResident({ name: 'Sam Patel' }),
  ]);
  api.state.memberships.push(
    createMembership({
      community: createCommunity({ name: 'Lakeview' }),
      role: 'manager',
    }),
  );
  await user.press(screen.getByRole('radio', { name: /Sam Patel/ }));

  await user.press(screen.getByLabelText('Home'));
  await user.press(screen.getByRole('button', { name: /Switch community/ }));
  await user.press(await screen.findByRole('button', { name: /^Lakeview/ }));
  await user.press(screen.getByLabelText('Activity'));

  expect(
    await screen.findByRole('button', { name: 'Resident: Everyone' }),
  ).toBeVisible();
});

it('omits invited members', async () => {
  await openMemberSheet([createInvite({ name: 'Amara Okafor' })]);

  expect(screen.queryByText('Amara Okafor')).toBeNull();
});

it('shows the no-match state when the search has no result', async () => {
  await openMemberSheet([createResident({ name: 'Sam Patel' })]);

  fireEvent.changeText(screen.getByRole('searchbox'), 'Zelda');
  await advanceTime(250);

  expect(await screen.findByText('No residents match')).toBeVisible();
});
