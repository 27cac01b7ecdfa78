import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { formatVisitTimes, isOpenOn } from '@/domain/attendance/attendanceStatus';
import { formatDuration } from '@/domain/time/formatDate';
import { AttendanceStatusChip } from '@/screens/attendance/AttendanceStatusChip';
import { DateTile } from '@/screens/attendance/DateTile';
import { spacing } from '@/styles/tokens';
import type { LocalDate, ParentAttendance } from '@/types/api';

interface VisitProps {
  visit: ParentAttendance;
  today: LocalDate;
}

function OpenVisitChip({ visit, today }: VisitProps) {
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
        subtitle={
          visit.checkOut === null ? undefined : formatDuration(differenceInMinutes(visit.checkOut, visit.checkIn))
        }
        leading={<DateTile date={visit.date} />}
        trailing={visit.checkOut === null && <OpenVisitChip visit={visit} today={today} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, paddingVertical: 0 },
});
