import fc from 'fast-check';
import { sumBy } from '@/domain/money/pence';
import { getTaxYearRange, listTaxYearMonths, listTaxYearQuarters } from '@/domain/tax/taxYear';
import { listDates } from '@/domain/time/localDate';
import { buildIncomeThresholds, buildTestBooks } from '../../../dev/factories/bookkeeping';
import { DEFAULT_CHOICES, EXPENSE_METHODS, type BookTotals } from './books';
import { EXPENSE_CATEGORIES } from './expenseCategories';
import { DEDUCTION_FIGURES, getFigurePence, INCOME_FIGURES, INCOME_SOURCES, TOTAL_FIGURES } from './figures';

const date = '2026-06-01';
const EXAMPLE = {
  income: [
    { date, source: 'families', amountPence: 2_400_000 },
    { date, source: 'council', amountPence: 1_200_000 },
  ],
  expenses: [
    { date, category: 'heating', amountPence: 240_000, businessPence: 48_000 },
    { date, category: 'housing', amountPence: 270_000, businessPence: 13_500 },
  ],
  mileage: [{ date, milesHundredths: 180_000 }],
  choices: { ...DEFAULT_CHOICES, weeklyHours: 40 },
} satisfies Partial<BookTotals>;

test.each([
  ['wearAndTear', 360_000],
  ['heating', 79_200],
  ['housing', 27_000],
  ['mileage', 99_000],
  ['expenses', 565_200],
  ['profit', 3_034_800],
] as const)('under the agreement, the example has %s of %i pence', (figure, expectedPence) => {
  expect(getFigurePence(buildTestBooks(EXAMPLE), figure)).toBe(expectedPence);
});

test('actual costs are the business shares and mileage, without wear and tear', () => {
  expect(getFigurePence(buildTestBooks(EXAMPLE), 'expenses', { method: 'actualCosts' })).toBe(48_000 + 13_500 + 99_000);
});

test('Making Tax Digital replaces a preference for the agreement', () => {
  const books = buildTestBooks({ thresholds: buildIncomeThresholds({ 2024: 5_100_000 }) });

  expect(books.method).toBe('actualCosts');
});

test('an overridden percentage replaces the one from the hours', () => {
  const books = buildTestBooks({ ...EXAMPLE, choices: { ...EXAMPLE.choices, heatingPercent: 20 } });

  expect(getFigurePence(books, 'heating')).toBe(48_000);
});

test('wear and tear leaves out income that is not for childcare', () => {
  const income: BookTotals['income'] = [
    { date, source: 'otherChildcare', amountPence: 100_000 },
    { date, source: 'other', amountPence: 60_000 },
  ];

  expect(getFigurePence(buildTestBooks({ income }), 'wearAndTear')).toBe(10_000);
});

test.each([
  ['agreement', 0],
  ['actualCosts', 20_000],
] as const)('under %s, furnishings give %i pence', (method, expectedPence) => {
  const books = buildTestBooks({
    expenses: [{ date, category: 'furnishings', amountPence: 40_000, businessPence: 20_000 }],
  });

  expect(getFigurePence(books, 'furnishings', { method })).toBe(expectedPence);
});

test('the quarter that holds the 10,000th mile uses both rates', () => {
  const mileage = [
    { date, milesHundredths: 999_000 },
    { date: '2026-08-01', milesHundredths: 3000 },
  ];

  const pence = getFigurePence(buildTestBooks({ mileage }), 'mileage', { range: listTaxYearQuarters(2026)[1] });

  expect(pence).toBe(10 * 55 + 20 * 25);
});

describe('for any books', () => {
  const dates = fc.constantFrom(...listDates(getTaxYearRange(2026)));
  const pence = fc.nat(500_000);
  const anyBooks = fc
    .record({
      income: fc.array(
        fc.record({
          date: dates,
          source: fc.constantFrom(...INCOME_SOURCES.income),
          amountPence: fc.integer({ min: -50_000, max: 500_000 }),
        }),
      ),
      expenses: fc.array(
        fc.record({
          date: dates,
          category: fc.constantFrom(...EXPENSE_CATEGORIES),
          amountPence: pence,
          businessPence: pence,
        }),
      ),
      mileage: fc.array(fc.record({ date: dates, milesHundredths: fc.nat(600_000) })),
      choices: fc
        .record({ weeklyHours: fc.nat(60), preferredMethod: fc.constantFrom(...EXPENSE_METHODS) })
        .map((choices) => ({ ...DEFAULT_CHOICES, ...choices })),
    })
    .map(buildTestBooks);

  test.each([
    ['months', listTaxYearMonths(2026)],
    ['quarters', listTaxYearQuarters(2026)],
  ])('the %s of every figure add up to the year', (_name, periods) => {
    fc.assert(
      fc.property(anyBooks, (books) => {
        for (const figure of [...INCOME_FIGURES, ...DEDUCTION_FIGURES, ...TOTAL_FIGURES]) {
          expect(sumBy(periods, (range) => getFigurePence(books, figure, { range }))).toBe(
            getFigurePence(books, figure),
          );
        }
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('the sources of income add up to its total', () => {
    fc.assert(
      fc.property(anyBooks, (books) => {
        expect(sumBy(INCOME_FIGURES, (figure) => getFigurePence(books, figure))).toBe(getFigurePence(books, 'income'));
      }),
      { seed: 2 },
    );
  });
});
