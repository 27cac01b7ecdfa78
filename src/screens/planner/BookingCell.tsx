import { StyleSheet, View } from 'react-native';

import { getAvatarColor } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { MISSED_DAY_LABELS } from '@/domain/planner/missedDays';
import type { PlannerDay, PlannerEntry } from '@/domain/planner/plannerDay';
import { formatTimeRange } from '@/domain/time/formatDate';
import { MISSED_DAY_STYLES } from '@/screens/absence/missedDayStyles';
import { colors, radii, tones } from '@/styles/tokens';
import type { Id } from '@/types/api';

import { GRID_FONT_SCALE } from './DayMarks';

const MAX_LINE_COUNT = 2;

function listLines({ bookings, extraBookings }: PlannerEntry, isCompact: boolean): string[] {
  const [booking] = bookings;
  if (booking && bookings.length === 1) {
    const extraLines = extraBookings.length > 0 ? ['Extra'] : [];
    return isCompact ? [booking.start, booking.end] : [formatTimeRange(booking), ...extraLines];
  }
  return isCompact || bookings.length > MAX_LINE_COUNT
    ? [String(bookings.length), 'visits']
    : bookings.map(formatTimeRange);
}

/** One child on one day of the week view. */
export function BookingCell({ day, childId, isCompact }: { day: PlannerDay; childId: Id; isCompact: boolean }) {
  const entry = day.entries.find(({ child }) => child.id === childId);
  const textProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: GRID_FONT_SCALE };
  if (!entry) {
    return <View style={[styles.cell, styles.emptyCell]} />;
  }
  if (entry.missedKind !== null) {
    const { icon, tone } = MISSED_DAY_STYLES[entry.missedKind];
    const { text } = tones[tone];
    return (
      <View style={[styles.cell, styles.outlinedCell, { borderColor: text }]}>
        <Icon name={icon} size={14} color={text} />
        <Text variant="captionStrong" color={text} {...textProps}>
          {isCompact ? 'Away' : MISSED_DAY_LABELS[entry.missedKind]}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.cell, { backgroundColor: getAvatarColor(childId) }]}>
      {listLines(entry, isCompact).map((line, index) => (
        <Text key={line} variant={index === 0 ? 'captionStrong' : 'caption'} {...textProps}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: radii.field, flex: 1, justifyContent: 'center' },
  emptyCell: { backgroundColor: colors.background },
  outlinedCell: { borderStyle: 'dashed', borderWidth: 1 },
});
