import { randomUUID } from 'node:crypto';
import { buildBooks, DEFAULT_CHOICES, type Books, type BookTotals } from '@/domain/bookkeeping/books';
import type { IncomeThreshold } from '@/domain/tax/makingTaxDigital';
import { TAX_RULES } from '@/domain/tax/taxRules';
import type { TaxYear } from '@/domain/tax/taxYear';
import type { Expense, Journey, OtherIncome, Pence, RegularJourney } from '@/types/api';
import { TODAY } from '../testTime';

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    id: randomUUID(),
    date: TODAY,
    category: 'food',
    description: 'Fruit and milk',
    amountPence: 1240,
    businessPercent: 100,
    photoId: null,
    ...overrides,
  };
}

export function buildOtherIncome(overrides: Partial<OtherIncome> = {}): OtherIncome {
  return {
    id: randomUUID(),
    date: TODAY,
    description: 'Start-up grant',
    amountPence: 60_000,
    isForChildcare: false,
    ...overrides,
  };
}

export function buildRegularJourney(overrides: Partial<RegularJourney> = {}): RegularJourney {
  return { id: randomUUID(), name: 'School run', milesHundredths: 320, ...overrides };
}

export function buildJourney(overrides: Partial<Journey> = {}): Journey {
  return { ...buildRegularJourney(), date: TODAY, ...overrides };
}

export function buildIncomeThresholds(incomeByTaxYear: Record<TaxYear, Pence> = {}): IncomeThreshold[] {
  return TAX_RULES.makingTaxDigital.map((rule) => ({
    ...rule,
    recordedIncomePence: incomeByTaxYear[rule.incomeTaxYear] ?? 0,
    outsideIncomePence: 0,
  }));
}

/** Returns the books of 2026/27, empty but for overrides. */
export function buildTestBooks(overrides: Partial<BookTotals> = {}): Books {
  const totals = { taxYear: 2026, income: [], expenses: [], mileage: [], workedDays: [], choices: DEFAULT_CHOICES };
  return buildBooks({ ...totals, thresholds: buildIncomeThresholds(), ...overrides }, TODAY);
}
