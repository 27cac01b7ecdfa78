import fc from 'fast-check';
import { formatPence, multiplyPence, parsePence } from './pence';

const amounts = fc.integer({ min: -100_000_000, max: 100_000_000 });

test.each([
  [115, 650, 748],
  [125, -550, -688],
  [25, 650, 163],
  [1, -1, 0],
])('multiplies %i hundredths by %i pence to give %i', (quantityHundredths, unitPence, expected) => {
  expect(multiplyPence(quantityHundredths, unitPence)).toBe(expected);
});

test('makes a deduction cancel the same charge exactly', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), amounts, (quantityHundredths, unitPence) => {
      expect(multiplyPence(quantityHundredths, unitPence) + multiplyPence(quantityHundredths, -unitPence)).toBe(0);
    }),
    { seed: 1 },
  );
});

test.each([
  ['8.20', 820],
  ['£8.2', 820],
  ['1,008.20', 100820],
  [' £ 6 ', 600],
  ['.5', 50],
  ['-£5', -500],
  ['£-5', -500],
])('parses "%s" as %i pence', (text, expected) => {
  expect(parsePence(text)).toBe(expected);
});

test.each(['', '£', '.', '8.205', '8,20', '1e3', 'six', '--5'])('refuses "%s"', (text) => {
  expect(parsePence(text)).toBeNull();
});

test.each([
  [0, '£0.00'],
  [123450, '£1,234.50'],
  [-6000, '−£60.00'],
])('formats %i pence as %s', (pence, expected) => {
  expect(formatPence(pence)).toBe(expected);
});

test('parses any formatted amount back to the same pence', () => {
  fc.assert(
    fc.property(amounts, (pence) => {
      expect(parsePence(formatPence(pence))).toBe(pence);
    }),
    { seed: 2, numRuns: 1000 },
  );
});
