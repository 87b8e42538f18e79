import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FakeApi } from '../../../../dev/fake-api';
import {
  closeEventStreams,
  createEvent,
  publishEvent,
} from '../../../../dev/fake-api/activity';
import { advanceTime, renderApp } from '../../../../test/render-app';
import { trackRenders } from '../../../../test/render-tracker';

const url = '/activity';

function createGuestEntry(guestName: string, fields = {}) {
  return createEvent({ type: 'guest_scan', guestName, ...fields });
}

function createApi(events) {
  const api = new FakeApi();
  api.state.events = events;
  return api;
}

async function loadNextPage() {
  const [row] = await screen.findAllByText('You opened the gate');
  fireEvent(row, 'endReached');
  await advanceTime(10);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41-08:00') });
});

afterEach(() => {
  act(() => focusManager.setFocused(undefined));
});

describe('the list', () => {
  it('shows the empty state without events', async () => {
    await renderApp({ url });

    expect(await screen.findByText('No activity yet')).toBeVisible();
  });

  it('groups events by day in the community time zone', async () => {
    const api = createApi([
      createGuestEntry('Maria', { at: '2027-01-12T08:00:00Z' }),
      createGuestEntry('Luis', { at: '2027-01-12T07:59:00Z' }),
      createGuestEntry('Ana', { at: '2027-01-09T20:00:00Z' }),
    ]);

    await renderApp({ url, api });

    const texts = await screen.findAllByText(
      /^(Today|Yesterday|Sat, Jan 9|\w+ entered)$/,
    );
    expect(texts.map((text) => text.props.children)).toEqual([
      'Today',
      'Maria entered',
      'Yesterday',
      'Luis entered',
      'Sat, Jan 9',
      'Ana entered',
    ]);
  });

  it('loads the events when Retry is pressed after a failure', async () => {
    const api = createApi([createGuestEntry('Maria')]);
    api.failOperation('GET /events', {
      status: 500,
      errorCode: 'internal_error',
    });
    const { user } = await renderApp({ url, api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.restoreOperation('GET /events');

    await user.press(retryButton);

    expect(await screen.findByText('Maria entered')).toBeVisible();
  });

  it('requests the next page at the end of the list', async () => {
    const api = createApi(Array.from({ length: 51 }, () => createEvent()));
    await renderApp({ url, api });

    await loadNextPage();

    expect(api.getRequests('GET /events').at(-1).query.get('cursor')).toBe(
      '50',
    );
  });

  it('discards all pages but the first on pull to refresh', async () => {
    const api = createApi(Array.from({ length: 51 }, () => createEvent()));
    await renderApp({ url, api });
    await loadNextPage();
    api.delayOperation('GET /events', 1_000);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(10);

    expect(screen.getAllByText('You opened the gate')).toHaveLength(50);
  });

  it('keeps the later pages on pull to refresh while offline', async () => {
    const api = createApi(Array.from({ length: 51 }, () => createEvent()));
    const { services } = await renderApp({ url, api });
    await loadNextPage();
    act(() => services.network.setConnected(false));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(10);

    expect(screen.getAllByText('You opened the gate')).toHaveLength(51);
  });

  it('does not render a row again when a page is added', async () => {
    const api = createApi([
      createGuestEntry('Maria'),
      ...Array.from({ length: 49 }, () => createEvent()),
      createGuestEntry('Luis'),
    ]);
    api.delayOperation('GET /events', 1_000);
    await renderApp({ url, api });
    await advanceTime(1_100);
    const rowTitle = screen.getByText('Maria entered');
    const listRenderedElements = trackRenders();

    await loadNextPage();
    await advanceTime(1_000);

    expect(screen.getByText('Luis entered')).toBeVisible();
    expect(listRenderedElements().includes(rowTitle)).toBe(false);
  });

  it("removes a deleted account's names when the tab is focused again", async () => {
    const api = createApi([createGuestEntry('Maria')]);
    const { user } = await renderApp({ url, api });
    await screen.findByText('Maria entered');
    await user.press(screen.getByLabelText('Settings'));
    api.state.events[0].guestName = null;

    await user.press(screen.getByLabelText('Activity'));

    expect(await screen.findByText('A guest entered')).toBeVisible();
  });

  it('changes the Today heading to Yesterday at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-12T23:59:30-08:00'));
    await renderApp({ url, api: createApi([createGuestEntry('Maria')]) });
    await screen.findByText('Today');

    await advanceTime(61_000);

    expect(screen.getByText('Yesterday')).toBeVisible();
  });

  it('shows cached events with the Offline banner after a launch without a network', async () => {
    const api = createApi([createGuestEntry('Maria')]);
    const { services } = await renderApp({ url, api });
    await screen.findByText('Maria entered');
    await advanceTime(2_000);
    screen.unmount();
    services.network.setConnected(false);

    await renderApp({ url, api, services });

    expect(await screen.findByText('Maria entered')).toBeVisible();
    expect(screen.getByText(/^Offline/)).toBeVisible();
  });
});

describe('the stream', () => {
  it('adds a streamed event without a request for the list', async () => {
    const { api } = await renderApp({ url });
    await screen.findByText('Live');
    await advanceTime(10);
    const requestCount = api.getRequests('GET /events').length;

    publishEvent(api.state, createGuestEntry('Maria'));

    expect(await screen.findByText('Maria entered')).toBeVisible();
    expect(api.getRequests('GET /events')).toHaveLength(requestCount);
  });

  it('does not render the listed rows again for a streamed event', async () => {
    const api = createApi([createGuestEntry('Maria')]);
    await renderApp({ url, api });
    await screen.findByText('Live');
    await advanceTime(10);
    const rowTitle = screen.getByText('Maria entered');
    const listRenderedElements = trackRenders();

    publishEvent(api.state, createGuestEntry('Luis'));
    await screen.findByText('Luis entered');

    expect(listRenderedElements().includes(rowTitle)).toBe(false);
  });

  it('shows Reconnecting while the stream is down', async () => {
    const { api } = await renderApp({ url });
    await screen.findByText('Live');

    closeEventStreams(api.state);

    expect(await screen.findByText('Reconnecting')).toBeVisible();
  });

  it('loads an event that happened while the stream was down', async () => {
    const { api } = await renderApp({ url });
    await screen.findByText('Live');
    closeEventStreams(api.state);
    publishEvent(api.state, createGuestEntry('Maria'));

    await advanceTime(1_000);

    expect(await screen.findByText('Maria entered')).toBeVisible();
  });

  it('applies a role change after the server closes the stream', async () => {
    const { api } = await renderApp({ url });
    await screen.findByText('Live');
    api.state.membership.role = 'manager';

    closeEventStreams(api.state);
    await advanceTime(1_000);

    expect(
      await screen.findByRole('button', { name: 'Export activity' }),
    ).toBeVisible();
  });

  it('closes the stream in the background', async () => {
    const { api } = await renderApp({ url });
    await screen.findByText('Live');

    act(() => focusManager.setFocused(false));
    await advanceTime(60_000);

    expect(api.state.eventStreams.size).toBe(0);
  });

  it('opens the stream again in the foreground', async () => {
    const { api } = await renderApp({ url });
    act(() => focusManager.setFocused(false));

    act(() => focusManager.setFocused(true));
    await advanceTime(1);

    expect(api.state.eventStreams.size).toBe(1);
  });
});
