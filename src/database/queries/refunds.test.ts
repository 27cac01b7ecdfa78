import { randomUUID } from 'node:crypto';
import type { Child, Invoice, Pence } from '@/types/api';
import { buildInvoice, buildManualLine } from '../../../dev/factories/invoices';
import { buildChild } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { listLeaverCredits } from './refunds';

const child = buildChild();
const finalInvoice = buildInvoice(child, {
  status: 'sent',
  lines: [
    buildManualLine({ category: 'deduction', unitPence: -30_000 }),
    buildManualLine({ category: 'refund', unitPence: 30_000 }),
  ],
});

function buildUnpaidInvoice(billedChild: Child, unitPence: Pence): Invoice {
  return buildInvoice(billedChild, { status: 'sent', lines: [buildManualLine({ unitPence })], paidPence: 0 });
}

test.each([
  ['no unpaid invoice', [], 30_000],
  ['£100.00 unpaid', [buildUnpaidInvoice(child, 10_000)], 20_000],
  ['£500.00 unpaid', [buildUnpaidInvoice(child, 50_000)], 0],
  ['another child’s unpaid invoice', [buildUnpaidInvoice(buildChild(), 10_000)], 30_000],
])('computes the refund due on a credit of £300.00 with %s', async (_, otherInvoices, expectedPence) => {
  const database = await openSyncedDatabase({ invoice: [finalInvoice, ...otherInvoices] });

  expect(await database.read(listLeaverCredits)).toMatchObject([{ refundDuePence: expectedPence }]);
});

test('omits a credit whose refund is recorded', async () => {
  const refund = {
    id: randomUUID(),
    invoiceId: finalInvoice.id,
    childId: child.id,
    date: '2027-01-12',
    amountPence: 30_000,
  };
  const database = await openSyncedDatabase({ invoice: [finalInvoice], refund: [refund] });

  expect(await database.read(listLeaverCredits)).toEqual([]);
});
