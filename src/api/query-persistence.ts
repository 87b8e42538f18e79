import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query out of AsyncStorage, which is not encrypted. */
      isPersisted?: boolean;
      /** True exempts the query from MAX_PERSISTED_QUERY_COUNT. */
      isRequiredAtLaunch?: boolean;
    };
  }
}

export type PersistOptions = PersistQueryClientProviderProps['persistOptions'];
type DehydratedQuery = DehydratedState['queries'][number];

/** Increment this when cached data of an earlier release would break a screen. */
const CACHE_VERSION = '1';
/** Android cannot read an AsyncStorage value larger than 2 MB. */
const MAX_PERSISTED_QUERY_COUNT = 40;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first page of a list, and drops the error of a failed refresh. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? {
            pages: data.pages.slice(0, 1),
            pageParams: data.pageParams.slice(0, 1),
          }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function serializeClient(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter(
      (query, index) =>
        index < MAX_PERSISTED_QUERY_COUNT || query.meta?.isRequiredAtLaunch,
    )
    .map(compactQuery);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** While `isEnabled` returns false, an empty cache is persisted. */
export function createPersistOptions({
  isEnabled,
}: {
  isEnabled: () => boolean;
}): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'gatepost.queryCache',
      serialize: serializeClient,
    }),
    buster: CACHE_VERSION,
    // The resident's QR code must work offline however long the app was closed.
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        isEnabled() &&
        query.state.data !== undefined &&
        query.meta?.isPersisted !== false,
    },
  };
}
