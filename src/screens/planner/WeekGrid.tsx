import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAge } from '@/domain/child/age';
import { getShortWeekdayName } from '@/domain/child/bookings';
import { describePlannerDay, findClosedLabel, type PlannerDay } from '@/domain/planner/plannerDay';
import { FRIDAY, getWeekday } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { MISSED_DAY_STYLES } from '@/screens/absence/missedDayStyles';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors, radii, spacing, tones } from '@/styles/tokens';
import type { Child, LocalDate } from '@/types/api';

import { BookingCell } from './BookingCell';
import {
  DayNumber,
  dayStyles,
  GRID_FONT_SCALE,
  GridLegend,
  HeadCountMark,
  TermMark,
  type PlannerGridProps,
} from './DayMarks';

const HEADER_HEIGHT = 96;
const ROW_HEIGHT = 54;

function ClosedBlock({ day, label, isCompact }: { day: PlannerDay; label: string; isCompact: boolean }) {
  const detail = day.closure?.reason ?? day.bankHoliday;
  const textProps = { align: 'center', color: tones.grey.text, maxFontSizeMultiplier: GRID_FONT_SCALE } as const;
  return (
    <View style={styles.closedBlock}>
      <Icon
        name={MISSED_DAY_STYLES[day.closure ? 'settingClosed' : 'bankHoliday'].icon}
        size={18}
        color={tones.grey.text}
      />
      <Text variant="captionStrong" numberOfLines={2} adjustsFontSizeToFit {...textProps}>
        {label}
      </Text>
      {!isCompact && detail ? (
        <Text variant="caption" numberOfLines={3} style={styles.closedDetail} {...textProps}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function ChildLabel({ child, date }: { child: Child; date: LocalDate }) {
  const { isPhone } = useLayout();
  return (
    <Row style={styles.row}>
      <ChildAvatar child={child} size={isPhone ? 34 : 38} />
      {!isPhone && (
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={GRID_FONT_SCALE}>
            {child.firstName}
          </Text>
          <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={GRID_FONT_SCALE}>
            {formatAge(child.dob, date)}
          </Text>
        </View>
      )}
    </Row>
  );
}

function EmptyWeek({ hasChildren }: { hasChildren: boolean }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      isCompact
      title="Nobody’s booked this week"
      message="Give a child their usual days, and they’ll appear here."
    >
      {hasChildren ? (
        <Button label="Go to Children" variant="outline" onPress={() => navigation.navigate('Children')} />
      ) : (
        <Button label="Add a child" icon="add" onPress={() => navigation.navigate('ChildForm', {})} />
      )}
    </EmptyState>
  );
}

/** Children are rows and days are columns. A whole column is one control. */
export function WeekGrid({ page, today, selectedDate, onSelectDate }: PlannerGridProps) {
  const { isPhone } = useLayout();
  const days = page.days.filter(
    ({ date, entries }) => getWeekday(date) <= FRIDAY || entries.length > 0 || date === selectedDate,
  );
  const children = page.children.filter(({ id }) =>
    days.some(({ entries }) => entries.some(({ child }) => child.id === id)),
  );
  const isCompact = isPhone || days.length > FRIDAY;

  function renderBookings(day: PlannerDay) {
    const closedLabel = findClosedLabel(day);
    if (closedLabel !== undefined) {
      return <ClosedBlock day={day} label={closedLabel} isCompact={isCompact} />;
    }
    return children.map(({ id }) => (
      <View key={id} style={[styles.row, styles.cell]}>
        <BookingCell day={day} childId={id} isCompact={isCompact} />
      </View>
    ));
  }

  return (
    <Card style={isPhone ? styles.phoneCard : styles.card}>
      <Row gap="xs" align="flex-start">
        {children.length > 0 && (
          <View style={[styles.names, !isPhone && styles.wideNames]}>
            {children.map((child) => (
              <ChildLabel key={child.id} child={child} date={page.date} />
            ))}
          </View>
        )}
        <ScrollView horizontal style={styles.fill} contentContainerStyle={styles.columns}>
          {days.map((day) => (
            <Touchable
              key={day.date}
              aria-label={describePlannerDay(day, page.capacity)}
              onPress={() => onSelectDate(day.date)}
              style={[dayStyles.day, styles.column, !isPhone && day.date === selectedDate && dayStyles.selectedDay]}
            >
              <View style={styles.header}>
                <Text variant="eyebrow" color={colors.textMuted} maxFontSizeMultiplier={GRID_FONT_SCALE}>
                  {getShortWeekdayName(getWeekday(day.date))}
                </Text>
                <DayNumber date={day.date} isToday={day.date === today} />
                <View style={styles.fill}>
                  {day.headCount > 0 && <HeadCountMark day={day} capacity={page.capacity} />}
                </View>
                <TermMark isTermTime={day.term !== undefined} />
              </View>
              {renderBookings(day)}
            </Touchable>
          ))}
        </ScrollView>
      </Row>
      {children.length > 0 ? <GridLegend days={days} /> : <EmptyWeek hasChildren={page.children.length > 0} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  phoneCard: { padding: spacing.sm },
  fill: { flex: 1 },
  names: { paddingTop: HEADER_HEIGHT + dayStyles.day.borderWidth },
  wideNames: { paddingLeft: spacing.xs, width: 124 },
  columns: { flexGrow: 1 },
  column: { flex: 1, minWidth: 58, paddingBottom: 2 },
  header: { alignItems: 'center', gap: 2, height: HEADER_HEIGHT, paddingBottom: spacing.xs, paddingTop: spacing.sm },
  row: { height: ROW_HEIGHT },
  cell: { paddingHorizontal: 2, paddingVertical: 3 },
  closedDetail: { paddingHorizontal: spacing.sm },
  closedBlock: {
    alignItems: 'center',
    backgroundColor: tones.grey.fill,
    borderRadius: radii.field,
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    marginHorizontal: 2,
    marginVertical: 3,
    paddingVertical: spacing.xs,
  },
});
