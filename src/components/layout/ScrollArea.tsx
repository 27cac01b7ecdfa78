import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, TextInput, View, type HostInstance, type StyleProp, type ViewStyle } from 'react-native';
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
  contentStyle?: StyleProp<ViewStyle>;
}

/** A vertical scroll view that keeps the focused field visible. */
export function ScrollArea({ children, footerHeight = 0, isKeyboardAware = true, contentStyle }: ScrollAreaProps) {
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

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      enabled={isKeyboardAware}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
});
