import { ApiError } from './api-error';
import { getErrorMessage } from './error-message';

describe('getErrorMessage', () => {
  it.each([
    ['controller_offline', 503, 'Gate controller offline'],
    ['command_timed_out', 504, "Gate didn't respond"],
    ['forbidden', 403, 'Not allowed'],
    ['membership_suspended', 403, 'Not allowed'],
    ['unexpected_response', 429, 'Too many attempts. Try again in a moment.'],
    ['internal_error', 500, 'Something went wrong. Try again.'],
  ] as const)(
    'maps %s with status %i to "%s"',
    (errorCode, status, expectedMessage) => {
      expect(
        getErrorMessage(new ApiError(errorCode, 'detail', { status })),
      ).toBe(expectedMessage);
    },
  );

  it.each([
    [1, '1 second'],
    [59, '59 seconds'],
    [61, '2 minutes'],
    [7_200, '2 hours'],
  ])(
    'formats a Retry-After of %i s as %s',
    (retryAfterSeconds, expectedDelay) => {
      const error = new ApiError('rate_limited', 'detail', {
        status: 429,
        retryAfterSeconds,
      });

      expect(getErrorMessage(error)).toBe(
        `Too many attempts. Try again in ${expectedDelay}.`,
      );
    },
  );

  it('does not show the message of an unexpected error', () => {
    expect(getErrorMessage(new TypeError('pass is undefined'))).toBe(
      'Something went wrong. Try again.',
    );
  });
});
