import Papa from 'papaparse';
import { buildExpense, buildTestBooks } from '../../../dev/factories/bookkeeping';
import type { BookEntry } from './bookEntry';
import { buildTaxYearCsv } from './taxYearCsv';

function readRows(entries: BookEntry[], books = buildTestBooks()) {
  return Papa.parse<Record<string, string>>(buildTaxYearCsv(books, entries), { header: true }).data;
}

test('an expense has its whole amount and its share', () => {
  const [row] = readRows([{ kind: 'expense', record: buildExpense({ amountPence: 123_450, businessPercent: 50 }) }]);

  expect(row).toMatchObject({ Category: 'Food and drink', 'Money out': '1234.50', 'Business share %': '50' });
});

test.each(['=1+1', '+44 117', '-2+3', '@SUM(A1)', '=1+1\nsecond line', '-1.00+2'])(
  'the description %j stays text',
  (description) => {
    const [row] = readRows([{ kind: 'expense', record: buildExpense({ description }) }]);

    expect(row?.Description).toBe(`'${description}`);
  },
);

test('a loss stays a number', () => {
  const books = buildTestBooks({ mileage: [{ date: '2026-06-01', milesHundredths: 1000 }] });

  expect(readRows([], books).pop()).toMatchObject({ Category: 'Total: Profit', 'Year total': '-5.50' });
});
