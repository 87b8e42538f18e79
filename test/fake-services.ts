import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { Switch, View } from 'react-native';

import type {
  BrowserService,
  CodeScannerProps,
  DateTimePickerProps,
  FilePickerService,
  NotificationData,
  NotificationPermission,
  Services,
  SharingService,
} from '../src/services';
import { textScaling } from '../src/services/native/text-scaling';

export const FAKE_DEVICE_TOKEN = 'fake-device-token';
export const FAKE_IMAGE_URI = 'file:///cache/guest-pass.png';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    addListener(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.addListener(listener);
    },
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    },
  };
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      items.delete(key);
    }),
  };
}

function createFakeNotifications() {
  const taps = createEmitter<NotificationData>();
  const deviceTokens = createEmitter<string>();
  let permission: NotificationPermission = 'undetermined';
  let promptResult: NotificationPermission = 'granted';
  let launchTap: NotificationData | null = null;

  return {
    platform: 'ios' as const,
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = permission === 'undetermined' ? promptResult : permission;
      return permission;
    }),
    getDeviceToken: jest.fn(async () => FAKE_DEVICE_TOKEN),
    dismissAll: jest.fn(async () => {}),
    addDeviceTokenListener: deviceTokens.addListener,
    addTapListener(listener: (data: NotificationData) => void) {
      if (launchTap !== null) {
        listener(launchTap);
        launchTap = null;
      }
      return taps.addListener(listener);
    },
    setPermission(nextPermission: NotificationPermission) {
      permission = nextPermission;
    },
    /** Sets the user's answer to the system prompt. */
    setPromptResult(result: NotificationPermission) {
      promptResult = result;
    },
    emitDeviceToken: deviceTokens.emit,
    /** A tap emitted before any listener exists is the cold-start tap. */
    emitTap(data: NotificationData) {
      launchTap = taps.hasListeners() ? null : data;
      taps.emit(data);
    },
  };
}

function createFakeSharing() {
  const sharedFiles: { name: string; mimeType: string; text: string }[] = [];
  return {
    sharedFiles,
    deleteSharedFiles: jest.fn(),
    captureView: jest.fn<SharingService['captureView']>(
      async () => FAKE_IMAGE_URI,
    ),
    shareImageWithMessage: jest.fn<SharingService['shareImageWithMessage']>(
      async () => {},
    ),
    shareImage: jest.fn<SharingService['shareImage']>(async () => {}),
    shareFile: jest.fn<SharingService['shareFile']>(
      async ({ name, mimeType, content }) => {
        const text = await new Response(content).text();
        sharedFiles.push({ name, mimeType, text });
      },
    ),
  };
}

function createFakeDisplay() {
  const display = {
    isBrightnessMaximized: false,
    maximizeBrightness: jest.fn(() => {
      display.isBrightnessMaximized = true;
      return () => {
        display.isBrightnessMaximized = false;
      };
    }),
  };
  return display;
}

/** Drive with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement(View, { testID: 'date-time-picker', ...props });
}

/** Drive with `fireEvent(screen.getByTestId('code-scanner'), 'scan', text)`. */
function FakeCodeScanner(props: CodeScannerProps) {
  return createElement(View, { testID: 'code-scanner', ...props });
}

export function createFakeServices({ fetch }: Pick<Services, 'fetch'>) {
  return {
    apiUrl: 'https://api.gatepost.test',
    fetch,
    reportError: jest.fn(),
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    display: createFakeDisplay(),
    textScaling,
    haptics: { play: jest.fn() },
    filePicker: {
      pickFile: jest.fn<FilePickerService['pickFile']>(async () => null),
    },
    browser: {
      openUrl: jest.fn<BrowserService['openUrl']>(async () => {}),
      openPage: jest.fn<BrowserService['openPage']>(async () => {}),
      openAuthSession: jest.fn<BrowserService['openAuthSession']>(
        async () => null,
      ),
    },
    crypto: {
      createUuid: () => randomUUID(),
      createRandomBytes: (byteCount: number) =>
        new Uint8Array(randomBytes(byteCount)),
      computeSha256: async (text: string) =>
        new Uint8Array(createHash('sha256').update(text).digest()),
    },
    openSystemSettings: jest.fn(async () => {}),
    DateTimePicker: FakeDateTimePicker,
    CodeScanner: FakeCodeScanner,
    Switch,
  } satisfies Services;
}
