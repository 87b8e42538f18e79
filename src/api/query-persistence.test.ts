import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createQueryClient } from './query-client';
import { createPersistOptions } from './query-persistence';

async function saveAndRestore(queryClient: QueryClient): Promise<QueryClient> {
  const persistOptions = createPersistOptions({ isEnabled: () => true });
  const restoredClient = createQueryClient();
  await persistQueryClientSave({ ...persistOptions, queryClient });
  await persistQueryClientRestore({
    ...persistOptions,
    queryClient: restoredClient,
  });
  return restoredClient;
}

function insertSearchResults(
  queryClient: QueryClient,
  queryCount: number,
): void {
  for (let index = 0; index < queryCount; index += 1) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData(['search', index], []);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('the persisted query cache', () => {
  it('omits a query whose meta.isPersisted is false', async () => {
    const queryClient = createQueryClient();
    await queryClient.fetchQuery({
      queryKey: ['secret'],
      queryFn: () => 'value',
      meta: { isPersisted: false },
    });

    const restoredClient = await saveAndRestore(queryClient);

    expect(restoredClient.getQueryData(['secret'])).toBeUndefined();
  });

  it('keeps only the first page of a list', async () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(['list'], {
      pages: ['first', 'second'],
      pageParams: [null, 'cursor'],
    });

    const restoredClient = await saveAndRestore(queryClient);

    expect(restoredClient.getQueryData(['list'])).toEqual({
      pages: ['first'],
      pageParams: [null],
    });
  });

  it('keeps the 40 most recently updated queries', async () => {
    const queryClient = createQueryClient();
    insertSearchResults(queryClient, 41);

    const restoredClient = await saveAndRestore(queryClient);

    expect(restoredClient.getQueryCache().getAll()).toHaveLength(40);
    expect(restoredClient.getQueryData(['search', 0])).toBeUndefined();
  });

  it('keeps an older query whose meta.isRequiredAtLaunch is true', async () => {
    const queryClient = createQueryClient();
    await queryClient.fetchQuery({
      queryKey: ['account'],
      queryFn: () => 'value',
      meta: { isRequiredAtLaunch: true },
    });
    insertSearchResults(queryClient, 41);

    const restoredClient = await saveAndRestore(queryClient);

    expect(restoredClient.getQueryData(['account'])).toBe('value');
  });
});
