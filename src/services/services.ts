import type { ComponentType, RefAttributes } from 'react';
import type {
  StyleProp,
  SwitchProps,
  TextInput,
  TextInputProps,
  TextProps,
  View,
  ViewStyle,
} from 'react-native';

/** Removes a listener, or undoes the call that returned it. */
export type Cleanup = () => void;

export interface NetworkService {
  /** Calls `listener` with the current state and then after each change. */
  addListener: (listener: (isConnected: boolean) => void) => Cleanup;
}

export interface SecureStorageService {
  /** `key` must match `[\w.-]+`. Rejects when the keychain is unavailable. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** `denied` means that only the system settings can grant the permission. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The unvalidated data object of a push. */
export type NotificationData = Record<string, unknown>;

export interface NotificationService {
  platform: 'ios' | 'android';
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Resolves with the native APNs or FCM token. */
  getDeviceToken: () => Promise<string>;
  /** Reports a changed token. `listener` must not call `getDeviceToken`. */
  addDeviceTokenListener: (listener: (deviceToken: string) => void) => Cleanup;
  /** Reports each tap once, including the tap that launched the app. */
  addTapListener: (listener: (data: NotificationData) => void) => Cleanup;
  /** Removes this app's delivered notifications from the system tray. */
  dismissAll: () => Promise<void>;
}

export interface StreamedFile {
  name: string;
  mimeType: string;
  content: ReadableStream<Uint8Array>;
}

/** Each share resolves when the sheet closes, whether or not the user shared. */
export interface SharingService {
  /**
   * Resolves with the URI of a PNG. `view` must have `collapsable={false}`,
   * an opaque background and a completed layout.
   */
  captureView: (view: View) => Promise<string>;
  shareImageWithMessage: (imageUri: string, message: string) => Promise<void>;
  shareImage: (imageUri: string) => Promise<void>;
  /** Rejects without sharing when `file.content` fails before its end. */
  shareFile: (file: StreamedFile) => Promise<void>;
  /** Deletes the cache copies of shared and picked files, which outlive their sheets. */
  deleteSharedFiles: () => void;
}

export interface ClipboardService {
  copyText: (text: string) => Promise<void>;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** The IANA zone in which `value` is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface CodeScannerProps {
  style?: StyleProp<ViewStyle>;
  /** Called once for a QR code, however long it stays in view. */
  onScan: (text: string) => void;
  onPermissionDenied: () => void;
}

export interface DisplayService {
  /**
   * Sets full brightness and keeps the screen awake until the cleanup runs.
   * Both are restored while the app is not in the foreground.
   */
  maximizeBrightness: () => Cleanup;
}

/** The system's text size, and the components that scale their font with it. */
export interface TextScalingService {
  getFontScale: () => number;
  addFontScaleListener: (listener: () => void) => Cleanup;
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}

export type HapticFeedback = 'impact' | 'selection' | 'success' | 'error';

export interface HapticsService {
  play: (feedback: HapticFeedback) => void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

export interface FilePickerService {
  /** Resolves with null when the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
}

export interface BrowserService {
  /** Hands `url` to the system, which picks the browser or app that opens it. */
  openUrl: (url: string) => Promise<void>;
  /** Shows `url` in the in-app browser, even when it is a link to this app. */
  openPage: (url: string) => Promise<void>;
  /** Resolves with the callback URL, or null when the user cancels. */
  openAuthSession: (url: string, redirectUri: string) => Promise<string | null>;
}

export interface CryptoService {
  createUuid: () => string;
  createRandomBytes: (byteCount: number) => Uint8Array;
  /** Resolves with the SHA-256 digest of the UTF-8 encoding of `text`. */
  computeSha256: (text: string) => Promise<Uint8Array>;
}

/** The values that an entry point supplies to a services factory. */
export interface ServicesOptions {
  apiUrl: string;
  reportError: (error: unknown) => void;
}

/** Everything outside the JavaScript runtime that the app depends on. */
export interface Services extends ServicesOptions {
  fetch: (request: Request) => Promise<Response>;
  network: NetworkService;
  secureStorage: SecureStorageService;
  notifications: NotificationService;
  sharing: SharingService;
  clipboard: ClipboardService;
  display: DisplayService;
  textScaling: TextScalingService;
  haptics: HapticsService;
  filePicker: FilePickerService;
  browser: BrowserService;
  crypto: CryptoService;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  /** A modal picker that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A camera preview that asks for the camera permission when it mounts. */
  CodeScanner: ComponentType<CodeScannerProps>;
  /** The platform's on/off control. */
  Switch: ComponentType<SwitchProps>;
}
