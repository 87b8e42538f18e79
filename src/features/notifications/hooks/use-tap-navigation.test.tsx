import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent } from '../../../../dev/fake-api/activity';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import {
  createCommunity,
  createId,
  createMembership,
} from '../../../../dev/fake-api/records';
import { createFakeServices } from '../../../../test/fake-services';
import { advanceTime, renderApp } from '../../../../test/render-app';
import type { Schemas } from '../../../api';
import type { NotificationData } from '../../../services';

type App = Awaited<ReturnType<typeof renderApp>>;

async function tapNotification({ services }: App, data: NotificationData) {
  act(() => services.notifications.emitTap(data));
  await advanceTime(10);
}

describe('a tap', () => {
  it("opens the host's pass", async () => {
    const app = await renderApp();
    const { id: passId } = addGuestPass(app.api.state);

    await tapNotification(app, {
      communityId: app.api.state.membership.communityId,
      eventId: createId(),
      passId,
    });

    expect(screen).toHavePathname(`/passes/${passId}`);
  });

  it('opens the event on a cold start, with Home beneath it', async () => {
    const api = new FakeApi();
    const event = createEvent();
    api.state.events.push(event);
    const services = createFakeServices({ fetch: api.fetch });
    services.notifications.emitTap({
      communityId: api.state.membership.communityId,
      eventId: event.id,
    });

    const { user } = await renderApp({ api, services });

    expect(screen).toHavePathname(`/events/${event.id}`);
    await user.press(screen.getByRole('button', { name: 'Back' }));
    expect(screen).toHavePathname('/');
  });

  it.each([
    ['a sheet', /Switch community/, 'Close'],
    ['the full-screen code', /full screen/, 'Done'],
  ])(
    'closes %s, which would cover the pass',
    async (_modal, openLabel, closeLabel) => {
      const app = await renderApp();
      await app.user.press(
        await screen.findByRole('button', { name: openLabel }),
      );
      await screen.findByRole('button', { name: closeLabel });

      await tapNotification(app, {
        communityId: app.api.state.membership.communityId,
        passId: addGuestPass(app.api.state).id,
      });

      expect(
        screen.queryByLabelText(closeLabel, { includeHiddenElements: true }),
      ).toBeNull();
    },
  );

  it('opens no second event stream from a pass link', async () => {
    const app = await renderApp();
    act(() => router.navigate('/p/OTHERTOKEN'));
    await screen.findByText('You have a guest pass');
    const { id: passId } = addGuestPass(app.api.state);

    await tapNotification(app, {
      communityId: app.api.state.membership.communityId,
      passId,
    });

    expect(screen).toHavePathname(`/passes/${passId}`);
    expect(app.api.getRequests('GET /events/stream')).toHaveLength(1);
  });

  it('adds no second screen for the pass that is already open', async () => {
    const app = await renderApp();
    const data = {
      communityId: app.api.state.membership.communityId,
      passId: addGuestPass(app.api.state).id,
    };
    await tapNotification(app, data);

    await tapNotification(app, data);
    await app.user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen).toHavePathname('/');
  });

  it('never opens a gate', async () => {
    const app = await renderApp();
    const { membership, gates } = app.api.state;

    await tapNotification(app, {
      communityId: membership.communityId,
      eventId: createId(),
      gateId: gates[0].id,
    });

    expect(app.api.getRequests('POST /gates/{gateId}/open')).toEqual([]);
  });

  it('does not navigate for a test notification', async () => {
    const app = await renderApp({ url: '/passes' });

    await tapNotification(app, { notificationId: createId() });

    expect(screen).toHavePathname('/passes');
  });
});

describe("a tap on another community's push", () => {
  async function renderWithSecondCommunity(
    fields: Partial<Schemas['OwnMembership']> = {},
    url?: string,
  ) {
    const api = new FakeApi();
    const community = createCommunity({ name: 'Lakeside' });
    const event = createEvent();
    api.state.memberships.push(createMembership({ community, ...fields }));
    api.state.events.push(event);
    const app = await renderApp({ api, url });
    return { app, data: { communityId: community.id, eventId: event.id } };
  }

  it('requests the event once, from that community', async () => {
    const { app, data } = await renderWithSecondCommunity();

    await tapNotification(app, data);

    const requests = app.api.getRequests('GET /events/{eventId}');
    expect(screen).toHavePathname(`/events/${data.eventId}`);
    expect(
      requests.map(({ headers }) => headers.get('X-Community-Id')),
    ).toEqual([data.communityId]);
  });

  it("closes the previous community's screens", async () => {
    const { app, data } = await renderWithSecondCommunity();
    await tapNotification(app, {
      communityId: app.api.state.membership.communityId,
      passId: addGuestPass(app.api.state).id,
    });

    await tapNotification(app, data);
    await app.user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen).toHavePathname('/');
  });

  it("opens the gate's screen for a manager who is a resident of the current community", async () => {
    const { app, data } = await renderWithSecondCommunity({ role: 'manager' });
    const gateId = app.api.state.gates[0].id;

    await tapNotification(app, { communityId: data.communityId, gateId });

    expect(screen).toHavePathname(`/gates/${gateId}`);
  });

  it('keeps the input of an open form on Keep editing', async () => {
    const { app, data } = await renderWithSecondCommunity({}, '/passes/new');
    await app.user.type(screen.getByLabelText('Guest name'), 'Maria');

    await tapNotification(app, data);
    await app.user.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Maria');
  });

  it('continues to the event on Discard', async () => {
    const { app, data } = await renderWithSecondCommunity({}, '/passes/new');
    await app.user.type(screen.getByLabelText('Guest name'), 'Maria');

    await tapNotification(app, data);
    await app.user.press(screen.getByRole('button', { name: 'Discard' }));
    await advanceTime(1_000);

    expect(screen).toHavePathname(`/events/${data.eventId}`);
  });

  it('switches community on a cold start', async () => {
    const { app, data } = await renderWithSecondCommunity();
    const { api, services } = app;
    app.router.unmount();
    services.notifications.emitTap(data);

    await renderApp({ api, services });

    const [request] = api.getRequests('GET /events/{eventId}');
    expect(screen).toHavePathname(`/events/${data.eventId}`);
    expect(request.headers.get('X-Community-Id')).toBe(data.communityId);
  });

  it('shows a toast and does not navigate when the membership is suspended', async () => {
    const { app, data } = await renderWithSecondCommunity({
      status: 'suspended',
    });

    await tapNotification(app, data);

    expect(
      screen.getByText('You no longer have access to that community'),
    ).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });
});
