import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import type { FilterSelection } from '../filter-selection';

/** The member filter is kept in the route's parameters, so that other screens can link to it. */
export function useFilterSelection(): [
  FilterSelection,
  (selection: FilterSelection) => void,
] {
  const router = useRouter();
  const { membershipId, memberName = '' } = useLocalSearchParams<{
    membershipId?: string;
    memberName?: string;
  }>();
  const [localSelection, setLocalSelection] = useState<FilterSelection>({});

  function setSelection({ member, ...rest }: FilterSelection): void {
    setLocalSelection(rest);
    router.setParams({ membershipId: member?.id, memberName: member?.name });
  }

  const member = membershipId
    ? { id: membershipId, name: memberName }
    : undefined;
  return [{ ...localSelection, member }, setSelection];
}
