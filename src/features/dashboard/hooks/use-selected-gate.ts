import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../../api';
import { useMembership } from '../../../session';

type Gate = Schemas['Gate'];

/**
 * The gate that the user last chose, else the first. The choice is kept in the
 * persisted query cache, which is restored together with the gates before the
 * first render, so the button never names another gate at launch.
 */
export function useSelectedGate(
  gates: Gate[] | undefined,
): [gate: Gate | undefined, selectGate: (gateId: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = [useMembership().communityId, 'selectedGateId'];
  const { data: selectedGateId } = useQuery<string>({
    queryKey,
    queryFn: skipToken,
    meta: { isRequiredAtLaunch: true },
  });

  return [
    gates?.find(({ id }) => id === selectedGateId) ?? gates?.[0],
    (gateId) => queryClient.setQueryData(queryKey, gateId),
  ];
}
