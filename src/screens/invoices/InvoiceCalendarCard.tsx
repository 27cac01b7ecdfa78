import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { getShortWeekdayName } from '@/domain/child/bookings';
import {
  describeInvoiceDay,
  getDayKind,
  layOutCalendar,
  type CalendarCell,
  type InvoiceDayKind,
} from '@/domain/invoice/invoiceCalendar';
import { formatDate } from '@/domain/time/formatDate';
import { useLayout } from '@/hooks/useLayout';
import { colors, radii, spacing, tones, type Tone } from '@/styles/tokens';
import type { InvoiceDay } from '@/types/api';

const DAY_STYLES: Record<InvoiceDayKind, { label: string; tone: Tone; icon: IconName }> = {
  funded: { label: 'Funded', tone: 'lime', icon: 'school' },
  partFunded: { label: 'Part funded', tone: 'purple', icon: 'contrast' },
  paid: { label: 'Paid hours', tone: 'teal', icon: 'time' },
  absent: { label: 'Away', tone: 'yellow', icon: 'home' },
  closed: { label: 'Closed', tone: 'grey', icon: 'lock-closed' },
};

function DayCell({ date, day }: CalendarCell) {
  const { isPhone } = useLayout();
  const dayOfMonth = Number(date.slice(8));
  if (!day) {
    return (
      <View aria-hidden style={styles.cell}>
        <Text variant="bodySmall" color={colors.textMuted}>
          {dayOfMonth}
        </Text>
      </View>
    );
  }
  const { tone, icon } = DAY_STYLES[getDayKind(day)];
  const descriptions = describeInvoiceDay(day);
  return (
    <View
      accessible
      role="group"
      aria-label={[formatDate(date), ...descriptions].join(', ')}
      style={[styles.cell, { backgroundColor: tones[tone].fill }]}
    >
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="label" color={tones[tone].text}>
          {dayOfMonth}
        </Text>
        <Icon name={icon} size={14} color={tones[tone].text} />
      </Row>
      {(isPhone ? describeInvoiceDay(day, { isBrief: true }) : descriptions).map((text, index) => (
        <Text key={index} variant="caption" color={tones[tone].text}>
          {text}
        </Text>
      ))}
    </View>
  );
}

/** Shows what each booked day of an invoice was charged as. An invoice from attendance has no calendar. */
export function InvoiceCalendarCard({ calendar = [] }: { calendar?: InvoiceDay[] }) {
  const { isPhone } = useLayout();
  if (calendar.length === 0) {
    return null;
  }
  const { weekdays, weeks } = layOutCalendar(calendar);
  const shownStyles = Object.entries(DAY_STYLES).filter(([kind]) => calendar.some((day) => getDayKind(day) === kind));

  return (
    <Card title="Day by day">
      <Column gap="xs">
        <Row aria-hidden gap="xs">
          {weekdays.map((weekday) => (
            <Text key={weekday} variant="caption" color={colors.textMuted} style={styles.weekday}>
              {getShortWeekdayName(weekday)}
            </Text>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]?.date} gap="xs" align="stretch">
            {week.map((cell) => (
              <DayCell key={cell.date} {...cell} />
            ))}
          </Row>
        ))}
      </Column>
      {isPhone && calendar.some((day) => day.fundedHundredths > 0 && day.paidHundredths > 0) && (
        <Text variant="caption" color={colors.textMuted}>
          Where a day has two figures, the funded hours come first.
        </Text>
      )}
      <Row isWrapping>
        {shownStyles.map(([kind, chip]) => (
          <Chip key={kind} {...chip} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: {
    backgroundColor: colors.background,
    borderRadius: radii.field,
    flex: 1,
    minHeight: 56,
    minWidth: 0,
    padding: spacing.sm,
  },
  weekday: { flex: 1, paddingHorizontal: spacing.sm },
});
