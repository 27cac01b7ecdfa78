import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CalendarDialog } from '@/components/form/CalendarDialog';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';

interface DayNavigatorProps {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Steps through the days up to today, or picks one from a calendar. */
export function DayNavigator({ date, today, onChange }: DayNavigatorProps) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const label = formatRelativeDate(date, today);
  return (
    <Row gap="sm">
      <IconButton icon="chevron-back" label="Previous day" variant="soft" onPress={() => onChange(addDays(date, -1))} />
      <Button
        label={label}
        aria-label={`${label}, choose a day`}
        icon="calendar"
        variant="soft"
        onPress={() => setIsCalendarOpen(true)}
        style={styles.date}
      />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        variant="soft"
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isCalendarOpen && (
        <CalendarDialog
          title="Choose a day"
          date={date}
          maxDate={today}
          onClose={() => setIsCalendarOpen(false)}
          onSelect={(selectedDate) => {
            setIsCalendarOpen(false);
            onChange(selectedDate);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
});
