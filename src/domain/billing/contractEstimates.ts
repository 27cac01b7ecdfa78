import { sumBy } from '@/domain/money/pence';
import type { Schedule } from '@/domain/schedule/scheduledDay';
import type { DateRange } from '@/domain/time/localDate';
import type { Contract, InvoiceLine, Pence } from '@/types/api';
import { buildCareLines } from './careLines';
import { getChargesPence } from './charges';
import { getContractYear } from './equalPayments';
import { buildLedger } from './ledger';
import { priceDays, type PricedDay } from './priceDays';

/** A week without a bank holiday. */
const TYPICAL_WEEK: DateRange = { start: '2027-02-01', end: '2027-02-07' };

interface WeekEstimate {
  lines: InvoiceLine[];
  totalPence: Pence;
}

type SettingCalendar = Pick<Schedule, 'nation' | 'terms' | 'closures'>;

/** Prices range as if contract covered all of it and the child missed no day. */
function priceFullAttendance(contract: Contract, calendar: SettingCalendar, range: DateRange): PricedDay[] {
  const contracts = [{ ...contract, startsOn: range.start, endsOn: null }];
  const schedule = { ...calendar, contracts, absences: [], extraBookings: [] };
  return priceDays({ childId: contract.childId, schedule, visits: [] }, range);
}

export function dependsOnTerms({ bookings, funding }: Pick<Contract, 'bookings' | 'funding'>): boolean {
  return funding?.weeks === 'term' || bookings.some(({ weeks }) => weeks !== 'all');
}

export function estimateWeek(contract: Contract, weeks: 'term' | 'holiday'): WeekEstimate {
  const terms = weeks === 'term' ? [{ id: '', name: '', ...TYPICAL_WEEK }] : [];
  const days = priceFullAttendance(contract, { nation: 'england', terms, closures: [] }, TYPICAL_WEEK);
  const lines = buildCareLines(days, buildLedger([]), []).map(({ line }) => line);
  return { lines, totalPence: sumBy(lines, (line) => line.amountPence) };
}

/** Returns the cost of the contract's first year, with the terms, closures and bank holidays of calendar. */
export function estimateAnnualPence(contract: Contract, calendar: SettingCalendar): Pence {
  const days = priceFullAttendance(contract, calendar, getContractYear(contract, contract.startsOn));
  return getChargesPence(days.flatMap((day) => day.charges));
}
