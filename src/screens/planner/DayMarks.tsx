import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { PlannerPage } from '@/database/queries/planner';
import type { PlannerDay } from '@/domain/planner/plannerDay';
import { colors, radii, spacing, tileColors, tones } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

/** Marks sit in grid cells, whose width cannot follow the font scale. The cell's label has the full text. */
export const GRID_FONT_SCALE = 1.2;

export interface PlannerGridProps {
  page: PlannerPage;
  today: LocalDate;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function DayNumber({
  date,
  isToday,
  isMuted = false,
}: {
  date: LocalDate;
  isToday: boolean;
  isMuted?: boolean;
}) {
  const color = isMuted ? colors.textMuted : colors.text;
  return (
    <View style={[styles.number, isToday && styles.today]}>
      <Text
        variant={isMuted ? 'bodySmall' : 'bodyStrong'}
        color={isToday ? colors.textInverse : color}
        maxFontSizeMultiplier={GRID_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

/** Reads "4/6", or "4" without capacity. A clash turns it red and adds an icon. */
export function HeadCountMark({ day, capacity }: { day: PlannerDay; capacity?: number }) {
  const hasClash = day.clashes.length > 0;
  const { text, fill } = hasClash ? tones.red : tones.teal;
  return (
    <View style={[styles.headCount, { backgroundColor: fill }]}>
      {hasClash && <Icon name="warning" size={12} color={text} />}
      <Text variant="captionStrong" color={text} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {capacity === undefined ? day.headCount : `${day.headCount}/${capacity}`}
      </Text>
    </View>
  );
}

export function TermMark({ isTermTime }: { isTermTime: boolean }) {
  return <View style={[styles.term, isTermTime && styles.termTime]} />;
}

/** Explains the marks that days have. */
export function GridLegend({ days }: { days: readonly PlannerDay[] }) {
  const items = [
    { label: 'Most children at once', mark: <Icon name="people" size={14} color={colors.primary} /> },
    days.some(({ clashes }) => clashes.length > 0) && {
      label: 'Over a limit',
      mark: <Icon name="warning" size={14} color={colors.danger} />,
    },
    days.some(({ term }) => term) && {
      label: 'Term time',
      mark: <View style={[styles.termTime, styles.termSample]} />,
    },
  ].filter((item) => item !== false);
  return (
    <Row isWrapping justify="center" style={styles.legend}>
      {items.map(({ label, mark }) => (
        <Row key={label} gap="xs">
          {mark}
          <Text variant="caption" color={colors.textMuted}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export const dayStyles = StyleSheet.create({
  day: { borderColor: colors.transparent, borderRadius: radii.tile, borderWidth: 2 },
  selectedDay: { backgroundColor: colors.surfaceTint, borderColor: colors.accent },
});

const styles = StyleSheet.create({
  number: { alignItems: 'center', borderRadius: radii.pill, height: 30, justifyContent: 'center', width: 30 },
  today: { backgroundColor: colors.primary },
  headCount: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 2,
    height: 22,
    justifyContent: 'center',
    minWidth: 26,
    paddingHorizontal: 6,
  },
  term: { alignSelf: 'stretch', borderRadius: radii.pill, height: 3, marginHorizontal: spacing.xs },
  termTime: { backgroundColor: tileColors.lime },
  termSample: { borderRadius: radii.pill, height: 3, width: 16 },
  legend: { columnGap: spacing.lg, paddingBottom: spacing.xs, rowGap: 0 },
});
