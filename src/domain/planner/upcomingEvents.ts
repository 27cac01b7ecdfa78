import { findBankHoliday } from '@/domain/schedule/bankHolidays';
import { getScheduledDay, type MissedDayKind, type Schedule } from '@/domain/schedule/scheduledDay';
import { addDays, listDates, type DateRange } from '@/domain/time/localDate';
import type { Absence, LocalDate, Nation, ParentChild, ParentContract } from '@/types/api';
import { MISSED_DAY_LABELS } from './missedDays';

const BANK_HOLIDAY_NOTICE_DAY_COUNT = 42;

/** Dates on which a family has no childcare. */
export interface UpcomingEvent extends DateRange {
  key: string;
  kind: MissedDayKind;
  title: string;
  detail: string;
  absence?: Absence;
}

export function listBankHolidays(nation: Nation, range: DateRange): { date: LocalDate; name: string }[] {
  return listDates(range).flatMap((date) => {
    const name = findBankHoliday(nation, date);
    return name === undefined ? [] : [{ date, name }];
  });
}

/** Returns "Amara is off sick" or "Amara is on holiday". */
export function formatAbsenceTitle(firstName: string, { kind }: Absence): string {
  return `${firstName} is ${MISSED_DAY_LABELS[kind].toLowerCase()}`;
}

/** Returns the schedule's closures and absences, and the next bank holidays that cancel a booking, earliest first. */
export function listUpcomingEvents(
  schedule: Schedule<ParentContract>,
  children: readonly ParentChild[],
  today: LocalDate,
): UpcomingEvent[] {
  const closures = schedule.closures.map(({ id, start, end, reason }): UpcomingEvent => ({
    key: id,
    kind: 'settingClosed',
    title: MISSED_DAY_LABELS.settingClosed,
    detail: reason,
    start,
    end,
  }));
  const absences = children.flatMap((child) =>
    schedule.absences
      .filter(({ childId }) => childId === child.id)
      .map((absence): UpcomingEvent => {
        const { id, kind, note, start, end } = absence;
        return {
          key: id,
          kind,
          title: formatAbsenceTitle(child.firstName, absence),
          detail: note,
          start,
          end,
          absence,
        };
      }),
  );
  const bankHolidays = listBankHolidays(schedule.nation, {
    start: today,
    end: addDays(today, BANK_HOLIDAY_NOTICE_DAY_COUNT),
  })
    .filter(({ date }) =>
      children
        .map((child) => getScheduledDay(schedule, child, date))
        .some(({ bookings, missedKind }) => bookings.length > 0 && missedKind === 'bankHoliday'),
    )
    .map(({ date, name }): UpcomingEvent => ({
      key: date,
      kind: 'bankHoliday',
      title: MISSED_DAY_LABELS.bankHoliday,
      detail: name,
      start: date,
      end: date,
    }));
  return [...closures, ...absences, ...bankHolidays].sort((first, second) => first.start.localeCompare(second.start));
}
