import { divideRounded, sumBy } from '@/domain/money/pence';
import { getMileagePence } from '@/domain/tax/mileage';
import { TAX_RULES } from '@/domain/tax/taxRules';
import { getTaxYearRange } from '@/domain/tax/taxYear';
import { addDays, isInRange, type DateRange } from '@/domain/time/localDate';
import type { ExpenseCategory, ExpenseMethod, LocalDate, Pence } from '@/types/api';
import { EXPENSE_METHODS, type Books, type IncomeSource } from './books';
import { EXPENSE_CATEGORIES } from './expenseCategories';

export const INCOME_FIGURES = ['families', 'council', 'otherIncome'] as const;
export const DEDUCTION_FIGURES = ['wearAndTear', 'mileage', ...EXPENSE_CATEGORIES] as const;
export const TOTAL_FIGURES = ['income', 'expenses', 'profit'] as const;

export type DeductionFigure = (typeof DEDUCTION_FIGURES)[number];
export type Figure = (typeof INCOME_FIGURES)[number] | DeductionFigure | (typeof TOTAL_FIGURES)[number];

/** The income sources that each figure is computed from. */
export const INCOME_SOURCES = {
  families: ['families'],
  council: ['council'],
  otherIncome: ['otherChildcare', 'other'],
  wearAndTear: ['families', 'council', 'otherChildcare'],
  income: ['families', 'council', 'otherChildcare', 'other'],
} satisfies Partial<Record<Figure, IncomeSource[]>>;

export function getPercentOf(amountPence: Pence, percent: number): Pence {
  return divideRounded(amountPence * percent, 100);
}

export function sumIncomePence({ income }: Books, sources: readonly IncomeSource[], range: DateRange): Pence {
  return sumBy(income, (day) => (sources.includes(day.source) && isInRange(day.date, range) ? day.amountPence : 0));
}

export function sumExpenses({ expenses }: Books, category: ExpenseCategory, range: DateRange) {
  const days = expenses.filter((day) => day.category === category && isInRange(day.date, range));
  return { amountPence: sumBy(days, (day) => day.amountPence), businessPence: sumBy(days, (day) => day.businessPence) };
}

export function sumMilesHundredths({ mileage }: Books, range: DateRange): number {
  return sumBy(mileage, (day) => (isInRange(day.date, range) ? day.milesHundredths : 0));
}

/** Returns the percentage of category's bills that the agreement allows, or null if each expense's own share applies. */
export function getAgreementPercent({ shares }: Books, category: ExpenseCategory): number | null {
  const percentages: Partial<Record<ExpenseCategory, number>> = {
    heating: shares.heatingPercent,
    housing: shares.housingPercent,
    // Wear and tear is claimed in place of furnishings.
    furnishings: 0,
  };
  return percentages[category] ?? null;
}

function getYearToDatePence(books: Books, figure: Figure, method: ExpenseMethod, end: LocalDate): Pence {
  const range = { start: getTaxYearRange(books.taxYear).start, end };
  const getPence = (part: Figure) => getYearToDatePence(books, part, method, end);

  switch (figure) {
    case 'profit':
      return getPence('income') - getPence('expenses');
    case 'expenses':
      return sumBy(DEDUCTION_FIGURES, getPence);
    case 'income':
    case 'families':
    case 'council':
    case 'otherIncome':
      return sumIncomePence(books, INCOME_SOURCES[figure], range);
    case 'wearAndTear': {
      const childmindingPence = Math.max(0, sumIncomePence(books, INCOME_SOURCES.wearAndTear, range));
      return method === 'agreement' ? getPercentOf(childmindingPence, TAX_RULES.wearAndTearPercent) : 0;
    }
    case 'mileage':
      return getMileagePence(books.taxYear, sumMilesHundredths(books, range));
    default: {
      const { amountPence, businessPence } = sumExpenses(books, figure, range);
      const percent = method === 'agreement' ? getAgreementPercent(books, figure) : null;
      return percent === null ? businessPence : getPercentOf(amountPence, percent);
    }
  }
}

/** Without range it is the whole tax year, and without method the one that applies. */
export interface FigureScope {
  range?: DateRange;
  method?: ExpenseMethod;
}

/**
 * Returns the difference of two year-to-date amounts, so that rounding and the mileage threshold cannot stop months or
 * quarters from adding up to the year.
 */
export function getFigurePence(books: Books, figure: Figure, scope: FigureScope = {}): Pence {
  const { range = getTaxYearRange(books.taxYear), method = books.method } = scope;
  return (
    getYearToDatePence(books, figure, method, range.end) -
    getYearToDatePence(books, figure, method, addDays(range.start, -1))
  );
}

/** Returns the deductions that have a record or an amount under either method. */
export function listUsedDeductions(books: Books): DeductionFigure[] {
  return DEDUCTION_FIGURES.filter(
    (figure) =>
      books.expenses.some((day) => day.category === figure) ||
      EXPENSE_METHODS.some((method) => getFigurePence(books, figure, { method }) !== 0),
  );
}
