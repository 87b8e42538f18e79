import type { ErrorEvent, ReactNativeOptions } from '@sentry/react-native';

const SENSITIVE_PATTERNS = [
  // An email address, also percent-encoded in a URL.
  /[^\s"<>()=,;:/]+(?:@|%40)[^\s"'<>(),;:/&]+/gi,
  // A resident, guest or Wallet QR payload.
  /\b[RGW]\.[\w.-]{16,}/gi,
  // A padded base64 secret.
  /[a-z\d+/]{22,}={1,2}/gi,
  // A pass token, session token or record id.
  /[\w-]{32,}/g,
  // A sign-in code or a TOTP.
  /\b\d{6}\b/g,
];

function scrubText(text: string | undefined): string | undefined {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result?.replace(pattern, '[redacted]'),
    text,
  );
}

/** Copies only the fields known to hold no personal data, and scrubs the messages. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { contexts } = event;
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: contexts?.os,
      device: { model: contexts?.device?.model },
      react_native_context: contexts?.react_native_context,
    },
    message: scrubText(event.message),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: scrubText(exception.value),
      })),
    },
  };
}

/** Errors only. Setting any tracing, profiling or replay rate, even 0, would enable that feature. */
export function createSentryOptions(dsn: string): ReactNativeOptions {
  return {
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  };
}
