import { ignoreSignInRedirect } from './redirect-uri';

describe('ignoreSignInRedirect', () => {
  it.each([
    ['gatepost://auth/callback?code=abc', false, null],
    ['gatepost://auth/callback?code=abc', true, '/'],
    [
      'https://gate.example.org/p/TOKEN',
      false,
      'https://gate.example.org/p/TOKEN',
    ],
  ])('maps %s with initial=%s to %s', (path, initial, expectedPath) => {
    expect(ignoreSignInRedirect({ path, initial })).toBe(expectedPath);
  });
});
