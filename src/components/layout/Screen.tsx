import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { sizes, spacing } from '@/styles/tokens';

import { ScrollArea } from './ScrollArea';
import { usePane } from './SplitView';
import { useHeldTwoPanes } from './useHeldTwoPanes';

interface ScreenProps {
  children: ReactNode;
  /** A ScreenHeader, or a custom header. It does not scroll. */
  header?: ReactNode;
  /** The main actions, pinned to the bottom and above the keyboard; under the side panel with two panes. */
  footer?: ReactNode;
  /** Beside the content with two panes, and after it otherwise. */
  sidePanel?: ReactNode;
  /** Starts the side panel beside the header instead of under it. */
  isSidePanelFullHeight?: boolean;
  /** `scroll` and `form` scroll, and `form` limits the width. `fixed` suits a PagedList; `bare` also has no padding. */
  variant?: 'scroll' | 'form' | 'fixed' | 'bare';
}

export function Screen({
  children,
  header,
  footer,
  sidePanel,
  isSidePanelFullHeight,
  variant = 'scroll',
}: ScreenProps) {
  const { isPhone, hasTwoPanes } = useLayout();
  const { backgroundColor, gutter } = usePane();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const measureFooter = (event: LayoutChangeEvent) => setFooterHeight(event.nativeEvent.layout.height);

  const hasSideColumn = useHeldTwoPanes() && Boolean(sidePanel);
  const isHeaderInMainColumn = hasSideColumn && isSidePanelFullHeight;
  const hasMainFooter = Boolean(footer) && !hasSideColumn;
  const paddingTop = isPhone || !header ? gutter : spacing.xs;
  const contentStyle = [styles.content, { paddingHorizontal: gutter, paddingTop }, variant === 'form' && styles.form];
  const footerStyle = [styles.footer, { paddingBottom: isPhone ? spacing.md : spacing.xl }];

  return (
    <View style={[styles.fill, { backgroundColor, paddingBottom: insets.bottom }]}>
      {!isHeaderInMainColumn && <View style={variant === 'form' && styles.form}>{header}</View>}
      <View style={styles.columns}>
        <View style={styles.fill}>
          {isHeaderInMainColumn && header}
          {variant === 'scroll' || variant === 'form' ? (
            <ScrollArea
              footerHeight={hasMainFooter ? footerHeight : 0}
              contentStyle={[contentStyle, { paddingBottom: gutter }]}
            >
              {children}
              {!hasSideColumn && sidePanel}
            </ScrollArea>
          ) : (
            <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
              <View style={[styles.fill, variant === 'fixed' && contentStyle]}>{children}</View>
            </KeyboardAvoidingView>
          )}
          {hasMainFooter && (
            <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor }}>
              <View
                onLayout={measureFooter}
                style={[footerStyle, { paddingHorizontal: gutter }, variant === 'form' && styles.form]}
              >
                {footer}
              </View>
            </KeyboardStickyView>
          )}
        </View>
        {hasSideColumn && (
          <View style={hasTwoPanes ? { width: sizes.sidePanel + gutter } : styles.hidden}>
            <ScrollArea
              footerHeight={footer ? footerHeight : 0}
              contentStyle={{
                paddingBottom: gutter,
                paddingRight: gutter,
                paddingTop: isHeaderInMainColumn ? gutter : paddingTop,
              }}
            >
              {sidePanel}
            </ScrollArea>
            {footer ? (
              <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor }}>
                <View onLayout={measureFooter} style={[footerStyle, { paddingRight: gutter }]}>
                  {footer}
                </View>
              </KeyboardStickyView>
            ) : null}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  columns: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1, gap: spacing.lg },
  form: { alignSelf: 'center', maxWidth: sizes.form + 2 * spacing.xl, width: '100%' },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
