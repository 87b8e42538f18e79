import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent } from '../../../../dev/fake-api/activity';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import { renderApp } from '../../../../test/render-app';

function renderEvent(fields, api = new FakeApi()) {
  const event = createEvent(fields);
  api.state.events = [event];
  return renderApp({ url: `/events/${event.id}`, api });
}

it('shows the time to the second in the community time zone', async () => {
  await renderEvent({ at: '2027-01-12T17:12:05Z' });

  expect(await screen.findByText('9:12:05 AM')).toBeVisible();
});

it('explains why a guest was declined', async () => {
  await renderEvent({
    type: 'denied_scan',
    result: 'denied',
    reason: 'exhausted',
    passId: 'pass-id',
    guestName: 'Maria Lopez',
  });

  expect(await screen.findByText(/The pass had no uses left/)).toBeVisible();
});

it("shows a controller's own failure message", async () => {
  await renderEvent({
    type: 'command_failed',
    result: 'failed',
    reason: 'relay stuck',
  });

  expect(await screen.findByText('relay stuck')).toBeVisible();
});

it("opens the guest's pass", async () => {
  const api = new FakeApi();
  const pass = addGuestPass(api.state);
  const { user, router } = await renderEvent(
    { type: 'guest_scan', passId: pass.id, guestName: pass.guestName },
    api,
  );

  await user.press(await screen.findByRole('button', { name: /View pass/ }));

  expect(router.getPathname()).toBe(`/passes/${pass.id}`);
});

it("tells a resident why another member's event has no name", async () => {
  await renderEvent({ isOwn: false, actorName: null, unit: null });

  expect(await screen.findByText(/are private/)).toBeVisible();
});

it('says that an unknown event is not available', async () => {
  await renderApp({ url: '/events/unknown-id' });

  expect(await screen.findByText("This event isn't available")).toBeVisible();
});

it('opens a listed event while offline', async () => {
  const api = new FakeApi();
  api.state.events = [createEvent()];
  const { services, user } = await renderApp({ url: '/activity', api });
  const row = await screen.findByRole('button', {
    name: /You opened the gate/,
  });
  act(() => services.network.setConnected(false));

  await user.press(row);

  expect(await screen.findByText('Open gate button')).toBeVisible();
});
