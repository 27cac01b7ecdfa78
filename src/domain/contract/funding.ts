import { multiplyPence, sumBy } from '@/domain/money/pence';
import type { PricedDay } from '@/domain/billing/priceDays';
import { addDays, addMonths, type DateRange } from '@/domain/time/localDate';
import type { Contract, LocalDate, Pence } from '@/types/api';
import { groupBy } from '@/domain/groupBy';
import { runsOnOrAfter } from './contractDates';

// The figures of England's schemes, as of January 2027.
export const FUNDED_WEEK_COUNT = 38;
const RECONFIRMATION_MONTH_COUNT = 3;
const FUNDING_TERMS = [
  { name: 'Spring', start: '01-01', end: '03-31' },
  { name: 'Summer', start: '04-01', end: '08-31' },
  { name: 'Autumn', start: '09-01', end: '12-31' },
] as const;

const REMINDER_DAY_COUNT = 21;

export interface FundingTerm extends DateRange {
  name: string;
}

export interface FundingTotal {
  fundedHundredths: number;
  expectedPence: Pence;
}

/** Spreads a year of schemeHours a week over weekCount weeks, rounding down. */
export function getWeeklyHundredths(schemeHours: number, weekCount: number): number {
  return Math.floor((schemeHours * FUNDED_WEEK_COUNT * 100) / weekCount);
}

/** Returns the council's term that contains date. It includes the school holidays. */
export function getFundingTerm(date: LocalDate): FundingTerm {
  const year = date.slice(0, 4);
  const { name, start, end } = FUNDING_TERMS.find((term) => date.slice(5) <= term.end) ?? FUNDING_TERMS[2];
  return { name: `${name} ${year}`, start: `${year}-${start}`, end: `${year}-${end}` };
}

export function getNextReconfirmationDate(reconfirmBy: LocalDate): LocalDate {
  return addMonths(reconfirmBy, RECONFIRMATION_MONTH_COUNT);
}

/** Returns true from three weeks before the code lapses, if the contract runs beyond both that date and today. */
export function needsReconfirmation(contract: Contract, today: LocalDate): boolean {
  const reconfirmBy = contract.funding?.reconfirmBy;
  return (
    !!reconfirmBy &&
    reconfirmBy <= addDays(today, REMINDER_DAY_COUNT) &&
    runsOnOrAfter(contract, today) &&
    runsOnOrAfter(contract, reconfirmBy)
  );
}

/** Returns the funded hours of days, and their value at the council's rate in each contract. */
export function sumFunding(days: readonly PricedDay[]): FundingTotal {
  const sumHours = (group: readonly PricedDay[]) => sumBy(group, (day) => day.fundedHundredths);
  const daysByRate = groupBy(days, (day) => day.contract?.funding?.councilRatePence ?? 0);
  return {
    fundedHundredths: sumHours(days),
    expectedPence: sumBy([...daysByRate], ([ratePence, group]) => multiplyPence(sumHours(group), ratePence)),
  };
}
