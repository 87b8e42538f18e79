import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../../dev/fake-api';
import { createEvent, publishEvent } from '../../../../dev/fake-api/activity';
import { pressButton } from '../../../../test/press-button';
import { advanceTime, renderApp } from '../../../../test/render-app';

describe('greeting', () => {
  it.each([
    ['2027-03-01T19:59:00Z', 'Good morning, Dana'],
    ['2027-03-01T20:01:00Z', 'Good afternoon, Dana'],
    ['2027-03-02T01:01:00Z', 'Good evening, Dana'],
    ['2027-03-02T09:00:00Z', 'Good evening, Dana'],
  ])('at %s in Los Angeles is %j', async (serverTime, expectedText) => {
    const api = new FakeApi();
    api.state.clockOffsetMs = Date.parse(serverTime) - Date.now();

    await renderApp({ api });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Recent activity', () => {
  it('shows the newest 5 events', async () => {
    const api = new FakeApi();
    api.state.events = [7, 6, 5, 4, 3, 2, 1].map((gateNumber) =>
      createEvent({ gateName: `Gate ${gateNumber}` }),
    );

    await renderApp({ api });

    expect(screen.getAllByText(/· Gate \d/)).toHaveLength(5);
    expect(screen.getByText(/· Gate 7/)).toBeOnTheScreen();
  });

  it('replaces the empty state with a streamed event', async () => {
    const { api } = await renderApp();
    await advanceTime(100);
    expect(screen.getByText('No activity yet')).toBeOnTheScreen();

    publishEvent(api.state, createEvent());
    await advanceTime(1_000);

    expect(screen.getByText('You opened the gate')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const api = new FakeApi();
    api.failOperation('GET /events', {
      status: 500,
      errorCode: 'internal_error',
    });
    await renderApp({ api });
    await advanceTime(100);
    api.restoreOperation('GET /events');

    await pressButton('Retry');

    expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  });

  it('opens the Activity tab on See all', async () => {
    const { router } = await renderApp();

    await pressButton('See all');

    expect(router.getPathname()).toBe('/activity');
  });
});

describe('card boundaries', () => {
  it('reports a card that throws and keeps Open gate usable', async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const api = new FakeApi();
    api.state.residentSecret = 'not base64!';

    const { services } = await renderApp({ api });
    consoleError.mockRestore();

    expect(screen.getByText("This part couldn't be shown.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Open gate/ })).toBeEnabled();
    expect(services.reportError).toHaveBeenCalledTimes(1);
  });
});
