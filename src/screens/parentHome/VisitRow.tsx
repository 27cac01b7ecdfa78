import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatVisitTimes, isOpenOn } from '@/domain/attendance/attendanceStatus';
import { formatDuration } from '@/domain/time/formatDate';
import { AttendanceStatusChip } from '@/screens/attendance/AttendanceStatusChip';
import { DateTile } from '@/screens/attendance/DateTile';
import { colors, spacing } from '@/styles/tokens';
import type { LocalDate, ParentAttendance } from '@/types/api';

interface VisitProps {
  visit: ParentAttendance;
  today: LocalDate;
}

function VisitOutcome({ visit, today }: VisitProps) {
  if (visit.checkOut !== null) {
    return (
      <Text variant="bodySmall" color={colors.textMuted}>
        {formatDuration(differenceInMinutes(visit.checkOut, visit.checkIn))}
      </Text>
    );
  }
  return isOpenOn(visit, today) ? (
    <AttendanceStatusChip status={{ kind: 'in', since: visit.checkIn }} />
  ) : (
    <Chip label="No pick-up time" tone="grey" icon="help-circle" />
  );
}

export function VisitRow({ visit, today }: VisitProps) {
  return (
    <View style={[cardStyles.card, styles.card]}>
      <ListRow
        title={formatVisitTimes(visit)}
        leading={<DateTile date={visit.date} />}
        trailing={<VisitOutcome visit={visit} today={today} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, paddingVertical: 0 },
});
