import { focusManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent } from '../../../../dev/fake-api/activity';
import { addGuestPass } from '../../../../dev/fake-api/passes';
import {
  createCommunity,
  createId,
  createMembership,
} from '../../../../dev/fake-api/records';
import {
  createFakeServices,
  FAKE_DEVICE_TOKEN,
} from '../../../../test/fake-services';
import { advanceTime, renderApp } from '../../../../test/render-app';
import { renderWithPermission } from '../../../../test/render-with-permission';
import type { NotificationData } from '../../../services';

type App = Awaited<ReturnType<typeof renderApp>>;

function listRegistrations(api: FakeApi) {
  return api.getRequests('PUT /me/push-device').map(({ body }) => body);
}

async function tapNotification({ services }: App, data: NotificationData) {
  act(() => services.notifications.emitTap(data));
  await advanceTime(10);
}

describe('registration', () => {
  it('registers the token at launch when the permission is granted', async () => {
    const { api } = await renderWithPermission('granted');

    expect(listRegistrations(api)).toEqual([
      { expoToken: FAKE_DEVICE_TOKEN, platform: 'ios' },
    ]);
  });

  it.each(['undetermined', 'denied'] as const)(
    'neither prompts nor registers when the permission is %s',
    async (permission) => {
      const { api, services } = await renderWithPermission(permission);

      expect(services.notifications.requestPermission).not.toHaveBeenCalled();
      expect(listRegistrations(api)).toEqual([]);
    },
  );

  it('does not register when the server has no keys for the platform', async () => {
    const api = new FakeApi();
    api.state.pushPlatforms = ['android'];

    await renderWithPermission('granted', { api });

    expect(listRegistrations(api)).toEqual([]);
  });

  it('registers a token that the system replaces', async () => {
    const { api, services } = await renderWithPermission('granted');

    act(() => services.notifications.emitDeviceToken('new-token'));
    await advanceTime(10);

    expect(listRegistrations(api).at(-1)?.expoToken).toBe('new-token');
  });

  it('registers on return from the system settings with the permission granted', async () => {
    const { api, services } = await renderWithPermission('denied');
    act(() => focusManager.setFocused(false));
    services.notifications.setPermission('granted');

    act(() => focusManager.setFocused(true));
    await advanceTime(10);
    await advanceTime(10);

    expect(listRegistrations(api)).toHaveLength(1);
  });

  it('repeats a registration that failed', async () => {
    const api = new FakeApi();
    api.failOperation('PUT /me/push-device', {
      status: 500,
      errorCode: 'internal_error',
    });
    await renderWithPermission('granted', { api });
    api.restoreOperation('PUT /me/push-device');

    await advanceTime(10_000);

    expect(listRegistrations(api)).toHaveLength(2);
  });
});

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

  it('stays on the screen for a test notification', async () => {
    const app = await renderApp({ url: '/passes' });

    await tapNotification(app, { notificationId: createId() });

    expect(screen).toHavePathname('/passes');
  });
});

describe("a tap on another community's push", () => {
  async function renderWithSecondCommunity(status: 'active' | 'suspended') {
    const api = new FakeApi();
    const community = createCommunity({ name: 'Lakeside' });
    const event = createEvent();
    api.state.memberships.push(createMembership({ community, status }));
    api.state.events.push(event);
    const app = await renderApp({ api });
    return { app, data: { communityId: community.id, eventId: event.id } };
  }

  it('loads the event from that community only', async () => {
    const { app, data } = await renderWithSecondCommunity('active');

    await tapNotification(app, data);

    const requests = app.api.getRequests('GET /events/{eventId}');
    expect(screen).toHavePathname(`/events/${data.eventId}`);
    expect(
      requests.map(({ headers }) => headers.get('X-Community-Id')),
    ).toEqual([data.communityId]);
  });

  it("closes the previous community's screens", async () => {
    const { app, data } = await renderWithSecondCommunity('active');
    await tapNotification(app, {
      communityId: app.api.state.membership.communityId,
      passId: addGuestPass(app.api.state).id,
    });

    await tapNotification(app, data);
    await app.user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen).toHavePathname('/');
  });

  it('explains and stays when the membership is suspended', async () => {
    const { app, data } = await renderWithSecondCommunity('suspended');

    await tapNotification(app, data);

    expect(
      screen.getByText('You no longer have access to that community'),
    ).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });
});
