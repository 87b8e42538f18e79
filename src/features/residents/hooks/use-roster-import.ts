import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type Schemas, useApi } from '../../../api';
import { useTrackUsage } from '../../usage/use-track-usage';
import { useInvalidateResidents } from './use-resident-mutations';

/** Below the server's limit of 500, so that the progress moves in visible steps. */
const BATCH_SIZE = 100;

export interface RosterImport {
  status: 'idle' | 'pending' | 'error' | 'success';
  error: Error | null;
  totalCount: number;
  processedCount: number;
  createdCount: number;
  /** After a failure, continues with the batch that failed. */
  sendInvites: () => void;
}

export function useRosterImport(rows: Schemas['RosterRow'][]): RosterImport {
  const api = useApi();
  const trackUsage = useTrackUsage();
  const invalidateResidents = useInvalidateResidents();
  const [progress, setProgress] = useState({
    processedCount: 0,
    createdCount: 0,
  });
  const invites = rows.flatMap(({ status, email, name, unit }) =>
    status === 'new' && email ? [{ email, name, unit }] : [],
  );

  const { status, error, mutate } = useMutation({
    mutationFn: async () => {
      let { processedCount, createdCount } = progress;
      while (processedCount < invites.length) {
        const batch = invites.slice(
          processedCount,
          processedCount + BATCH_SIZE,
        );
        const result = await api.post('/invites/batch', {
          body: { invites: batch },
        });
        processedCount += batch.length;
        createdCount += result.createdCount;
        setProgress({ processedCount, createdCount });
      }
    },
    onSuccess: () => trackUsage('roster_imported'),
    onSettled: () => void invalidateResidents(),
  });

  return {
    status,
    error,
    ...progress,
    totalCount: invites.length,
    sendInvites: () => mutate(),
  };
}
