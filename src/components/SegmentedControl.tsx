import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, radii, shadows, sizes, spacing } from '@/styles/tokens';

import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `tab` switches content and scrolls when narrow; `radio` selects a value and wraps. */
  role?: 'tab' | 'radio';
  /** Wraps radios into equal columns, instead of by the widths of their labels. */
  columnCount?: number;
}

/** Scrolls a row of tabs that overflows so that the tab at selectedIndex is in its middle. */
function useCenteredTab(selectedIndex: number) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [trackWidth, setTrackWidth] = useState(0);
  const [centersByIndex, setCentersByIndex] = useState<Record<number, number>>({});
  const scrollOffset = Math.max(0, (centersByIndex[selectedIndex] ?? 0) - trackWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return {
    scrollRef,
    measureTrack: (event: LayoutChangeEvent) => setTrackWidth(event.nativeEvent.layout.width),
    measureTab: (index: number, { nativeEvent: { layout } }: LayoutChangeEvent) =>
      setCentersByIndex((centers) => ({ ...centers, [index]: layout.x + layout.width / 2 })),
  };
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  columnCount,
}: SegmentedControlProps<Value>) {
  const { scrollRef, measureTrack, measureTab } = useCenteredTab(options.findIndex((option) => option.value === value));

  const segments = options.map((option, index) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role={role}
        aria-label={option.label}
        {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
        onPress={() => onChange(option.value)}
        onLayout={role === 'tab' ? (event) => measureTab(index, event) : undefined}
        style={[styles.target, columnCount !== undefined && { minWidth: `${Math.floor(100 / columnCount)}%` }]}
      >
        <View style={[styles.segment, isSelected && styles.selected]}>
          <Text
            variant={isSelected ? 'label' : 'labelMedium'}
            color={isSelected ? colors.primary : colors.textMuted}
            align="center"
          >
            {option.label}
          </Text>
        </View>
      </Touchable>
    );
  });

  if (role === 'radio') {
    return (
      <View role="radiogroup" aria-label={label} style={[styles.track, styles.wrapped]}>
        {segments}
      </View>
    );
  }
  return (
    <View role="tablist" aria-label={label} onLayout={measureTrack} style={styles.track}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        {segments}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.border, borderRadius: radii.button, overflow: 'hidden' },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  scrollContent: { flexGrow: 1 },
  target: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
  segment: {
    borderRadius: radii.field - 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
});
