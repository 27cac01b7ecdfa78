import { WEEKDAYS } from '@/domain/child/bookings';
import { formatHundredths } from '@/domain/money/pence';
import { MISSED_DAY_LABELS } from '@/domain/planner/missedDays';
import { addDays, FRIDAY, getWeekday, getWeekRange } from '@/domain/time/localDate';
import type { InvoiceDay, LocalDate, Weekday } from '@/types/api';

export type InvoiceDayKind = 'funded' | 'partFunded' | 'paid' | 'absent' | 'closed';

export interface CalendarCell {
  date: LocalDate;
  /** Undefined if the invoice does not bill date. */
  day: InvoiceDay | undefined;
}

export function getDayKind({ missedKind, fundedHundredths, paidHundredths }: InvoiceDay): InvoiceDayKind {
  if (missedKind !== null) {
    return missedKind === 'settingClosed' || missedKind === 'bankHoliday' ? 'closed' : 'absent';
  }
  if (fundedHundredths === 0) {
    return 'paid';
  }
  return paidHundredths === 0 ? 'funded' : 'partFunded';
}

/** Returns ["Off sick", "5.5 h funded", "4 h paid"] or, if isBrief, ["5.5 h", "4 h"]. */
export function describeInvoiceDay(day: InvoiceDay, { isBrief = false } = {}): string[] {
  const hours = Object.entries({ funded: day.fundedHundredths, paid: day.paidHundredths })
    .filter(([, hundredths]) => hundredths > 0)
    .map(([name, hundredths]) => `${formatHundredths(hundredths)} h${isBrief ? '' : ` ${name}`}`);
  return day.missedKind === null || isBrief ? hours : [MISSED_DAY_LABELS[day.missedKind], ...hours];
}

/** Returns the weeks that have one of days. The weekend has columns only if one of days falls on it. */
export function layOutCalendar(days: readonly InvoiceDay[]): { weekdays: Weekday[]; weeks: CalendarCell[][] } {
  const hasWeekend = days.some(({ date }) => getWeekday(date) > FRIDAY);
  const weekdays = WEEKDAYS.filter((weekday) => hasWeekend || weekday <= FRIDAY);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const mondays = [...new Set(days.map(({ date }) => getWeekRange(date).start))];
  const weeks = mondays.map((monday) =>
    weekdays.map((weekday) => {
      const date = addDays(monday, weekday - 1);
      return { date, day: daysByDate.get(date) };
    }),
  );
  return { weekdays, weeks };
}
