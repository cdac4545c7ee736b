import type { Page } from '@partner/domain/contract/fields';
import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { ShowMore } from './ShowMore';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  keyOf: (item: Item) => string;
  empty: ReactElement;
  children: (item: Item) => ReactElement;
}

/** Loads the next page near the end. After a failure it waits for a tap, so that no signal causes no loop. */
export function PagedList<Item>({ query, keyOf, empty, children }: PagedListProps<Item>) {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  };
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  };
  return (
    <QueryView flush query={query} isEmpty={({ pages }) => !pages[0]?.items.length} empty={empty}>
      {({ pages }) => (
        <FlashList
          data={pages.flatMap(({ items }) => items)}
          keyExtractor={keyOf}
          renderItem={({ item }) => children(item)}
          // A new row goes on top, and must show there.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadMore}
          refreshing={refreshing}
          onRefresh={refresh}
          ListFooterComponent={<ShowMore query={query} />}
        />
      )}
    </QueryView>
  );
}
