import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/Card';
import { Chip, type ChipProps } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatVisitTimes, getVisitMinutes, isMissingCheckOut, isOpenOn } from '@/domain/attendance/attendanceStatus';
import { formatDate, formatDuration } from '@/domain/time/formatDate';
import { toLocalDate } from '@/domain/time/londonTime';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, spacing } from '@/styles/tokens';
import type { Attendance, LocalDate } from '@/types/api';

import { DateTile } from './DateTile';

function listChips(record: Attendance, today: LocalDate): ChipProps[] {
  const isOvernight = record.checkOut !== null && toLocalDate(record.checkOut) !== record.date;
  const chips: (ChipProps | false)[] = [
    isOpenOn(record, today) && { label: 'Here now', tone: 'teal', icon: 'checkmark-circle' },
    isMissingCheckOut(record, today) && { label: 'Missing check-out', tone: 'red', icon: 'alert-circle' },
    isOvernight && { label: 'Overnight', tone: 'purple', icon: 'moon' },
    record.late && { label: 'Late pick-up', tone: 'yellow', icon: 'time' },
    Boolean(record.invoiceId) && { label: 'Invoiced', tone: 'grey', icon: 'lock-closed' },
  ];
  return chips.filter((chip) => chip !== false);
}

function formatDetail(record: Attendance): string {
  if (record.checkOut === null) {
    return 'Not checked out';
  }
  const duration = formatDuration(getVisitMinutes(record));
  return record.collectedBy === '' ? duration : `${duration} · collected by ${record.collectedBy}`;
}

interface AttendanceRowProps {
  record: Attendance;
  today: LocalDate;
  onPress: () => void;
}

export function AttendanceRow({ record, today, onPress }: AttendanceRowProps) {
  const chips = listChips(record, today);
  const times = formatVisitTimes(record);
  return (
    <View style={[cardStyles.card, styles.card]}>
      <Touchable
        aria-label={[formatDate(record.date), times, ...chips.map(({ label }) => label)].join(', ')}
        onPress={onPress}
        style={styles.target}
      >
        <DateTile date={record.date} />
        <Row isWrapping gap="xs" style={styles.content}>
          <View style={styles.text}>
            <Text variant="bodyStrong">{times}</Text>
            <Text variant="caption" color={colors.textMuted} numberOfLines={2}>
              {formatDetail(record)}
            </Text>
          </View>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </Row>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </Touchable>
      <SyncMark recordId={record.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, padding: 0, paddingRight: spacing.md },
  target: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm + 2,
    paddingRight: 0,
  },
  content: { flex: 1 },
  text: { flexBasis: 190, flexGrow: 1, flexShrink: 1 },
});
