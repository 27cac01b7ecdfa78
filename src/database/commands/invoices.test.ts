import { buildDraft } from '@/domain/billing/buildDraft';
import type { Invoice } from '@/types/api';
import { buildInvoice, buildManualLine } from '../../../dev/factories/invoices';
import { buildAttendance, buildChild, buildSetting } from '../../../dev/factories/records';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { deleteDraft, deleteDraftIfEmpty, saveDraft } from './invoices';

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

describe('deleteDraftIfEmpty', () => {
  const child = buildChild();
  const visit = buildAttendance(child, { date: '2027-01-11', start: '08:00', end: '13:00' });
  const period = { start: visit.date, end: visit.date };
  const { fields } = buildDraft({ childId: child.id, period, attendance: [visit] });
  const billedVisit = { ...visit, invoiceId: 'other' };

  test.each([
    ['deletes a draft whose visit another invoice has billed', billedVisit, [], 0],
    ['keeps a draft whose visit is unbilled', visit, [], 1],
    ['keeps a draft with a manual line', billedVisit, [buildManualLine()], 1],
  ])('%s', async (_, attendance, manualLines, expectedCount) => {
    const draft = buildInvoice(child, { ...fields, lines: [...fields.lines, ...manualLines] });
    const records = { setting: [buildSetting()], child: [child], attendance: [attendance], invoice: [draft] };
    const database = await openSyncedDatabase(records);

    await database.write((writer) => deleteDraftIfEmpty(writer, draft.id, '2027-01-12'));

    expect(await database.read((reader) => reader.list('invoice'))).toHaveLength(expectedCount);
  });
});
