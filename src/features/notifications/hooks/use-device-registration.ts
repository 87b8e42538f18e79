import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../../api';
import { useServices } from '../../../services';
import { usePushAvailability } from './use-push-availability';

const DEVICE_TOKEN_QUERY_KEY = ['notifications', 'device-token'];
const RETRY_COUNT = 2;

interface DeviceRegistration {
  status: 'pending' | 'registered' | 'failed';
  retryRegistration: () => void;
}

/**
 * Keeps this phone's token registered while the permission is granted. The
 * request is idempotent, so it is a query: it repeats when the app returns to
 * the foreground or the network returns.
 */
export function useDeviceRegistration(): DeviceRegistration {
  const api = useApi();
  const queryClient = useQueryClient();
  const { notifications } = useServices();
  const isGranted = usePushAvailability() === 'granted';
  const queryOptions = {
    enabled: isGranted,
    retry: RETRY_COUNT,
    meta: { isPersisted: false },
  };

  const tokenQuery = useQuery({
    ...queryOptions,
    queryKey: DEVICE_TOKEN_QUERY_KEY,
    queryFn: () => notifications.getDeviceToken(),
    // The listener below reports each later change.
    staleTime: Infinity,
  });
  useEffect(
    () =>
      notifications.addDeviceTokenListener((deviceToken) =>
        queryClient.setQueryData(DEVICE_TOKEN_QUERY_KEY, deviceToken),
      ),
    [notifications, queryClient],
  );

  const deviceToken = tokenQuery.data;
  const registrationQuery = useQuery({
    ...queryOptions,
    queryKey: ['notifications', 'registration', deviceToken],
    queryFn: deviceToken
      ? async () => {
          await api.put('/me/push-device', {
            body: { expoToken: deviceToken, platform: notifications.platform },
          });
          return true;
        }
      : skipToken,
  });

  const currentQuery = deviceToken ? registrationQuery : tokenQuery;
  const unregisteredStatus = currentQuery.isError ? 'failed' : 'pending';
  return {
    status: registrationQuery.data ? 'registered' : unregisteredStatus,
    retryRegistration: () => void currentQuery.refetch(),
  };
}
