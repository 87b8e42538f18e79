import { i18n } from '../i18n';
import { ApiError, type ErrorCode } from './api-error';

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  403: 'forbidden',
  429: 'rate_limited',
};

function formatRateLimitMessage(retryAfterSeconds: number): string {
  if (retryAfterSeconds < 60) {
    return i18n.t('errors:retryAfter.seconds', { count: retryAfterSeconds });
  }
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 60
    ? i18n.t('errors:retryAfter.minutes', { count: minuteCount })
    : i18n.t('errors:retryAfter.hours', { count: Math.ceil(minuteCount / 60) });
}

/** The text that tells the user why a request failed. */
export function getErrorMessage(error: unknown): string {
  const messageByErrorCode: Partial<Record<ErrorCode, string>> = i18n.t(
    'errors:byErrorCode',
    { returnObjects: true },
  );
  if (!(error instanceof ApiError)) {
    return i18n.t('errors:unknown');
  }
  if (error.status === 429 && error.retryAfterSeconds) {
    return formatRateLimitMessage(error.retryAfterSeconds);
  }
  const errorCode = ERROR_CODE_BY_STATUS[error.status ?? 0] ?? error.errorCode;
  return messageByErrorCode[errorCode] ?? i18n.t('errors:unknown');
}
