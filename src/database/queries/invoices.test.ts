import type { Invoice } from '@/types/api';
import { buildInvoice } from '../../../dev/factories/invoices';
import { buildPayment } from '../../../dev/factories/payments';
import { buildChild } from '../../../dev/factories/records';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { reversePayment } from '../commands/payments';
import type { Database } from '../Database';
import { storeServerRecords } from '../serverRecords';
import { getInvoiceTotals, listInvoices, type InvoiceFilter, type InvoiceStatusFilter } from './invoices';

const TODAY = '2027-01-12';
const amara = buildChild();
const zoe = buildChild({ firstName: 'Zoë' });

const INVOICES: Invoice[] = [
  buildInvoice(amara, { number: 'INV-9997', status: 'sent', totalPence: 0, dueDate: '2027-01-01' }),
  buildInvoice(amara, { number: 'INV-9998', status: 'void', totalPence: 9000, dueDate: '2027-01-01' }),
  buildInvoice(zoe, { number: 'INV-9999', status: 'sent', totalPence: 2000, dueDate: '2027-01-11' }),
  buildInvoice(amara, { number: 'INV-10000', status: 'sent', totalPence: 500, dueDate: TODAY }),
  buildInvoice(amara),
];

async function openDatabaseWithInvoices() {
  const database = await openTestDatabase();
  await database.write(async (writer) => {
    await writer.createMany('child', [amara, zoe]);
    await writer.createMany('invoice', INVOICES);
  });
  return database;
}

async function listNumbers(filter: Partial<InvoiceFilter>) {
  const database = await openDatabaseWithInvoices();
  const invoices = await database.read((reader) =>
    listInvoices(reader, { status: 'all', searchText: '', today: TODAY, ...filter }, 30),
  );
  return invoices.map((invoice) => invoice.number);
}

test('lists an unnumbered draft first, then the highest number', async () => {
  expect(await listNumbers({})).toEqual([undefined, 'INV-10000', 'INV-9999', 'INV-9998', 'INV-9997']);
});

test('filters by status', async () => {
  expect(await listNumbers({ status: 'void' })).toEqual(['INV-9998']);
});

test('filters to invoices with a balance past their due date', async () => {
  expect(await listNumbers({ status: 'overdue' })).toEqual(['INV-9999']);
});

test.each(['zoe', ' inv 9999 ', '9999'])('finds an invoice by "%s"', async (searchText) => {
  expect(await listNumbers({ searchText })).toEqual(['INV-9999']);
});

test('treats % in a search as text', async () => {
  expect(await listNumbers({ searchText: '%' })).toEqual([]);
});

test('totals only sent invoices', async () => {
  const database = await openDatabaseWithInvoices();

  const totals = await database.read((reader) => getInvoiceTotals(reader, TODAY));

  expect(totals).toEqual({ outstandingPence: 2500, overduePence: 2000, receivedThisMonthPence: 0 });
});

describe('before a change of payments has synced', () => {
  const invoice = buildInvoice(amara, { number: 'INV-0001', status: 'sent', totalPence: 2000, dueDate: '2027-01-11' });
  const payment = buildPayment(invoice);

  async function openDatabaseWithUnsentPayment() {
    const database = await openTestDatabase();
    await database.write(async (writer) => {
      await storeServerRecords(writer, [{ entity: 'invoice', id: invoice.id, revision: 1, fields: invoice }]);
      await writer.create('payment', payment);
    });
    return database;
  }

  async function openDatabaseWithUnsentReversal() {
    const database = await openTestDatabase();
    await database.write(async (writer) => {
      await storeServerRecords(writer, [
        { entity: 'invoice', id: invoice.id, revision: 1, fields: { ...invoice, status: 'paid', paidPence: 2000 } },
        { entity: 'payment', id: payment.id, revision: 1, fields: payment },
      ]);
      await reversePayment(writer, payment.id, '2027-01-12T09:00:00.000Z');
    });
    return database;
  }

  function listByStatus(database: Database, status: InvoiceStatusFilter) {
    return database.read((reader) => listInvoices(reader, { status, searchText: '', today: TODAY }, 30));
  }

  test.each([
    ['paid', 1],
    ['sent', 0],
    ['overdue', 0],
  ] as const)('a full payment leaves the %s filter with %i invoices', async (status, expectedCount) => {
    const database = await openDatabaseWithUnsentPayment();

    expect(await listByStatus(database, status)).toHaveLength(expectedCount);
  });

  test.each([
    ['paid', 0],
    ['sent', 1],
    ['overdue', 1],
  ] as const)('a reversal leaves the %s filter with %i invoices', async (status, expectedCount) => {
    const database = await openDatabaseWithUnsentReversal();

    expect(await listByStatus(database, status)).toHaveLength(expectedCount);
  });

  test('a reversal returns the balance to the totals', async () => {
    const database = await openDatabaseWithUnsentReversal();

    const totals = await database.read((reader) => getInvoiceTotals(reader, TODAY));

    expect(totals).toMatchObject({ outstandingPence: 2000, overduePence: 2000 });
  });
});
