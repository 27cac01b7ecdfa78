import fc from 'fast-check';
import { listDates } from '@/domain/time/localDate';
import { formatTaxYear, getTaxYear, getTaxYearRange, listTaxYearMonths, listTaxYearQuarters } from './taxYear';

test.each([
  ['2026-04-05', 2025],
  ['2026-04-06', 2026],
  ['2027-01-31', 2026],
])('%s is in the tax year that starts in %i', (date, expectedTaxYear) => {
  expect(getTaxYear(date)).toBe(expectedTaxYear);
});

test('formats a tax year with both calendar years', () => {
  expect(formatTaxYear(2026)).toBe('2026/27');
});

test('quarters end on 5 July, 5 October, 5 January and 5 April', () => {
  const endDates = listTaxYearQuarters(2026).map((quarter) => quarter.end);

  expect(endDates).toEqual(['2026-07-05', '2026-10-05', '2027-01-05', '2027-04-05']);
});

test.each([
  ['months', listTaxYearMonths],
  ['quarters', listTaxYearQuarters],
])('%s hold each date of the year once', (_name, listPeriods) => {
  fc.assert(
    fc.property(fc.integer({ min: 2011, max: 2100 }), (taxYear) => {
      expect(listPeriods(taxYear).flatMap(listDates)).toEqual(listDates(getTaxYearRange(taxYear)));
    }),
    { seed: 1, numRuns: 12 },
  );
});
