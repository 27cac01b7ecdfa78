import fc from 'fast-check';
import { formatPence } from '@/domain/money/pence';
import { parseCsvDate, parseCsvPence } from './cellValues';

test.each(['04/01/2027', '4 Jan 2027', '2027-01-04', '04-Jan-27', '04/01/2027 09:30', '2027-01-04T09:30:00'])(
  'parses %p as 4 January',
  (text) => {
    expect(parseCsvDate(text)).toBe('2027-01-04');
  },
);

test.each(['£1,234.50', '1234.5', '+£1234.50', '1,234.50 CR', 'GBP 1234.50', '1234,50', '1.234,50', '1 234.50'])(
  'parses %p as 123450',
  (text) => {
    expect(parseCsvPence(text)).toBe(123_450);
  },
);

test.each(['-12.00', '-£12', '£-12.00', '−12', '(£12.00)', '12.00 DR', '12.00-'])('parses %p as -1200', (text) => {
  expect(parseCsvPence(text)).toBe(-1200);
});

test.each(['1.234', '$12.00', '€12', '1,23,4', '(-12)', 'twelve'])('returns null for the amount %p', (text) => {
  expect(parseCsvPence(text)).toBeNull();
});

test('parses every amount that the app formats', () => {
  fc.assert(
    fc.property(fc.integer({ min: -100_000_000, max: 100_000_000 }), (pence) => {
      expect(parseCsvPence(formatPence(pence))).toBe(pence);
    }),
    { seed: 1 },
  );
});
