import { ApiError, getErrorMessage, hasErrorCode } from '../../api';
import { i18n } from '../../i18n';

export const MAX_ROSTER_BYTES = 5 * 1024 * 1024;

/** Android's file providers report a CSV file under any of the first five types. */
export const ROSTER_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'text/plain',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** True when the request failed for a reason unrelated to the file, so that a retry can succeed. */
export function isUploadError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !hasErrorCode(error, 'unreadable_roster', 'payload_too_large')
  );
}

export function getPreviewErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('residents:import.pickFailed');
  }
  const messageByReason: Record<string, string> = i18n.t(
    'residents:import.fileError',
    { returnObjects: true },
  );
  const reason =
    error.errorCode === 'payload_too_large'
      ? 'too_large'
      : error.fieldErrors[0]?.errorCode;
  return messageByReason[reason ?? ''] ?? getErrorMessage(error);
}
