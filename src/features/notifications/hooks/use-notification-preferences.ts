import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { type Schemas, useApi } from '../../../api';

export type Preferences = Schemas['NotificationPreferences'];

const PREFERENCES_QUERY_KEY = ['notifications', 'preferences'];

export function useNotificationPreferences(): UseQueryResult<Preferences> {
  const api = useApi();
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: ({ signal }) =>
      api.get('/me/notification-preferences', { signal }),
  });
}

interface PreferenceEditor {
  /** The saved preferences with the changes that are still being saved. */
  preferences: Preferences;
  changePreferences: (change: Partial<Preferences>) => void;
}

/** Shows a change at once and saves changes in order. A failed change reverts alone. */
export function usePreferenceEditor(
  savedPreferences: Preferences,
  onError: (error: unknown) => void,
): PreferenceEditor {
  const api = useApi();
  const queryClient = useQueryClient();
  // React state, since a native switch reverts unless its value changes in the same render.
  const [pendingChanges, setPendingChanges] = useState<Partial<Preferences>[]>(
    [],
  );

  const { mutate } = useMutation({
    scope: { id: 'notification-preferences' },
    mutationFn: (change: Partial<Preferences>) => {
      const currentPreferences =
        queryClient.getQueryData<Preferences>(PREFERENCES_QUERY_KEY) ??
        savedPreferences;
      return api.put('/me/notification-preferences', {
        body: { ...currentPreferences, ...change },
      });
    },
    onSuccess: async (preferences) => {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_QUERY_KEY });
      queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences);
    },
    onError,
    onSettled: () => setPendingChanges((changes) => changes.slice(1)),
  });

  return {
    preferences: pendingChanges.reduce<Preferences>(
      (preferences, change) => ({ ...preferences, ...change }),
      savedPreferences,
    ),
    changePreferences: (change) => {
      setPendingChanges((changes) => [...changes, change]);
      mutate(change);
    },
  };
}
