import type { Figure } from '@/domain/bookkeeping/figures';
import { getTaxYearRange } from '@/domain/tax/taxYear';
import { buildExpense, buildJourney, buildOtherIncome } from '../../../dev/factories/bookkeeping';
import { buildInvoice } from '../../../dev/factories/invoices';
import { buildPayment } from '../../../dev/factories/payments';
import { buildChild } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { listBookEntries } from './bookEntries';

const invoice = buildInvoice(buildChild());

async function listEntries(figure: Figure, limit?: number): Promise<string[]> {
  const database = await openSyncedDatabase({
    invoice: [invoice],
    payment: [buildPayment(invoice, { date: '2026-05-01', refundDuePence: 500, refundedOn: '2026-10-01' })],
    otherIncome: [buildOtherIncome({ date: '2026-06-01' })],
    expense: [
      buildExpense({ date: '2026-04-05' }),
      buildExpense({ date: '2026-07-01' }),
      buildExpense({ date: '2026-08-01', category: 'heating' }),
    ],
    journey: [buildJourney({ date: '2026-09-01' })],
  });
  const entries = await database.read((reader) =>
    listBookEntries(reader, { figure, range: getTaxYearRange(2026) }, limit),
  );
  return entries.map(({ kind, record }) => `${record.date} ${kind}`);
}

test.each([
  ['income', ['2026-10-01 refund', '2026-06-01 otherIncome', '2026-05-01 payment']],
  ['wearAndTear', ['2026-10-01 refund', '2026-05-01 payment']],
  ['otherIncome', ['2026-06-01 otherIncome']],
  ['expenses', ['2026-09-01 journey', '2026-08-01 expense', '2026-07-01 expense']],
  ['heating', ['2026-08-01 expense']],
] as const)('lists the records behind %s, newest first', async (figure, expectedEntries) => {
  expect(await listEntries(figure)).toEqual(expectedEntries);
});

test('the limit keeps the newest records of any kind', async () => {
  expect(await listEntries('profit', 2)).toEqual(['2026-10-01 refund', '2026-09-01 journey']);
});
