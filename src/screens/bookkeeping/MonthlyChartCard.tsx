import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Grid } from '@/components/layout/Grid';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Books } from '@/domain/bookkeeping/books';
import { FIGURE_LABELS } from '@/domain/bookkeeping/describeFigure';
import { getFigurePence } from '@/domain/bookkeeping/figures';
import { listTaxYearMonths } from '@/domain/tax/taxYear';
import { formatDate } from '@/domain/time/formatDate';
import { isInRange } from '@/domain/time/localDate';
import { useToday } from '@/hooks/useNow';
import { colors, radii, spacing } from '@/styles/tokens';
import { CHART_SERIES, SERIES_COLORS } from './figureStyles';
import { MonthColumns, type MonthColumn } from './MonthColumns';
import { PeriodStepper } from './PeriodStepper';
import { useFigureLink } from './useFigureLink';

export function MonthlyChartCard({ books }: { books: Books }) {
  const today = useToday();
  const getLink = useFigureLink(books);
  const months = listTaxYearMonths(books.taxYear);
  const currentIndex = months.findIndex((month) => isInRange(today, month));
  const [selectedIndex, setSelectedIndex] = useState(Math.max(0, currentIndex));
  const range = months[selectedIndex];
  const monthLabel = range ? `${formatDate(range.start, 'shortMonth')} ${range.start.slice(0, 4)}` : '';
  const columns = months.map((month): MonthColumn => ({
    label: formatDate(month.start, 'shortMonth'),
    getPence: (series) => getFigurePence(books, series, { range: month }),
  }));

  return (
    <Card
      title="Month by month"
      action={
        <PeriodStepper
          periodName="month"
          label={monthLabel}
          value={selectedIndex}
          minimum={0}
          maximum={months.length - 1}
          onChange={setSelectedIndex}
        />
      }
    >
      <MonthColumns columns={columns} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <Grid gap="sm" minColumnWidth={140} maxColumnCount={CHART_SERIES.length}>
        {CHART_SERIES.map((series) => {
          const { amount, open } = getLink(series, { range });
          return (
            <Touchable
              key={series}
              aria-label={`${FIGURE_LABELS[series]} in ${monthLabel}, ${amount}`}
              onPress={open}
              style={styles.legendItem}
            >
              <Row>
                <View style={[styles.swatch, { backgroundColor: SERIES_COLORS[series] }]} />
                <Text variant="caption" color={colors.textMuted} style={styles.legendLabel}>
                  {FIGURE_LABELS[series]}
                </Text>
              </Row>
              <Text variant="bodyStrong">{amount}</Text>
            </Touchable>
          );
        })}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  legendItem: { backgroundColor: colors.background, borderRadius: radii.field, flexGrow: 1, padding: spacing.md },
  legendLabel: { flex: 1 },
  swatch: { borderRadius: radii.pill, height: 10, width: 10 },
});
