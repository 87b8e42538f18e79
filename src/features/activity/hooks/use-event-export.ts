import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage, useApi } from '../../../api';
import { useServices } from '../../../services';
import { useGetServerNow, useMembership } from '../../../session';
import { useTrackUsage } from '../../usage/use-track-usage';
import { toIsoDate } from '../date-filter';
import type { EventFilters } from '../gate-event';

interface EventExport {
  isExporting: boolean;
  errorMessage?: string;
  startExport: () => void;
}

/** Downloads the CSV and opens the share sheet. Unmounting cancels the download. */
export function useEventExport(
  filters: EventFilters,
  onShared: () => void,
): EventExport {
  const { t } = useTranslation('activity');
  const api = useApi();
  const { sharing } = useServices();
  const { timezone } = useMembership().community;
  const getServerNow = useGetServerNow();
  const trackUsage = useTrackUsage();
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      abortController.current = new AbortController();
      const content = await api.get('/events/export', {
        params: { query: filters },
        parseAs: 'stream',
        signal: abortController.current.signal,
      });
      await sharing.shareFile({
        name: `gate-activity-${toIsoDate(getServerNow(), timezone)}.csv`,
        mimeType: 'text/csv',
        content,
      });
      trackUsage('activity_exported');
    },
  });

  const failureText =
    error instanceof ApiError
      ? getErrorMessage(error)
      : t('export.interrupted');
  return {
    isExporting: isPending,
    errorMessage: error ? failureText : undefined,
    startExport: () => mutate(undefined, { onSuccess: onShared }),
  };
}
