import { useState, type Ref } from 'react';
import { FlatList, useWindowDimensions, type FlatListProps } from 'react-native';

/** In viewport heights. */
const SCROLLED_WINDOW_SIZE = 9;

const SCREEN_HEADER_HEIGHT = 120;

interface VirtualListProps<Item> extends Omit<FlatListProps<Item>, 'initialNumToRender' | 'onScroll' | 'windowSize'> {
  /** The usual height of a row. If the rows turn out shorter, a second render fills the rest of the viewport. */
  estimatedRowHeight: number;
  /** Roughly how much of the window's height the headers, cards and bars around the rows take. */
  reservedHeight?: number;
  ref?: Ref<FlatList<Item>>;
}

/** A FlatList that mounts one screenful of rows until it is scrolled, so that a long list opens as fast as a short one. */
export function VirtualList<Item>({
  estimatedRowHeight,
  reservedHeight = SCREEN_HEADER_HEIGHT,
  ...listProps
}: VirtualListProps<Item>) {
  const { height } = useWindowDimensions();
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlatList
      initialNumToRender={Math.max(1, Math.ceil((height - reservedHeight) / estimatedRowHeight))}
      windowSize={hasScrolled ? SCROLLED_WINDOW_SIZE : 1}
      onScroll={() => setHasScrolled(true)}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      // A keyboard can then scroll a list whose rows hold no control.
      tabIndex={0}
      {...listProps}
    />
  );
}
