import { useEffect } from 'react';

import { useDestination } from '../../../components';
import { useServices } from '../../../services';
import { getTapDestination } from '../tap-destination';

/** Opens the record of a tapped push, in that record's community. */
export function useTapNavigation(): void {
  const { notifications } = useServices();
  const { openDestination } = useDestination();

  useEffect(
    () =>
      notifications.addTapListener((data) => {
        const destination = getTapDestination(data);
        if (destination) {
          openDestination(destination);
        }
      }),
    [notifications, openDestination],
  );
}
