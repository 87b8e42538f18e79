import { useIsFocused } from 'expo-router';

const REFETCH_INTERVAL_MS = 15_000;

/** The event stream reports scans only, so a visible screen polls for edits and revocations. */
export function useRefetchInterval(): number | false {
  return useIsFocused() && REFETCH_INTERVAL_MS;
}
