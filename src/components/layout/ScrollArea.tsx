import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/styles/tokens';

/** Leaves room for the label above an input. */
const INPUT_SCROLL_MARGIN = spacing.xxl + spacing.sm;

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/**
 * Gives a field without a text input the `focus` method that react-hook-form calls on the first invalid field. It
 * scrolls the enclosing ScrollArea to the view that receives the returned ref.
 */
export function useScrollOnFocus(fieldRef: Ref<{ focus: () => void }>) {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }), [
    scrollToView,
  ]);
  return viewRef;
}

interface ScrollAreaProps {
  children: ReactNode;
  /** The height of whatever is pinned above the keyboard. */
  footerHeight?: number;
  /** False when an ancestor already shrinks to avoid the keyboard. */
  isKeyboardAware?: boolean;
  /** False when an enclosing or an enclosed ScrollArea scrolls instead. Changing it keeps `children` mounted. */
  isEnabled?: boolean;
  /** Limits the content to the height of the viewport, so that an enclosed ScrollArea can scroll. */
  isContentBounded?: boolean;
  /** Shared by ScrollAreas that are enabled in turn, so that each resumes at the offset of the previous one. */
  offsetRef?: RefObject<number>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A vertical scroll view that keeps the focused field visible. */
export function ScrollArea({
  children,
  footerHeight = 0,
  isKeyboardAware = true,
  isEnabled = true,
  isContentBounded = false,
  offsetRef,
  contentStyle,
}: ScrollAreaProps) {
  const scrollAncestorToView = useContext(ScrollToViewContext);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: HostInstance, margin: number = spacing.lg) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) => scrollRef.current?.scrollTo({ y: top - margin }));
    }
  }, []);

  // An ancestor that shrinks for the keyboard can leave the focused input below the visible part.
  useEffect(() => {
    if (isKeyboardAware) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) {
        scrollToView(input, INPUT_SCROLL_MARGIN);
      }
    });
    return () => subscription.remove();
  }, [isKeyboardAware, scrollToView]);

  // A disabled scroll view would keep its offset, which hides the top of its content.
  useEffect(() => {
    const offset = isEnabled ? offsetRef?.current : 0;
    if (offset !== undefined) {
      scrollRef.current?.scrollTo({ y: offset, animated: false });
    }
  }, [isEnabled, offsetRef]);

  function recordOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (isEnabled && offsetRef) {
      offsetRef.current = nativeEvent.contentOffset.y;
    }
  }

  const heightStyle = isContentBounded ? styles.bounded : styles.growing;

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      testID={isEnabled ? undefined : 'disabled-scroll-area'}
      scrollEnabled={isEnabled}
      onScroll={offsetRef && recordOffset}
      scrollsToTop={isEnabled}
      enabled={isEnabled && isKeyboardAware}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={heightStyle}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, heightStyle, contentStyle]}>
        <ScrollToViewContext value={isEnabled ? scrollToView : scrollAncestorToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  bounded: { flex: 1 },
  content: { gap: spacing.lg },
});
