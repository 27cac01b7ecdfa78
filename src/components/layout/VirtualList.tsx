import { useState, type Ref } from 'react';
import { FlatList, useWindowDimensions, type FlatListProps } from 'react-native';

/** In viewport heights. */
const SCROLLED_WINDOW_SIZE = 9;

/** The least height that the bars and headers around a list take from the window. */
const SURROUNDING_HEIGHT = 120;

interface VirtualListProps<Item> extends Omit<FlatListProps<Item>, 'initialNumToRender' | 'onScroll' | 'windowSize'> {
  /** The usual height of a row. If the rows turn out shorter, a second render fills the rest of the viewport. */
  estimatedRowHeight: number;
  ref?: Ref<FlatList<Item>>;
}

/** A FlatList that mounts one screenful of rows until it is scrolled, so that a long list opens as fast as a short one. */
export function VirtualList<Item>({ estimatedRowHeight, ...listProps }: VirtualListProps<Item>) {
  const { height } = useWindowDimensions();
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlatList
      initialNumToRender={Math.ceil((height - SURROUNDING_HEIGHT) / estimatedRowHeight)}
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
