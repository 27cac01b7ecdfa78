import { groupBy } from '@/domain/groupBy';
import { isLatePickUp } from '@/domain/attendance/lateness';
import { divideRounded } from '@/domain/money/pence';
import { getScheduledDay, type Schedule, type ScheduledDay } from '@/domain/schedule/scheduledDay';
import { addDays, DAYS_PER_WEEK, getWeekRange, isInRange, listDates, type DateRange } from '@/domain/time/localDate';
import { MINUTES_PER_HOUR, toEpochMilliseconds, toLocalDate } from '@/domain/time/londonTime';
import type { Attendance, Contract, Id, InvoiceDay, LocalDate, Pence } from '@/types/api';
import { getBookedHundredths, getFundedHundredths } from './bookedHours';
import { ONE_ITEM_HUNDREDTHS, type Charge } from './charges';
import { getExtraMinutes, type InstantRange } from './extraHours';

export type PricedVisit = Pick<Attendance, 'date' | 'checkIn' | 'checkOut' | 'lateFeePence'>;

export interface PricingSource {
  childId: Id;
  /** Must cover getScheduleRange of the range that is priced. */
  schedule: Schedule;
  visits: readonly PricedVisit[];
}

/** What one date costs under the contract that covers it. A date without a contract has no charges. */
export interface PricedDay extends InvoiceDay {
  contract: Contract | undefined;
  isBooked: boolean;
  charges: Charge[];
}

/** Funding is allocated from Monday, and an overnight visit ends on the day after its date. */
export function getScheduleRange({ start, end }: DateRange): DateRange {
  return { start: getWeekRange(start).start, end: addDays(end, 1) };
}

function getDay({ schedule, childId }: PricingSource, date: LocalDate): ScheduledDay {
  return getScheduledDay(schedule, { id: childId, bookings: [] }, date);
}

function listBookedInstants({ date, bookings }: ScheduledDay): InstantRange[] {
  return bookings.map(({ start, end }) => ({
    start: toEpochMilliseconds(date, start),
    end: toEpochMilliseconds(date, end),
  }));
}

function priceVisit(source: PricingSource, day: ScheduledDay, visit: PricedVisit, ratePence: Pence): Charge[] {
  const { date, checkIn, checkOut, lateFeePence } = visit;
  if (checkOut === null) {
    return [];
  }
  const lastDate = toLocalDate(checkOut);
  const laterDates = lastDate === date ? [] : listDates({ start: addDays(date, 1), end: lastDate });
  const bookings = [day, ...laterDates.map((laterDate) => getDay(source, laterDate))].flatMap(listBookedInstants);
  const extraMinutes = getExtraMinutes({ start: Date.parse(checkIn), end: Date.parse(checkOut) }, bookings);
  if (extraMinutes === 0) {
    return [];
  }
  const quantityHundredths = (extraMinutes * 100) / MINUTES_PER_HOUR;
  const charges: Charge[] = [{ date, category: 'extraHours', quantityHundredths, unitPence: ratePence }];
  if (lateFeePence > 0 && isLatePickUp({ ...visit, bookings: day.bookings })) {
    charges.push({ date, category: 'lateFee', quantityHundredths: ONE_ITEM_HUNDREDTHS, unitPence: lateFeePence });
  }
  return charges;
}

function priceDay(
  source: PricingSource,
  day: ScheduledDay,
  fundedHundredths: number,
  visits: PricedVisit[],
): PricedDay {
  const { date, contract, bookings } = day;
  if (!contract) {
    return { date, contract, isBooked: false, missedKind: null, fundedHundredths: 0, paidHundredths: 0, charges: [] };
  }
  const isBooked = bookings.length > 0;
  // The register outranks the schedule: a child who came did not miss the day.
  const missedKind = isBooked && visits.length === 0 ? day.missedKind : null;
  const percent = missedKind === null ? 100 : contract.chargePercent[missedKind];
  const paidHundredths = percent === 0 ? 0 : getBookedHundredths(bookings) - fundedHundredths;
  const dailyExtraHundredths = isBooked && missedKind === null ? ONE_ITEM_HUNDREDTHS : 0;

  const hourlyCharges: Charge[] = [
    { date, category: 'fundedHours', quantityHundredths: fundedHundredths, unitPence: 0 },
    {
      date,
      category: 'paidHours',
      quantityHundredths: paidHundredths,
      unitPence: divideRounded(contract.ratePence * percent, 100),
    },
  ];
  const dailyCharges: Charge[] = [
    { date, category: 'food', quantityHundredths: dailyExtraHundredths, unitPence: contract.foodPencePerDay },
    {
      date,
      category: 'consumables',
      quantityHundredths: dailyExtraHundredths,
      unitPence: contract.consumablesPencePerDay,
    },
  ];
  const charges = [
    ...hourlyCharges,
    ...dailyCharges.filter(({ unitPence }) => unitPence > 0),
    ...visits.flatMap((visit) => priceVisit(source, day, visit, contract.ratePence)),
  ].filter(({ quantityHundredths }) => quantityHundredths > 0);
  return { date, contract, isBooked, missedKind, fundedHundredths, paidHundredths, charges };
}

/** Prices each date of range. Every week is funded from its Monday, so a date costs the same in any range. */
export function priceDays(source: PricingSource, range: DateRange): PricedDay[] {
  const visitsByDate = groupBy(source.visits, (visit) => visit.date);
  const pricedDays: PricedDay[] = [];
  let usedHundredths = 0;
  listDates({ start: getWeekRange(range.start).start, end: range.end }).forEach((date, dayIndex) => {
    if (dayIndex % DAYS_PER_WEEK === 0) {
      usedHundredths = 0;
    }
    const day = getDay(source, date);
    const fundedHundredths = getFundedHundredths(source.schedule, day, usedHundredths);
    usedHundredths += fundedHundredths;
    if (isInRange(date, range)) {
      pricedDays.push(priceDay(source, day, fundedHundredths, visitsByDate.get(date) ?? []));
    }
  });
  return pricedDays;
}
