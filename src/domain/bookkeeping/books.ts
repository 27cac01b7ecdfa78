import { getHouseholdShares, type HouseholdShares } from '@/domain/tax/householdShares';
import { isInMakingTaxDigital, type IncomeThreshold } from '@/domain/tax/makingTaxDigital';
import { getTaxYearRange, type TaxYear } from '@/domain/tax/taxYear';
import { getAverageWeeklyHours, listWorkedWeeks, type WorkedDay, type WorkedWeek } from '@/domain/tax/workedHours';
import type { ExpenseCategory, ExpenseMethod, LocalDate, Pence, TaxYearOptions } from '@/types/api';

export const EXPENSE_METHOD_LABELS: Record<ExpenseMethod, string> = {
  agreement: 'Childminder agreement',
  actualCosts: 'Actual costs',
};

export const EXPENSE_METHODS = Object.keys(EXPENSE_METHOD_LABELS) as ExpenseMethod[];

export type TaxYearChoices = Omit<TaxYearOptions, 'id' | 'taxYear'>;

export const DEFAULT_CHOICES: TaxYearChoices = {
  preferredMethod: 'agreement',
  weeklyHours: null,
  heatingPercent: null,
  housingPercent: null,
  outsideIncomePence: 0,
};

/** `otherChildcare` is other income that counts towards wear and tear. */
export type IncomeSource = 'families' | 'council' | 'otherChildcare' | 'other';

/** amountPence is negative for refunds. */
export interface DailyIncome {
  date: LocalDate;
  source: IncomeSource;
  amountPence: Pence;
}

export interface DailyExpense {
  date: LocalDate;
  category: ExpenseCategory;
  amountPence: Pence;
  businessPence: Pence;
}

export interface DailyMileage {
  date: LocalDate;
  milesHundredths: number;
}

/** One tax year's records, summed by date. */
export interface BookTotals {
  taxYear: TaxYear;
  income: DailyIncome[];
  expenses: DailyExpense[];
  mileage: DailyMileage[];
  workedDays: WorkedDay[];
  choices: TaxYearChoices;
  thresholds: IncomeThreshold[];
}

/** Everything from which a figure of the tax year is computed. */
export interface Books extends BookTotals {
  workedWeeks: WorkedWeek[];
  registerWeeklyHours: number;
  /** registerWeeklyHours, unless choices overrides it. */
  weeklyHours: number;
  shares: HouseholdShares;
  isInMakingTaxDigital: boolean;
  /** The method that applies in taxYear. */
  method: ExpenseMethod;
}

export function buildBooks(totals: BookTotals, today: LocalDate): Books {
  const { taxYear, workedDays, choices, thresholds } = totals;
  const workedWeeks = listWorkedWeeks(workedDays, getTaxYearRange(taxYear), today);
  const registerWeeklyHours = getAverageWeeklyHours(workedWeeks);
  const weeklyHours = choices.weeklyHours ?? registerWeeklyHours;
  const tableShares = getHouseholdShares(weeklyHours);
  const isAgreementEnded = isInMakingTaxDigital(thresholds, taxYear);
  return {
    ...totals,
    workedWeeks,
    registerWeeklyHours,
    weeklyHours,
    shares: {
      heatingPercent: choices.heatingPercent ?? tableShares.heatingPercent,
      housingPercent: choices.housingPercent ?? tableShares.housingPercent,
    },
    isInMakingTaxDigital: isAgreementEnded,
    method: isAgreementEnded ? 'actualCosts' : choices.preferredMethod,
  };
}

export function hasEntries({ income, expenses, mileage }: Books): boolean {
  return income.length + expenses.length + mileage.length > 0;
}
