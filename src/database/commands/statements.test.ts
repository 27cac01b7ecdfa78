import { matchCredits } from '@/domain/statement/matchCredits';
import { readStatement } from '@/domain/statement/readStatement';
import type { Invoice } from '@/types/api';
import { buildInvoice } from '../../../dev/factories/invoices';
import { buildChild } from '../../../dev/factories/records';
import { buildStatementFile } from '../../../dev/factories/statements';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import type { Database } from '../Database';
import { getLedger } from '../queries/statements';
import { reversePayment } from './payments';
import { recordMatches } from './statements';

const SENT_AT = '2027-01-01T09:00:00.000Z';
const ROW = '04/01/2027,OKAFOR INV 12,50.00';
const child = buildChild();
const invoice: Invoice = {
  ...buildInvoice(child),
  status: 'sent',
  number: 'INV-0012',
  sentAt: SENT_AT,
  totalPence: 50_000,
  paidPence: 0,
};

const openDatabase = () => openSyncedDatabase({ child: [child], invoice: [invoice] });
const listPayments = (database: Database) => database.read((reader) => reader.list('payment'));

async function matchRows(database: Database, rows: string[]) {
  const { credits } = await readStatement(buildStatementFile(rows));
  return matchCredits(credits, await database.read(getLedger));
}

async function importRows(database: Database, rows: string[]) {
  const matches = await matchRows(database, rows);
  await database.write((writer) => recordMatches(writer, matches));
}

async function openDatabaseWithReversal() {
  const database = await openDatabase();
  await importRows(database, [ROW]);
  const [payment] = await listPayments(database);
  await database.write((writer) => reversePayment(writer, payment?.id ?? '', SENT_AT));
  return database;
}

test('records two identical payments', async () => {
  const database = await openDatabase();

  await importRows(database, [ROW, ROW]);

  expect(await listPayments(database)).toHaveLength(2);
});

test('records only the new row of an overlapping statement', async () => {
  const database = await openDatabase();
  await importRows(database, ['02/01/2027,OKAFOR INV 12,50.00', ROW]);

  await importRows(database, [ROW, '05/01/2027,OKAFOR INV 12,50.00']);

  expect(await listPayments(database)).toHaveLength(3);
});

test('creates the same payment on two devices', async () => {
  const tablet = await openDatabase();
  const phone = await openDatabase();

  await importRows(tablet, [ROW]);
  await importRows(phone, [ROW]);

  expect(await listPayments(phone)).toEqual(await listPayments(tablet));
});

test('asks before recording a reversed row again', async () => {
  const database = await openDatabaseWithReversal();

  expect(await matchRows(database, [ROW])).toMatchObject([{ status: 'uncertain', uncertainty: 'reversed' }]);
});

test('records a reversed row again once it is confirmed', async () => {
  const database = await openDatabaseWithReversal();

  await importRows(database, [ROW]);

  expect((await listPayments(database)).filter(({ reversedAt }) => reversedAt === null)).toHaveLength(1);
});

test('saves no payment if one of them fails', async () => {
  const database = await openDatabase();
  const matches = await matchRows(database, [ROW, ROW]);
  const brokenMatches = matches.map((match, index) => ({
    ...match,
    allocations: match.allocations.map((allocation) =>
      index === 0 ? allocation : { ...allocation, invoice: { ...allocation.invoice, id: child.id } },
    ),
  }));

  await expect(database.write((writer) => recordMatches(writer, brokenMatches))).rejects.toThrow();

  expect(await listPayments(database)).toEqual([]);
});
