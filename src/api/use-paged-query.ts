import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

interface PagedQueryOptions<Item> extends Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>,
  'queryFn' | 'select' | 'initialPageParam' | 'getNextPageParam'
> {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Page<Item>>;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Loads a cursor-paged list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
