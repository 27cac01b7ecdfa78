import { addDays, addMonths, getMonthRange, type DateRange } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

const MONTHS_PER_QUARTER = 3;

/** The calendar year of the tax year's 6 April: 2026 is 2026/27. */
export type TaxYear = number;

export const EARLIEST_TAX_YEAR: TaxYear = SCHEMA_LIMITS.TaxYearOptions.taxYear.minimum;

export function getTaxYearRange(taxYear: TaxYear): DateRange {
  return { start: `${taxYear}-04-06`, end: `${taxYear + 1}-04-05` };
}

export function getTaxYear(date: LocalDate): TaxYear {
  const year = Number(date.slice(0, 4));
  return date >= getTaxYearRange(year).start ? year : year - 1;
}

/** Returns "2026/27". */
export function formatTaxYear(taxYear: TaxYear): string {
  return `${taxYear}/${String(taxYear + 1).slice(2)}`;
}

/** Returns 13 calendar months, because the tax year starts and ends with part of an April. */
export function listTaxYearMonths(taxYear: TaxYear): DateRange[] {
  const year = getTaxYearRange(taxYear);
  return Array.from({ length: 13 }, (_, index) => {
    const { start, end } = getMonthRange(addMonths(year.start, index));
    return { start: start < year.start ? year.start : start, end: end > year.end ? year.end : end };
  });
}

/** Returns the quarters that end on 5 July, 5 October, 5 January and 5 April. */
export function listTaxYearQuarters(taxYear: TaxYear): DateRange[] {
  return Array.from({ length: 4 }, (_, index) => {
    const start = addMonths(getTaxYearRange(taxYear).start, index * MONTHS_PER_QUARTER);
    return { start, end: addDays(addMonths(start, MONTHS_PER_QUARTER), -1) };
  });
}
