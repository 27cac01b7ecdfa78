import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Divider } from '../DividedList';
import { SkeletonList } from '../Skeleton';
import { VirtualList } from './VirtualList';

const LIST_ROW_HEIGHT = 61;

// A `gap` style would not do: FlatList mounts a whole batch when the viewport ends between two of its cells.
const SEPARATORS = {
  divider: Divider,
  small: () => <View style={styles.smallGap} />,
  large: () => <View style={styles.largeGap} />,
};

interface PagedListProps<Item> {
  /** Undefined while the first page loads. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Give it for rows that are taller than a ListRow. */
  estimatedRowHeight?: number;
  /** Give it if more than a ScreenHeader shares the window with the rows. */
  reservedHeight?: number;
  /** Called near the end of the list, to load the next page. */
  onEndReached?: () => void;
  header?: ReactElement;
  emptyState?: ReactElement;
  separator?: keyof typeof SEPARATORS;
}

/** A virtualised list that fills its parent. A row loses its state when it scrolls far out of view. */
export function PagedList<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  separator = 'small',
  estimatedRowHeight = LIST_ROW_HEIGHT,
  reservedHeight,
  onEndReached,
}: PagedListProps<Item>) {
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items ? <View style={styles.emptyState}>{emptyState}</View> : <SkeletonList />}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      estimatedRowHeight={estimatedRowHeight}
      reservedHeight={reservedHeight}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  emptyState: { flexGrow: 1, paddingTop: spacing.xl },
  header: { paddingBottom: spacing.lg },
  smallGap: { height: spacing.xs + 2 },
  largeGap: { height: spacing.lg },
});
