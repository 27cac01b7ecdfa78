import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { formatAxisTick, listAxisTicks } from '@/domain/bookkeeping/chartScale';
import { INCOME_FIGURES } from '@/domain/bookkeeping/figures';
import { sumBy } from '@/domain/money/pence';
import { useLayout } from '@/hooks/useLayout';
import { colors, radii, spacing } from '@/styles/tokens';
import { typography } from '@/styles/typography';
import type { Pence } from '@/types/api';
import { SERIES_COLORS, type Series } from './figureStyles';

const PLOT_HEIGHT = 168;
const AXIS_WIDTH = 42;
const TICK_HEIGHT = typography.caption.lineHeight;
/** Each list is one bar, stacked from the baseline up. */
const BARS: (readonly Series[])[] = [INCOME_FIGURES, ['expenses']];

export interface MonthColumn {
  label: string;
  getPence: (series: Series) => Pence;
}

interface MonthColumnsProps {
  columns: MonthColumn[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A month in which refunds exceed payments has no segment. */
function getPlottedPence(column: MonthColumn, series: Series): Pence {
  return Math.max(0, column.getPence(series));
}

/** Hidden from screen readers: the parent offers the same selection and amounts in full-size controls. */
export function MonthColumns({ columns, selectedIndex, onSelect }: MonthColumnsProps) {
  const { isPhone } = useLayout();
  const barTotals = columns.flatMap((column) =>
    BARS.map((bar) => sumBy(bar, (series) => getPlottedPence(column, series))),
  );
  const ticks = listAxisTicks(Math.max(...barTotals));
  const pointsPerPenny = PLOT_HEIGHT / Math.max(...ticks);

  function renderBar(column: MonthColumn, bar: readonly Series[]) {
    return (
      <View key={bar.join()} style={styles.bar}>
        {bar.map((series) => (
          <View
            key={series}
            style={{ backgroundColor: SERIES_COLORS[series], height: getPlottedPence(column, series) * pointsPerPenny }}
          />
        ))}
      </View>
    );
  }

  return (
    <View aria-hidden>
      <View style={styles.grid}>
        {ticks.map((tick) => (
          <View key={tick} style={styles.tick}>
            <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1} style={styles.tickLabel}>
              {formatAxisTick(tick)}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
      </View>
      <View style={styles.columns}>
        {columns.map((column, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Pressable
              key={index}
              tabIndex={-1}
              onPress={() => onSelect(index)}
              style={[styles.column, isSelected && styles.selected]}
            >
              <View style={[styles.bars, !isPhone && styles.wideBars]}>
                {BARS.map((bar) => renderBar(column, bar))}
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? colors.primary : colors.textMuted}
                align="center"
                maxFontSizeMultiplier={1.2}
                style={styles.monthLabel}
              >
                {isPhone ? column.label.charAt(0) : column.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { height: PLOT_HEIGHT + TICK_HEIGHT, justifyContent: 'space-between', position: 'absolute', width: '100%' },
  tick: { alignItems: 'center', flexDirection: 'row', height: TICK_HEIGHT },
  tickLabel: { width: AXIS_WIDTH },
  gridLine: { backgroundColor: colors.border, flex: 1, height: 1 },
  columns: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  column: { borderRadius: radii.field, flex: 1, paddingTop: TICK_HEIGHT / 2 },
  selected: { backgroundColor: colors.primarySoft },
  bars: { alignItems: 'flex-end', flexDirection: 'row', gap: 1, height: PLOT_HEIGHT, paddingHorizontal: 3 },
  wideBars: { gap: 2, paddingHorizontal: 7 },
  bar: {
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    flex: 1,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
  },
  monthLabel: { lineHeight: TICK_HEIGHT, paddingVertical: spacing.xs + 2 },
});
