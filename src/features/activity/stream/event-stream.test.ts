import { FakeApi } from '../../../../dev/fake-api';
import {
  closeEventStreams,
  createEvent,
} from '../../../../dev/fake-api/activity';
import { createApiClient } from '../../../api';
import { openEventStream } from './event-stream';

const STREAM_OPERATION = 'GET /events/stream';

async function connectStream(api = new FakeApi()) {
  const listener = {
    onReady: jest.fn(),
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
  };
  const client = createApiClient({
    apiUrl: 'https://api.gatepost.test',
    fetch: api.fetch,
  });
  const closeStream = openEventStream(client, listener);
  await jest.advanceTimersByTimeAsync(0);
  return {
    api,
    listener,
    closeStream,
    sendBytes: (bytes: Uint8Array) =>
      api.state.eventStreams.forEach((stream) => stream.enqueue(bytes)),
    getRequestCount: () => api.getRequests(STREAM_OPERATION).length,
  };
}

function createUnavailableApi() {
  const api = new FakeApi();
  api.failOperation(STREAM_OPERATION, {
    status: 503,
    errorCode: 'service_unavailable',
  });
  return api;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The jitter is at its maximum, so that each delay is the full backoff.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('decodes an event whose chunks split a multi-byte character', async () => {
  const { listener, sendBytes } = await connectStream();
  const event = createEvent({ guestName: 'José' });
  const bytes = Buffer.from(
    `event: gate_event\ndata: ${JSON.stringify(event)}\n\n`,
  );
  const splitIndex = bytes.indexOf('é') + 1;

  sendBytes(bytes.subarray(0, splitIndex));
  sendBytes(bytes.subarray(splitIndex));
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.onEvent.mock.calls).toEqual([[event]]);
});

it('reconnects within a second after the server ends the stream', async () => {
  const { api, listener } = await connectStream();

  closeEventStreams(api.state);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listener.onReady).toHaveBeenCalledTimes(2);
});

it.each([
  [999, 1],
  [1_000, 2],
  [3_000, 3],
  [7_000, 4],
  [31_000, 6],
  [61_000, 7],
])(
  'doubles the delay up to 30 s: after %d ms it has made %d requests',
  async (elapsedMs, expectedCount) => {
    const { getRequestCount } = await connectStream(createUnavailableApi());

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getRequestCount()).toBe(expectedCount);
  },
);

it('resets the delay after a successful connection', async () => {
  const { api, listener } = await connectStream(createUnavailableApi());
  await jest.advanceTimersByTimeAsync(7_000);
  api.restoreOperation(STREAM_OPERATION);
  await jest.advanceTimersByTimeAsync(8_000);

  closeEventStreams(api.state);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listener.onReady).toHaveBeenCalledTimes(2);
});

it('waits for Retry-After', async () => {
  const api = new FakeApi();
  api.failOperation(STREAM_OPERATION, {
    status: 429,
    errorCode: 'rate_limited',
    retryAfterSeconds: 15,
  });
  const { getRequestCount } = await connectStream(api);

  await jest.advanceTimersByTimeAsync(14_999);

  expect(getRequestCount()).toBe(1);
});

it('disconnects after 35 s without data', async () => {
  const { listener } = await connectStream();

  await jest.advanceTimersByTimeAsync(35_000);

  expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
});

it('stays connected while only comments arrive', async () => {
  const { listener, sendBytes } = await connectStream();
  await jest.advanceTimersByTimeAsync(30_000);

  sendBytes(Buffer.from(':\n\n'));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listener.onDisconnect).not.toHaveBeenCalled();
});

it.each([
  ['connected', () => new FakeApi()],
  ['waiting to reconnect', createUnavailableApi],
])(
  'makes no further request after it is closed while %s',
  async (_state, createApi) => {
    const { closeStream, getRequestCount } = await connectStream(createApi());

    closeStream();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getRequestCount()).toBe(1);
  },
);
