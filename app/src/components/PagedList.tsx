import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/store';
import { EmptyState, type EmptyStateProps } from './Feedback';
import { List, ListSkeleton, type ListProps } from './List';
import { QueryFailure } from './QueryView';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> extends Pick<
  ListProps<Item>,
  'renderItem' | 'keyOf' | 'columns' | 'header' | 'live' | 'onScrolledAway'
> {
  query: PagedQuery<Item>;
  empty: EmptyStateProps;
}

export function PagedList<Item>({
  query,
  empty,
  header,
  ...list
}: PagedListProps<Item>): ReactElement {
  const { items, data, failure, hasMore, isFetching, loadMore } = query;
  // Remembered, because the end may be reached while a refresh is still under way.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const wantsMore = hasMore && !failure && !isFetching && endReachedAt === items.length;
  useEffect(() => {
    if (wantsMore) loadMore();
  }, [wantsMore, loadMore]);

  if (data === undefined && !failure) return <ListSkeleton />;
  return (
    <List
      {...list}
      items={items}
      source={query.url}
      onRefresh={query.refetch}
      onEndReached={() => setEndReachedAt(items.length)}
      header={
        <>
          <QueryFailure query={query} />
          {header}
          {Boolean(header ?? failure) && <View />}
        </>
      }
      footer={
        <>
          {data !== undefined && items.length === 0 && <EmptyState {...empty} />}
          {hasMore && (failure ? <QueryFailure query={query} /> : <Skeleton cards={1} />)}
        </>
      }
    />
  );
}
