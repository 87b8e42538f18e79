import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { type NotificationPermission, useServices } from '../../../services';
import { useAccount } from '../../../session';

const PERMISSION_QUERY_KEY = ['notifications', 'permission'];

/** `not_configured` means that the server has no keys for this phone's platform. */
export type PushAvailability = NotificationPermission | 'not_configured';

/** Undefined until the permission is read. It is read again on each return to the foreground. */
export function usePushAvailability(): PushAvailability | undefined {
  const { notifications } = useServices();
  const { pushPlatforms } = useAccount();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    meta: { isPersisted: false },
  });

  return pushPlatforms.includes(notifications.platform)
    ? permission
    : 'not_configured';
}

export function useRequestPermission(): {
  requestPermission: () => void;
  isRequesting: boolean;
} {
  const { notifications, reportError } = useServices();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) =>
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
    onError: (error) => reportError(error),
  });

  return { requestPermission: mutate, isRequesting: isPending };
}
