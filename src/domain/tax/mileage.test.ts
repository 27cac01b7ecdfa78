import { formatMiles, getMileagePence } from './mileage';

test.each([
  [2025, 100, 4500],
  [2026, 100, 5500],
  [2030, 100, 5500],
  [2026, 10_000, 550_000],
  [2026, 10_001, 550_025],
  [2025, 10_001, 450_025],
])('in tax year %i, %i miles give %i pence', (taxYear, miles, expectedPence) => {
  expect(getMileagePence(taxYear, miles * 100)).toBe(expectedPence);
});

test('rounds part of a mile to the nearest penny', () => {
  expect(getMileagePence(2026, 250)).toBe(138);
});

test.each([
  [100, '1 mile'],
  [320, '3.2 miles'],
  [1_234_550, '12,345.5 miles'],
  [180_000, '1,800 miles'],
])('formats %i hundredths as %s', (milesHundredths, expectedText) => {
  expect(formatMiles(milesHundredths)).toBe(expectedText);
});
