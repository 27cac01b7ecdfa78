import { Chip, type ChipProps } from '@/components/Chip';
import { formatAttendanceStatus, type AttendanceStatus } from '@/domain/attendance/attendanceStatus';
import { MISSED_DAY_STYLES } from '@/screens/absence/missedDayStyles';

const CHIP_STYLES: Record<AttendanceStatus['kind'], Omit<ChipProps, 'label'>> = {
  in: { tone: 'teal', icon: 'checkmark-circle' },
  out: { tone: 'grey', icon: 'exit' },
  expected: { tone: 'yellow', icon: 'time' },
  notBooked: { tone: 'grey', icon: 'calendar-clear' },
  ...MISSED_DAY_STYLES,
};

export function AttendanceStatusChip({ status }: { status: AttendanceStatus }) {
  return <Chip label={formatAttendanceStatus(status)} {...CHIP_STYLES[status.kind]} />;
}
