import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../services';

interface PromptDismissal {
  /** Undefined until the stored value is read. */
  isDismissed: boolean | undefined;
  dismissPrompt: () => void;
}

/** Like the permission itself, a dismissal is stored per phone and persists after a sign-out. */
export function usePromptDismissal(
  placement: 'dashboard' | 'pass',
): PromptDismissal {
  const { reportError } = useServices();
  const queryClient = useQueryClient();
  const storageKey = `gatepost.notificationPromptDismissed.${placement}`;
  const queryKey = ['notifications', storageKey];
  const { data: isDismissed } = useQuery({
    queryKey,
    queryFn: async () => (await AsyncStorage.getItem(storageKey)) !== null,
    networkMode: 'always',
    staleTime: Infinity,
    meta: { isPersisted: false },
  });

  function dismissPrompt(): void {
    queryClient.setQueryData(queryKey, true);
    AsyncStorage.setItem(storageKey, 'true').catch(reportError);
  }

  return { isDismissed, dismissPrompt };
}
