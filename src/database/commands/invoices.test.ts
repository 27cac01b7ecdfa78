import type { Invoice } from '@/types/api';
import { buildManualLine } from '../../../dev/factories/invoices';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { deleteDraft, saveDraft } from './invoices';

const FIELDS = {
  childId: 'child',
  periodStart: '2027-01-01',
  periodEnd: '2027-01-31',
  lines: [buildManualLine()],
  totalPence: 300,
};

async function openDatabaseWithInvoice(status: Invoice['status']) {
  const database = await openTestDatabase();
  const { id } = await database.write((writer) => writer.create('invoice', { ...FIELDS, status }));
  return { database, id };
}

test('saveDraft creates a new draft if the edited one was deleted', async () => {
  const { database, id } = await openDatabaseWithInvoice('draft');
  await database.write((writer) => deleteDraft(writer, id));

  await database.write((writer) => saveDraft(writer, id, FIELDS));

  expect(await database.read((reader) => reader.list('invoice'))).toMatchObject([{ totalPence: 300 }]);
});

test('saveDraft refuses a sent invoice', async () => {
  const { database, id } = await openDatabaseWithInvoice('sent');

  await expect(database.write((writer) => saveDraft(writer, id, FIELDS))).rejects.toThrow('no longer a draft');
});

test('deleteDraft refuses a sent invoice', async () => {
  const { database, id } = await openDatabaseWithInvoice('sent');

  await expect(database.write((writer) => deleteDraft(writer, id))).rejects.toThrow('no longer a draft');
});
