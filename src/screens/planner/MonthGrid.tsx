import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getShortWeekdayName, WEEKDAYS } from '@/domain/child/bookings';
import { describePlannerDay, findClosedLabel, type PlannerDay } from '@/domain/planner/plannerDay';
import { isExpected } from '@/domain/schedule/scheduledDay';
import { DAYS_PER_WEEK, getMonthRange, isInRange } from '@/domain/time/localDate';
import { useLayout } from '@/hooks/useLayout';
import { MISSED_DAY_STYLES } from '@/screens/absence/missedDayStyles';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors, spacing, tones } from '@/styles/tokens';

import {
  DayNumber,
  dayStyles,
  GRID_FONT_SCALE,
  GridLegend,
  HeadCountMark,
  TermMark,
  type PlannerGridProps,
} from './DayMarks';

const MAX_AVATAR_COUNT = 6;

function ExpectedChildren({ day }: { day: PlannerDay }) {
  const children = day.entries.filter(isExpected).map(({ child }) => child);
  const displayedCount = children.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : children.length;
  return (
    <Row isWrapping style={styles.avatars}>
      {children.slice(0, displayedCount).map((child) => (
        <ChildAvatar key={child.id} child={child} size={23} />
      ))}
      {displayedCount < children.length && (
        <Text variant="captionStrong" maxFontSizeMultiplier={1}>{`+${children.length - displayedCount}`}</Text>
      )}
    </Row>
  );
}

function DayContent({ day, isToday, isMuted }: { day: PlannerDay; isToday: boolean; isMuted: boolean }) {
  const { isPhone } = useLayout();
  const closedLabel = findClosedLabel(day);
  const closedIcon = MISSED_DAY_STYLES[day.closure ? 'settingClosed' : 'bankHoliday'].icon;
  return (
    <>
      <View style={isPhone ? styles.phoneHeader : styles.header}>
        <DayNumber date={day.date} isToday={isToday} isMuted={isMuted} />
        {day.headCount > 0 && <HeadCountMark day={day} />}
        {closedLabel !== undefined && <Icon name={closedIcon} size={16} color={tones.grey.text} />}
      </View>
      {!isPhone && (
        <View style={styles.content}>
          {closedLabel === undefined ? (
            <ExpectedChildren day={day} />
          ) : (
            <Text
              variant="captionStrong"
              color={tones.grey.text}
              numberOfLines={2}
              maxFontSizeMultiplier={GRID_FONT_SCALE}
              style={styles.closedLabel}
            >
              {closedLabel}
            </Text>
          )}
        </View>
      )}
      <TermMark isTermTime={day.term !== undefined} />
    </>
  );
}

export function MonthGrid({ page, today, selectedDate, onSelectDate }: PlannerGridProps) {
  const { isPhone } = useLayout();
  const month = getMonthRange(page.date);
  const weeks = Array.from({ length: page.days.length / DAYS_PER_WEEK }, (_, index) =>
    page.days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );

  return (
    <Card style={isPhone ? styles.phoneCard : styles.card}>
      <View style={styles.weeks}>
        <View style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <Text
              key={weekday}
              variant="eyebrow"
              color={colors.textMuted}
              align="center"
              maxFontSizeMultiplier={GRID_FONT_SCALE}
              numberOfLines={1}
              style={styles.weekday}
            >
              {getShortWeekdayName(weekday)}
            </Text>
          ))}
        </View>
        {weeks.map((days) => (
          <View key={days[0]?.date} style={[styles.week, !isPhone && styles.spacedWeek]}>
            {days.map((day) => {
              const isInMonth = isInRange(day.date, month);
              return (
                <Touchable
                  key={day.date}
                  aria-label={describePlannerDay(day, page.capacity)}
                  onPress={() => onSelectDate(day.date)}
                  style={[
                    dayStyles.day,
                    styles.day,
                    !isPhone && isInMonth && styles.monthDay,
                    findClosedLabel(day) !== undefined && styles.closedDay,
                    !isPhone && day.date === selectedDate && dayStyles.selectedDay,
                  ]}
                >
                  <DayContent day={day} isToday={day.date === today} isMuted={!isInMonth} />
                </Touchable>
              );
            })}
          </View>
        ))}
      </View>
      <GridLegend days={page.days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  phoneCard: { padding: spacing.sm },
  weeks: { gap: spacing.xs },
  week: { flexDirection: 'row' },
  spacedWeek: { gap: spacing.xs },
  weekday: { flex: 1, minWidth: 0, paddingVertical: spacing.xs },
  day: { flex: 1, gap: 2, paddingVertical: 2 },
  monthDay: { backgroundColor: colors.background },
  closedDay: { backgroundColor: tones.grey.fill },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 2,
    paddingRight: spacing.xs,
  },
  phoneHeader: { alignItems: 'center', gap: 2, minHeight: 56 },
  content: { flexGrow: 1, minHeight: 50, paddingHorizontal: spacing.xs },
  avatars: { gap: 2 },
  closedLabel: { paddingLeft: spacing.xs },
});
