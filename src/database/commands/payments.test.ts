import { UserFacingError } from '@/domain/UserFacingError';
import type { Invoice } from '@/types/api';
import { buildInvoice } from '../../../dev/factories/invoices';
import { buildChild } from '../../../dev/factories/records';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import type { Database } from '../Database';
import { storeBatchResults, takeBatch } from '../outbox/uploadBatches';
import { applyLocalPayments, listInvoicePayments } from '../queries/payments';
import { storeServerRecords } from '../serverRecords';
import { markInvoicePaid, recordPayment, reversePayment } from './payments';

const NOW = '2027-01-12T09:00:00.000Z';
const DETAILS = { date: '2027-01-12', method: 'cash', reference: '' } as const;
const draft = buildInvoice(buildChild());
const invoice: Invoice = { ...draft, status: 'sent', sentAt: NOW, totalPence: 53_500, paidPence: 0 };

async function openDatabase(storedInvoice = invoice): Promise<Database> {
  const database = await openTestDatabase();
  await database.write((writer) =>
    storeServerRecords(writer, [{ entity: 'invoice', id: storedInvoice.id, revision: 1, fields: storedInvoice }]),
  );
  return database;
}

const markPaid = (database: Database) => database.write((writer) => markInvoicePaid(writer, invoice.id, DETAILS));
const listPayments = (database: Database) => database.read((reader) => listInvoicePayments(reader, invoice.id));
const recordAmount = (database: Database, amountPence: number) =>
  database.write((writer) => recordPayment(writer, invoice.id, { ...DETAILS, amountPence }));

test('a payment counts towards the invoice before it is uploaded', async () => {
  const database = await openDatabase();

  await recordAmount(database, 40_000);

  expect(await database.read((reader) => applyLocalPayments(reader, [invoice]))).toMatchObject([{ paidPence: 40_000 }]);
});

test('two equal part payments both count', async () => {
  const database = await openDatabase();

  await recordAmount(database, 10_000);
  await recordAmount(database, 10_000);

  expect(await listPayments(database)).toHaveLength(2);
});

test('a payment for a draft is refused', async () => {
  const database = await openDatabase(draft);

  await expect(recordAmount(database, 100)).rejects.toThrow(UserFacingError);
});

test('marking paid records the balance', async () => {
  const database = await openDatabase();
  await recordAmount(database, 40_000);

  await markPaid(database);

  expect(await listPayments(database)).toMatchObject([{ amountPence: 40_000 }, { amountPence: 13_500 }]);
});

test('marking paid three times records one payment', async () => {
  const database = await openDatabase();

  await Promise.all([markPaid(database), markPaid(database), markPaid(database)]);

  expect(await listPayments(database)).toHaveLength(1);
});

test('marking paid gives the same id on a device that has missed a part payment', async () => {
  const [currentDatabase, staleDatabase] = [await openDatabase(), await openDatabase()];
  await recordAmount(currentDatabase, 40_000);

  await Promise.all([markPaid(currentDatabase), markPaid(staleDatabase)]);

  const [[, currentPayment], [stalePayment]] = [await listPayments(currentDatabase), await listPayments(staleDatabase)];
  expect(stalePayment.id).toBe(currentPayment.id);
});

test('marking paid after a reversal records a new payment', async () => {
  const database = await openDatabase();
  await markPaid(database);
  const [mistake] = await listPayments(database);
  await database.write((writer) => reversePayment(writer, mistake.id, NOW));

  await markPaid(database);

  expect(await listPayments(database)).toMatchObject([{ reversedAt: NOW }, { reversedAt: null, amountPence: 53_500 }]);
});

test('marking paid is refused while a rejected attempt is in the outbox', async () => {
  const database = await openDatabase();
  await markPaid(database);
  await database.write(async (writer) => {
    const batch = await takeBatch(writer);
    await storeBatchResults(writer, batch, [{ mutationId: batch[0].mutationId, status: 'rejected' }]);
  });

  await expect(markPaid(database)).rejects.toThrow(UserFacingError);
});
