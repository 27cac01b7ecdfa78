import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { fromCalendarDate, toCalendarDate } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';

import { Button } from '../Button';
import { Dialog } from '../overlay/Dialog';

const LOCALE = 'en-GB';
const FIRST_YEAR = 2000;
const LAST_YEAR = 2060;

registerTranslation(LOCALE, enGB);

export interface DateLimits {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

interface CalendarDialogProps extends DateLimits {
  title: string;
  date: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function CalendarDialog({ title, date, minDate, maxDate, onSelect, onClose }: CalendarDialogProps) {
  const startDate = minDate ? toCalendarDate(minDate) : undefined;
  const endDate = maxDate ? toCalendarDate(maxDate) : undefined;
  return (
    <Dialog title={title} onClose={onClose} footer={<Button label="Cancel" variant="soft" onPress={onClose} />}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={LOCALE}
          startWeekOnMonday
          date={date ? toCalendarDate(date) : undefined}
          startYear={startDate?.getFullYear() ?? FIRST_YEAR}
          endYear={endDate?.getFullYear() ?? LAST_YEAR}
          validRange={{ startDate, endDate }}
          onChange={({ date: selectedDate }) => selectedDate && onSelect(fromCalendarDate(selectedDate))}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 420 },
});
