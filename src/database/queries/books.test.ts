import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getFigurePence, getPercentOf, type Figure } from '@/domain/bookkeeping/figures';
import { sumBy } from '@/domain/money/pence';
import type { TaxYear } from '@/domain/tax/taxYear';
import { addDays } from '@/domain/time/localDate';
import { buildExpense, buildJourney, buildOtherIncome } from '../../../dev/factories/bookkeeping';
import { buildInvoice } from '../../../dev/factories/invoices';
import { buildPayment } from '../../../dev/factories/payments';
import { buildAttendance, buildChild } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import { updateTaxYearChoices } from '../commands/bookkeeping';
import type { Database } from '../Database';
import { loadBooks } from './books';

const child = buildChild();
const invoice = buildInvoice(child);

function readBooks(database: Database, taxYear: TaxYear = 2026) {
  return database.read((reader) => loadBooks(reader, taxYear, TODAY));
}

async function getFigureByYear(database: Database, figure: Figure) {
  return {
    2025: getFigurePence(await readBooks(database, 2025), figure),
    2026: getFigurePence(await readBooks(database, 2026), figure),
  };
}

test('the example of £36,000 and a 40-hour register gives deductions of £5,652.00', async () => {
  const date = '2026-06-01';
  const database = await openSyncedDatabase({
    attendance: [0, 1, 2, 3].flatMap((dayIndex) => [
      buildAttendance(child, { date: addDays(date, dayIndex), start: '08:00', end: '15:00' }),
      buildAttendance(buildChild(), { date: addDays(date, dayIndex), start: '09:00', end: '18:00' }),
    ]),
    payment: [buildPayment(invoice, { date, amountPence: 2_400_000 })],
    councilPayment: [{ id: randomUUID(), date, termStart: '2026-04-01', amountPence: 1_200_000, reference: '' }],
    expense: [
      buildExpense({ date, category: 'heating', amountPence: 240_000 }),
      buildExpense({ date, category: 'housing', amountPence: 270_000 }),
    ],
    journey: [buildJourney({ date, milesHundredths: 180_000 })],
  });

  expect(getFigurePence(await readBooks(database), 'expenses')).toBe(565_200);
});

test('payments on 5 and 6 April fall in different years', async () => {
  const database = await openSyncedDatabase({
    payment: [
      buildPayment(invoice, { date: '2026-04-05', amountPence: 10_000 }),
      buildPayment(invoice, { date: '2026-04-06', amountPence: 25_000 }),
    ],
  });

  expect(await getFigureByYear(database, 'income')).toEqual({ 2025: 10_000, 2026: 25_000 });
});

test('100 miles on 5 April 2026 give £45, and on 6 April £55', async () => {
  const database = await openSyncedDatabase({
    journey: ['2026-04-05', '2026-04-06'].map((date) => buildJourney({ date, milesHundredths: 10_000 })),
  });

  expect(await getFigureByYear(database, 'mileage')).toEqual({ 2025: 4500, 2026: 5500 });
});

test('a refund lowers the year in which it was made, not the year of its payment', async () => {
  const overpayment = { date: '2026-04-01', amountPence: 10_500, refundDuePence: 500, refundedOn: '2026-04-10' };
  const database = await openSyncedDatabase({ payment: [buildPayment(invoice, overpayment)] });

  expect(await getFigureByYear(database, 'families')).toEqual({ 2025: 10_500, 2026: -500 });
});

test('a refund to a family that has left lowers income', async () => {
  const database = await openSyncedDatabase({
    refund: [{ id: randomUUID(), invoiceId: invoice.id, childId: child.id, date: TODAY, amountPence: 4000 }],
  });

  expect(getFigurePence(await readBooks(database), 'families')).toBe(-4000);
});

test('an excess that is not yet refunded is income', async () => {
  const database = await openSyncedDatabase({
    payment: [buildPayment(invoice, { amountPence: 10_500, refundDuePence: 500 })],
  });

  expect(getFigurePence(await readBooks(database), 'income')).toBe(10_500);
});

test('a reversed payment is not income', async () => {
  const database = await openSyncedDatabase({
    payment: [buildPayment(invoice, { amountPence: 10_000, reversedAt: '2027-01-12T09:00:00.000Z' })],
  });

  expect(getFigurePence(await readBooks(database), 'income')).toBe(0);
});

test('other income counts towards wear and tear only if it was for childcare', async () => {
  const database = await openSyncedDatabase({
    otherIncome: [buildOtherIncome(), buildOtherIncome({ amountPence: 100_000, isForChildcare: true })],
  });

  expect(getFigurePence(await readBooks(database), 'wearAndTear')).toBe(10_000);
});

test('recorded and outside income together can start Making Tax Digital', async () => {
  const database = await openSyncedDatabase({
    otherIncome: [buildOtherIncome({ date: '2025-01-10', amountPence: 3_000_000 })],
  });

  await database.write((writer) => updateTaxYearChoices(writer, 2024, { outsideIncomePence: 2_000_001 }));

  expect((await readBooks(database)).method).toBe('actualCosts');
});

test('an override of the hours applies to its own tax year only', async () => {
  const database = await openSyncedDatabase({});

  await database.write((writer) => updateTaxYearChoices(writer, 2025, { weeklyHours: 30 }));

  expect([(await readBooks(database, 2025)).weeklyHours, (await readBooks(database)).weeklyHours]).toEqual([30, 0]);
});

test('a visit without a check-out adds no hours', async () => {
  const database = await openSyncedDatabase({
    attendance: [buildAttendance(child, { date: '2027-01-04', start: '08:00' })],
  });

  expect((await readBooks(database)).workedDays).toEqual([]);
});

test('the worked time is the number of minutes that any visit covers', async () => {
  const visits = fc.array(fc.record({ start: fc.nat(2000), length: fc.integer({ min: 1, max: 700 }) }));
  const toInstant = (minute: number) => new Date(Date.UTC(2027, 0, 4, 0, minute)).toISOString();

  await fc.assert(
    fc.asyncProperty(visits, async (generatedVisits) => {
      const attendance = generatedVisits.map(({ start, length }) => {
        const times = { checkIn: toInstant(start), checkOut: toInstant(start + length) };
        return buildAttendance(child, { date: times.checkIn.slice(0, 10), start: '00:00' }, times);
      });
      const coveredMinutes = new Set(
        generatedVisits.flatMap(({ start, length }) => Array.from({ length }, (_, index) => start + index)),
      );

      const { workedDays } = await readBooks(await openSyncedDatabase({ attendance }));

      expect(sumBy(workedDays, (day) => day.minuteCount)).toBe(coveredMinutes.size);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('the business share of a category is the sum of its rounded expenses', async () => {
  const shares = fc.record({ amountPence: fc.integer({ min: 1, max: 100_000_000 }), businessPercent: fc.nat(100) });
  const expenses = fc.sample(shares, { seed: 2, numRuns: 200 }).map(buildExpense);
  const database = await openSyncedDatabase({ expense: expenses });

  expect(getFigurePence(await readBooks(database), 'food')).toBe(
    sumBy(expenses, (expense) => getPercentOf(expense.amountPence, expense.businessPercent)),
  );
});
