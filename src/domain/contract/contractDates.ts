import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import { addDays, type DateRange } from '@/domain/time/localDate';
import type { Contract, LocalDate } from '@/types/api';

export type ContractDates = Pick<Contract, 'startsOn' | 'endsOn'>;

export function runsOnOrAfter({ endsOn }: ContractDates, date: LocalDate): boolean {
  return endsOn === null || endsOn >= date;
}

export function areOverlapping(first: ContractDates, second: ContractDates): boolean {
  return runsOnOrAfter(first, second.startsOn) && runsOnOrAfter(second, first.startsOn);
}

/** Returns the dates of range that contract covers, or null if there are none. */
export function findCoveredRange({ startsOn, endsOn }: ContractDates, range: DateRange): DateRange | null {
  const start = startsOn > range.start ? startsOn : range.start;
  const end = endsOn !== null && endsOn < range.end ? endsOn : range.end;
  return start <= end ? { start, end } : null;
}

/** Returns the dates before, between and after contracts, which are earliest first. A missing bound is unlimited. */
export function listUncoveredRanges(contracts: readonly ContractDates[]): Partial<DateRange>[] {
  const ranges: Partial<DateRange>[] = [];
  let start: LocalDate | undefined;
  for (const { startsOn, endsOn } of contracts) {
    if (start === undefined || start < startsOn) {
      ranges.push({ start, end: addDays(startsOn, -1) });
    }
    if (endsOn === null) {
      return ranges;
    }
    start = addDays(endsOn, 1);
  }
  return [...ranges, { start }];
}

/** Returns "From 1 Jan 2027" or "1 Jan – 31 Aug 2027". */
export function formatContractDates({ startsOn, endsOn }: ContractDates): string {
  return endsOn === null ? `From ${formatDate(startsOn, 'year')}` : formatDateRange({ start: startsOn, end: endsOn });
}
