import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Avatar, getAvatarColor } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getChildName } from '@/domain/child/childName';
import { MISSED_DAY_LABELS } from '@/domain/planner/missedDays';
import type { PlannerDay, PlannerEntry } from '@/domain/planner/plannerDay';
import { WHOLE_DAY } from '@/domain/ratio/ownChildren';
import { formatTimeRange } from '@/domain/time/formatDate';
import { toMinuteOfDay } from '@/domain/time/londonTime';
import { MISSED_DAY_STYLES } from '@/screens/absence/missedDayStyles';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, radii, sizes, spacing, type Color } from '@/styles/tokens';
import type { Id, TimeRange } from '@/types/api';

function getBookedSpan({ entries }: PlannerDay): TimeRange {
  const times = entries.flatMap(({ bookings }) => bookings.flatMap(({ start, end }) => [start, end])).sort();
  return { start: times[0] ?? WHOLE_DAY.start, end: times[times.length - 1] ?? WHOLE_DAY.end };
}

function getBarStyle(time: TimeRange, span: TimeRange, backgroundColor: Color): ViewStyle {
  const spanStart = toMinuteOfDay(span.start);
  const spanMinutes = toMinuteOfDay(span.end) - spanStart;
  const toPercent = (minute: number) => Math.min(100, Math.max(0, ((minute - spanStart) / spanMinutes) * 100));
  const left = toPercent(toMinuteOfDay(time.start));
  return { backgroundColor, left: `${left}%`, width: `${toPercent(toMinuteOfDay(time.end)) - left}%` };
}

/** Draws times against the day's span, and underlines the clashes that the child is part of. */
function TimeBar({ day, childId, times }: { day: PlannerDay; childId: Id; times: readonly TimeRange[] }) {
  const span = getBookedSpan(day);
  const clashes = day.clashes.filter(({ occupants }) => occupants.some(({ id }) => id === childId));
  return (
    <View style={styles.track}>
      {times.map((time) => (
        <View key={time.start} style={[styles.bar, getBarStyle(time, span, getAvatarColor(childId))]} />
      ))}
      {clashes.map(({ limitKind, time }) => (
        <View key={limitKind + time.start} style={[styles.clashBar, getBarStyle(time, span, colors.danger)]} />
      ))}
    </View>
  );
}

function TimesText({ text }: { text: string }) {
  return (
    <Text variant="caption" color={colors.textMuted} align="right" style={styles.times}>
      {text}
    </Text>
  );
}

function EntryRow({ day, entry, onPress }: { day: PlannerDay; entry: PlannerEntry; onPress: () => void }) {
  const { child, bookings, missedKind, absence, extraBookings } = entry;
  const timesText = `${extraBookings.length > 0 ? 'Extra · ' : ''}${bookings.map(formatTimeRange).join(', ')}`;
  return (
    <Touchable
      aria-label={`${getChildName(child)}, ${missedKind ? MISSED_DAY_LABELS[missedKind] : timesText}`}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar id={child.id} name={getChildName(child)} size={36} />
      <View style={styles.content}>
        <Row>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {child.firstName}
          </Text>
          <SyncMark recordId={absence?.id ?? extraBookings[0]?.id} />
          {missedKind ? (
            <Chip label={MISSED_DAY_LABELS[missedKind]} {...MISSED_DAY_STYLES[missedKind]} />
          ) : (
            <TimesText text={timesText} />
          )}
        </Row>
        {!missedKind && <TimeBar day={day} childId={child.id} times={bookings} />}
      </View>
    </Touchable>
  );
}

export function DayTimeline({ day, onPressEntry }: { day: PlannerDay; onPressEntry: (entry: PlannerEntry) => void }) {
  return (
    <View>
      {day.entries.map((entry) => (
        <EntryRow key={entry.child.id} day={day} entry={entry} onPress={() => onPressEntry(entry)} />
      ))}
      {day.ownOccupants.map(({ id, firstName, times }) => (
        <View key={id} style={styles.row}>
          <Avatar id={id} name={firstName} size={36} />
          <View style={styles.content}>
            <Row>
              <Text variant="label" numberOfLines={1} style={styles.name}>
                {firstName}
              </Text>
              <TimesText
                text={`Yours · ${times.includes(WHOLE_DAY) ? 'all day' : times.map(formatTimeRange).join(', ')}`}
              />
            </Row>
            <TimeBar day={day} childId={id} times={times} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  content: { flex: 1, gap: 2 },
  name: { flex: 1, minWidth: 64 },
  times: { flexShrink: 1 },
  track: { backgroundColor: colors.background, borderRadius: radii.pill, height: 10 },
  bar: { borderRadius: radii.pill, height: '100%', position: 'absolute' },
  clashBar: { borderRadius: radii.pill, bottom: -4, height: 2, position: 'absolute' },
});
