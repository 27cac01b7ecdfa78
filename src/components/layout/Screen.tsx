import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, spacing } from '@/styles/tokens';

import { ScrollArea } from './ScrollArea';
import { usePane } from './SplitView';

interface ScreenProps {
  children: ReactNode;
  /** A ScreenHeader, or a custom header. It does not scroll. */
  header?: ReactNode;
  /** The main actions, pinned to the bottom and above the keyboard; under the side panel with two panes. */
  footer?: ReactNode;
  /** Beside the content with two panes, and after it in a scrolling variant otherwise. */
  sidePanel?: ReactNode;
  /** Starts the side panel beside the header instead of under it. */
  isSidePanelFullHeight?: boolean;
  /**
   * `scroll` and `form` scroll. `fixed` and `narrowFixed` suit a PagedList, and `bare` also has no padding. `form` and
   * `narrowFixed` limit the width.
   */
  variant?: 'scroll' | 'form' | 'fixed' | 'narrowFixed' | 'bare';
}

/** The content, the side panel and the footer keep their position in the tree at every width, and so their state. */
export function Screen(props: ScreenProps) {
  const { children, header, footer, sidePanel, isSidePanelFullHeight, variant = 'scroll' } = props;
  const { isPhone, hasTwoPanes } = useLayout();
  const { backgroundColor, gutter } = usePane();
  const insets = useSafeAreaInsets();
  const scrollOffsetRef = useRef(0);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const measureFooter = (event: LayoutChangeEvent) => setMeasuredFooterHeight(event.nativeEvent.layout.height);

  const isScrolling = variant === 'scroll' || variant === 'form';
  // Tests the key and not the value, so that a side panel that appears after loading does not remount the content.
  const canStack = isScrolling && 'sidePanel' in props;
  const hasSideColumn = hasTwoPanes && Boolean(sidePanel);
  const isStacked = canStack && !hasTwoPanes && Boolean(sidePanel);
  const isHeaderInMainColumn = hasSideColumn && isSidePanelFullHeight;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const sideColumnWidth = sizes.sidePanel + gutter;
  const paddingTop = isPhone || !header ? gutter : spacing.xs;
  const widthStyle = (variant === 'form' || variant === 'narrowFixed') && styles.narrow;
  const contentStyle = [styles.content, { paddingHorizontal: gutter, paddingTop }, widthStyle];
  const sideContentStyle = hasSideColumn
    ? { paddingRight: gutter, paddingTop: isHeaderInMainColumn ? gutter : paddingTop }
    : { paddingHorizontal: gutter };

  const panes = (
    <View style={!isStacked && styles.columns}>
      <View style={!isStacked && styles.fill}>
        {isHeaderInMainColumn && header}
        {isScrolling ? (
          <ScrollArea
            isEnabled={!isStacked}
            offsetRef={scrollOffsetRef}
            footerHeight={hasSideColumn ? 0 : footerHeight}
            contentStyle={[contentStyle, { paddingBottom: isStacked ? spacing.lg : gutter }]}
          >
            {children}
          </ScrollArea>
        ) : (
          <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
            <View style={[styles.fill, variant !== 'bare' && contentStyle]}>{children}</View>
          </KeyboardAvoidingView>
        )}
      </View>
      {(hasSideColumn || isStacked) && (
        <View style={hasSideColumn && { marginBottom: footerHeight, width: sideColumnWidth }}>
          <ScrollArea
            isEnabled={hasSideColumn}
            footerHeight={footerHeight}
            contentStyle={[sideContentStyle, { paddingBottom: gutter }]}
          >
            {sidePanel}
          </ScrollArea>
        </View>
      )}
    </View>
  );

  return (
    <View style={[styles.fill, { backgroundColor, paddingBottom: insets.bottom }]}>
      {!isHeaderInMainColumn && <View style={widthStyle}>{header}</View>}
      <View style={styles.fill}>
        {canStack ? (
          <ScrollArea
            isEnabled={isStacked}
            isContentBounded={!isStacked}
            offsetRef={scrollOffsetRef}
            footerHeight={footerHeight}
          >
            {panes}
          </ScrollArea>
        ) : (
          panes
        )}
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[
              { backgroundColor },
              hasSideColumn ? [styles.sideFooter, { width: sideColumnWidth }] : styles.mainFooter,
            ]}
          >
            <View
              onLayout={measureFooter}
              style={[
                styles.footer,
                { paddingBottom: isPhone ? spacing.md : spacing.xl },
                hasSideColumn ? { paddingRight: gutter } : [{ paddingHorizontal: gutter }, widthStyle],
              ]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1, gap: spacing.lg },
  narrow: { alignSelf: 'center', maxWidth: sizes.form + 2 * spacing.xl, width: '100%' },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  mainFooter: { borderTopColor: colors.border, borderTopWidth: 1 },
  sideFooter: { bottom: 0, position: 'absolute', right: 0 },
});
