import { openURL } from 'expo-linking';
import {
  getCustomTabsSupportingBrowsersAsync,
  openAuthSessionAsync,
  openBrowserAsync,
} from 'expo-web-browser';
import { Platform } from 'react-native';

import { browser } from './browser';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  getCustomTabsSupportingBrowsersAsync: jest.fn(),
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(),
}));

const PASS_URL = 'https://gate.example.org/p/TOKEN';
const SIGN_IN_URL = 'https://gate.example.org/auth/sign-in';
const WALLET_URL = 'https://pay.google.com/gp/v/save/JWT';
const REDIRECT_URI = 'gatepost://auth';

beforeEach(() => {
  jest.resetAllMocks();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('openUrl', () => {
  it('passes the URL to the system', async () => {
    await browser.openUrl(WALLET_URL);

    expect(openURL).toHaveBeenCalledWith(WALLET_URL);
  });

  it('rejects when no app handles the URL', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('no activity found'));

    await expect(browser.openUrl(WALLET_URL)).rejects.toThrow(
      'no activity found',
    );
  });
});

describe('openPage', () => {
  it("does not call Android's browser query on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest
      .mocked(getCustomTabsSupportingBrowsersAsync)
      .mockRejectedValue(new Error('not available on iOS'));

    await browser.openPage(PASS_URL);

    expect(openBrowserAsync).toHaveBeenCalledWith(PASS_URL, {});
  });

  it.each([
    [
      'the preferred Custom Tabs browser',
      {
        preferredBrowserPackage: 'chrome',
        browserPackages: ['edge', 'chrome'],
      },
      'chrome',
    ],
    [
      'the first browser when none is preferred',
      { preferredBrowserPackage: null, browserPackages: ['edge', 'chrome'] },
      'edge',
    ],
    ['no browser when none is listed', { browserPackages: [] }, undefined],
  ])('names %s on Android', async (_description, browsers, expectedPackage) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(getCustomTabsSupportingBrowsersAsync)
      .mockResolvedValue(browsers);

    await browser.openPage(PASS_URL);

    expect(openBrowserAsync).toHaveBeenCalledWith(PASS_URL, {
      browserPackage: expectedPackage,
    });
  });
});

describe('openAuthSession', () => {
  it.each([
    [
      { type: 'success', url: 'gatepost://auth?code=1' },
      'gatepost://auth?code=1',
    ],
    [{ type: 'cancel' }, null],
    [{ type: 'dismiss' }, null],
  ])('maps the result %j to %s', async (result, expected) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue(result);

    expect(await browser.openAuthSession(SIGN_IN_URL, REDIRECT_URI)).toBe(
      expected,
    );
  });

  it('shares no cookies with the system browser', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });

    await browser.openAuthSession(SIGN_IN_URL, REDIRECT_URI);

    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      SIGN_IN_URL,
      REDIRECT_URI,
      { preferEphemeralSession: true },
    );
  });
});
