import type * as Sentry from '@sentry/react-native';

import { createSentryOptions } from './sentry-options';

const PASS_TOKEN = 'K7QZ4M2XDA3B5C6E7F2G3H4J5K6L7MNP';
const options = createSentryOptions('https://key@sentry.gatepost.test/1');

function prepareEvent(fields: Partial<Sentry.ErrorEvent>) {
  return options.beforeSend?.(
    { type: undefined, ...fields },
    {},
  ) as Sentry.ErrorEvent;
}

function scrubErrorMessage(value: string): string | undefined {
  return prepareEvent({ exception: { values: [{ type: 'Error', value }] } })
    .exception?.values?.[0].value;
}

/** Runs the real SDK with a recording transport, and returns what it would send. */
async function captureEnvelope(error: Error): Promise<string> {
  // Importing the SDK starts an interval, which must be fake for Jest to exit.
  jest.useFakeTimers();
  const sentry = jest.requireActual<typeof Sentry>('@sentry/react-native');
  const send = jest.fn(async () => ({}));
  sentry.init({
    ...options,
    enableNative: false,
    // Its Promise polyfill would wait on the fake timers forever.
    patchGlobalPromise: false,
    transport: () => ({ send, flush: async () => true }),
  });
  sentry.captureException(error);
  await jest.advanceTimersByTimeAsync(10_000);
  return JSON.stringify(send.mock.calls);
}

describe('a Sentry event', () => {
  it('carries neither the email nor the pass code of a captured error', async () => {
    const envelope = await captureEnvelope(
      new Error(`sharing G.${PASS_TOKEN} with dana@example.org failed`),
    );

    expect(envelope).toContain('sharing [redacted] with [redacted] failed');
    expect(envelope).not.toMatch(new RegExp(`${PASS_TOKEN}|dana@example.org`));
  });

  it.each([
    [
      'a pass link',
      `open https://gate.test/p/${PASS_TOKEN}`,
      'open https://gate.test/p/[redacted]',
    ],
    [
      'a resident code',
      'draw R.0b9f6a52-7c1d-4e0a-9a53-2f6d1c8e4b77.482913',
      'draw [redacted]',
    ],
    ['a Wallet code', 'draw W.4M2XDA3B5C6E7F2G', 'draw [redacted]'],
    ['a sign-in code', 'code 482913 refused', 'code [redacted] refused'],
    [
      'a percent-encoded email',
      '/sign-in/code?email=dana%40example.org',
      '/sign-in/code?email=[redacted]',
    ],
    [
      'an email with an apostrophe',
      "mail pat.o'neil@example.org",
      'mail [redacted]',
    ],
    [
      'a session token',
      'Bearer q3J8_xYv-2LmN0pQrStUvWxYz1234567890abcdEFGH',
      'Bearer [redacted]',
    ],
    [
      'a TOTP secret',
      'decode gIaMkpie/KqwtrzC+M7U2uDm7PI=',
      'decode [redacted]',
    ],
  ])('redacts %s', (_kind, message, expectedMessage) => {
    expect(scrubErrorMessage(message)).toBe(expectedMessage);
  });

  it('drops the user, breadcrumbs, request, extra data and device name', () => {
    const event = prepareEvent({
      user: { email: 'dana@example.org' },
      breadcrumbs: [{ message: 'Dana signed in' }],
      request: { url: '/residents?search=dana' },
      extra: { name: 'Dana Kim' },
      contexts: { device: { name: "Dana's iPhone" } },
    });

    expect(JSON.stringify(event)).not.toMatch(/dana/i);
  });

  it('keeps the error type, an ordinary message and the stack trace', () => {
    const exception = {
      values: [
        {
          type: 'TypeError',
          value: "Cannot read property 'name' of undefined",
          stacktrace: { frames: [{ function: 'PassRow', lineno: 12 }] },
        },
      ],
    };

    expect(prepareEvent({ exception }).exception).toEqual(exception);
  });
});
