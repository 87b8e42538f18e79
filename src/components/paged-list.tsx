import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../api';
import { spacing, useTheme } from '../theme';
import { Banner } from './banner';
import { FAB_CLEARANCE } from './fab';
import { ListGroupItem } from './list-group';
import { QueryFallback, type QueryState } from './query-fallback';
import { ScreenScrollView } from './screen';
import { SectionLabel } from './section';
import { useRefreshControl } from './use-refresh-control';

/** The fields of a `useInfiniteQuery` result that the list reads. */
interface PagedQueryState extends QueryState {
  isPending: boolean;
  isLoadingError: boolean;
  isRefetchError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQueryState;
  items: readonly Item[];
  /** Returns a `ListRow`; the list draws the card around it. */
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title form one labelled card. Memoize it for a long list. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState: ReactElement;
  hasFab?: boolean;
  /** Replaces `query.refetch` for pull to refresh and its Retry. */
  onRefresh?: () => Promise<unknown>;
}

interface Row<Item> {
  item: Item;
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

function createRows<Item>(
  items: readonly Item[],
  getSectionTitle: PagedListProps<Item>['getSectionTitle'],
): Row<Item>[] {
  const rows = items.map((item) => ({
    item,
    sectionTitle: getSectionTitle?.(item) ?? '',
  }));
  return rows.map(({ item, sectionTitle }, index) => ({
    item,
    sectionTitle,
    isFirst: sectionTitle !== rows[index - 1]?.sectionTitle,
    isLast: sectionTitle !== rows[index + 1]?.sectionTitle,
  }));
}

/** A list with its skeleton, error and empty states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  getSectionTitle,
  header,
  emptyState,
  hasFab = false,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(
    () => createRows(items, getSectionTitle),
    [items, getSectionTitle],
  );

  if (items.length === 0) {
    const hasData = !query.isPending && !query.isLoadingError;
    return (
      <ScreenScrollView onRefresh={onRefresh} hasFab={hasFab}>
        {header}
        {hasData ? emptyState : <QueryFallback query={query} />}
      </ScreenScrollView>
    );
  }

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) {
      return;
    }
    // During a refetch, the first call only waits for it and loads no page.
    if (query.isFetching) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.item.id}
      getItemType={(row) => (row.isFirst ? 'sectionStart' : 'row')}
      renderItem={({ item: row }) => (
        <View style={row.isLast && styles.sectionEnd}>
          {row.isFirst && row.sectionTitle ? (
            <View style={styles.sectionLabel}>
              <SectionLabel title={row.sectionTitle} />
            </View>
          ) : null}
          <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
            {renderItem(row.item)}
          </ListGroupItem>
        </View>
      )}
      ListHeaderComponent={
        <>
          {query.isRefetchError && !isOffline && (
            <Banner
              message={t('refreshFailed')}
              action={{
                label: t('retry'),
                onPress: () => void onRefresh(),
              }}
              style={styles.sectionEnd}
            />
          )}
          {header ? <View style={styles.header}>{header}</View> : null}
        </>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              accessible
              accessibilityLabel={t('loading')}
              color={colors.textSecondary}
            />
          )}
          {query.isFetchNextPageError && !query.isFetchingNextPage && (
            <Banner
              message={t('loadMoreFailed')}
              action={{ label: t('retry'), onPress: () => void loadNextPage() }}
            />
          )}
        </>
      }
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // With the default, a row inserted at the top appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: hasFab ? FAB_CLEARANCE : insets.bottom + spacing.xl,
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.screenEdge },
  header: { gap: spacing.md, marginBottom: spacing.md },
  sectionLabel: { marginBottom: spacing.sm },
  sectionEnd: { marginBottom: spacing.lg },
});
