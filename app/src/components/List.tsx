import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { centredColumn, sizes, space } from '@/theme';
import { GridRow, inRowsOf, useFittingColumns } from './Grid';
import { Column } from './Layout';
import { PullToRefresh } from './PullToRefresh';
import { Skeleton } from './Skeleton';

const NEAR_TOP = 80;
const DRAW_DISTANCE = 250;
/** By default rows are added in twos, each time with a layout of the whole page. */
const FIRST_BATCH = { initialDrawBatchSize: 8 };

export interface ListProps<Item> {
  items: readonly Item[];
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** By default, the item's `id`. */
  keyOf?: (item: Item) => string;
  columns?: number;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  /** When it changes, as a search does, the list returns to its top. */
  source?: string;
  /** Polls add and remove rows, so those in sight are held in place while it is scrolled down. */
  live?: boolean;
  onScrolledAway?: (isAway: boolean) => void;
}

/** The rows in sight are drawn first, and those beyond it a frame later. */
function useDrawDistance(hasRows: boolean): number {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsDrawn(hasRows)));
    return () => cancelAnimationFrame(frame);
  }, [hasRows]);
  return isDrawn ? DRAW_DISTANCE : 0;
}

/** Stands in for a list until it has data, since an empty one would measure itself for nothing. */
export function ListSkeleton(): ReactElement {
  return (
    <View style={[styles.header, styles.waiting]}>
      <Skeleton />
    </View>
  );
}

/** Any number of rows, of which only those near the screen are mounted. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { items, renderItem, keyOf, header, footer, onRefresh, onEndReached } = props;
  const [isAway, setIsAway] = useState(false);
  const noteScroll = (isNowAway: boolean): void => {
    if (!props.live || isNowAway === isAway) return;
    setIsAway(isNowAway);
    props.onScrolledAway?.(isNowAway);
  };
  const columns = useFittingColumns(props.columns ?? 1);
  // FlashList's own columns do not mirror on the web.
  const rows = useMemo(() => inRowsOf(columns, items), [columns, items]);
  const list = useRef<FlashListRef<Item[]>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.source]);
  const renderRow = useCallback(
    ({ item: row, index }: { item: Item[]; index: number }) => (
      <View testID="row" style={styles.row}>
        {columns === 1 ? (
          renderItem(row[0] as Item, index)
        ) : (
          <GridRow
            columns={columns}
            cells={row.map((item, cell) => renderItem(item, index * columns + cell))}
          />
        )}
      </View>
    ),
    [columns, renderItem],
  );
  const drawDistance = useDrawDistance(rows.length > 0);
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row, index) => {
        const first = row[0] as Item & { id?: string };
        return keyOf?.(first) ?? first.id ?? String(index);
      }}
      renderItem={renderRow}
      drawDistance={drawDistance}
      overrideProps={FIRST_BATCH}
      tabIndex={0}
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y > NEAR_TOP)}
      maintainVisibleContentPosition={{ disabled: !isAway }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const gutter = { ...centredColumn, paddingHorizontal: space.lg };

const styles = StyleSheet.create({
  row: { ...gutter, paddingBottom: space.sm },
  header: { ...gutter, paddingTop: space.md },
  waiting: { flex: 1, overflow: 'hidden' },
  footer: { ...gutter, paddingBottom: sizes.addButton + space.xxl },
});
