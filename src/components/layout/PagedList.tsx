import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Divider } from '../DividedList';
import { SkeletonList } from '../Skeleton';

const SEPARATORS = {
  divider: Divider,
  small: () => <View style={styles.smallGap} />,
  large: () => <View style={styles.largeGap} />,
};

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'extraData' | 'getItemType'> {
  /** Undefined while the first page loads. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Called near the end of the list, to load the next page. */
  onEndReached?: () => void;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  separator?: keyof typeof SEPARATORS;
}

/** A virtualised list that fills its parent. Rows are recycled, so they must not hold item state. */
export function PagedList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  separator = 'small',
  ...listProps
}: PagedListProps<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={items ? <View style={styles.emptyState}>{emptyState}</View> : <SkeletonList />}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Anchoring would leave an item that is added at the top outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  emptyState: { paddingTop: spacing.xl },
  header: { paddingBottom: spacing.lg },
  smallGap: { height: spacing.xs + 2 },
  largeGap: { height: spacing.lg },
});
