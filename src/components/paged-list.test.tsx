import { FlashList } from '@shopify/flash-list';
import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/render-component';
import { PagedList } from './paged-list';
import { Text } from './text';

const LATENCY_MS = 100;

/** Renders a list of one item a page, whose id is the server's version and the page index. */
async function renderList() {
  const server = { version: 'old' };
  const queryClient = new QueryClient();

  async function fetchPage({ pageParam: pageIndex }: { pageParam: number }) {
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    return { id: `${server.version} ${pageIndex}` };
  }

  function List() {
    const query = useInfiniteQuery(
      {
        queryKey: ['items'],
        queryFn: fetchPage,
        initialPageParam: 0,
        getNextPageParam: (_page, pages) => (pages.length < 2 ? 1 : null),
      },
      queryClient,
    );
    return (
      <PagedList
        query={query}
        items={query.data?.pages ?? []}
        renderItem={(item) => <Text>{item.id}</Text>}
        emptyState={<Text>No items</Text>}
      />
    );
  }

  await renderComponent(<List />);
  await advanceTime(LATENCY_MS + 1);
  return { server, queryClient };
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await advanceTime(3 * LATENCY_MS);
}

function getItemIds() {
  const rows = screen.UNSAFE_getByType(FlashList).props.data;
  return rows.map((row) => row.item.id);
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('loads the next page at the end of the list', async () => {
  await renderList();

  await scrollToEnd();

  expect(getItemIds()).toEqual(['old 0', 'old 1']);
});

it('completes a running refetch before it loads the next page', async () => {
  const { server, queryClient } = await renderList();
  server.version = 'new';
  void queryClient.invalidateQueries();
  await advanceTime(1);

  await scrollToEnd();

  expect(getItemIds()).toEqual(['new 0', 'new 1']);
});
