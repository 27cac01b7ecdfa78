import { buildManualLine } from '../../../dev/factories/invoices';
import { getDraftError, getPeriodErrors } from './draftValidation';

test('accepts a period of one day', () => {
  expect(getPeriodErrors({ start: '2027-01-04', end: '2027-01-04' })).toBeNull();
});

test('rejects a period that ends before its start', () => {
  expect(getPeriodErrors({ start: '2027-01-04', end: '2027-01-03' })?.end).toMatch(/on or after the start/);
});

test('rejects text that is not a date', () => {
  expect(getPeriodErrors({ start: '4.1', end: '2027-01-03' })?.start).toMatch(/Enter a date/);
});

test('names the excess of a negative total', () => {
  expect(getDraftError({ lines: [], totalPence: -250 })).toMatch(/by £2\.50/);
});

test('names the limit of 500 lines', () => {
  expect(getDraftError({ lines: Array(501).fill(buildManualLine()), totalPence: 0 })).toMatch(/500 lines/);
});
