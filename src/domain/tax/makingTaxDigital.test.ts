import { buildIncomeThresholds } from '../../../dev/factories/bookkeeping';
import { describeMakingTaxDigital, isInMakingTaxDigital } from './makingTaxDigital';

test.each([
  [{ 2024: 5_000_001 }, 'From 6 April 2026'],
  [{ 2025: 3_000_001 }, 'From 6 April 2027'],
  [{ 2026: 2_000_001 }, 'From 6 April 2028'],
  [{ 2025: 3_600_000, 2026: 3_600_000 }, 'From 6 April 2027'],
  [{ 2024: 5_000_000, 2025: 3_000_000, 2026: 2_000_000 }, 'No start date yet'],
])('income of %j gives "%s"', (incomeByTaxYear, expectedTitle) => {
  expect(describeMakingTaxDigital(buildIncomeThresholds(incomeByTaxYear)).title).toBe(expectedTitle);
});

test.each([
  [2026, false],
  [2027, true],
  [2028, true],
])('with a start in 2027, tax year %i is inside: %s', (taxYear, isExpected) => {
  expect(isInMakingTaxDigital(buildIncomeThresholds({ 2025: 3_600_000 }), taxYear)).toBe(isExpected);
});
