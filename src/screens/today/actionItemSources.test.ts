import { randomUUID } from 'node:crypto';
import type { InvoiceEvent, RecordCatalog } from '@/types/api';
import { buildDose, buildPermission } from '../../../dev/factories/careRecords';
import { buildInvoice } from '../../../dev/factories/invoices';
import { buildAttendance, buildChild, buildGuardian, buildSetting } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { DEFAULT_NOW, TODAY } from '../../../dev/testTime';
import { listActionItems } from './actionItemSources';

const CONTEXT = { today: TODAY, now: DEFAULT_NOW, userId: randomUUID() };
const child = buildChild();

async function listTitles(records: { [Entity in keyof RecordCatalog]?: RecordCatalog[Entity][] }): Promise<string[]> {
  const database = await openSyncedDatabase({ setting: [buildSetting()], child: [child], ...records });
  const items = await database.read((reader) => listActionItems(reader, CONTEXT));
  return items.map(({ title }) => title);
}

function buildSentInvoice(eventKinds: InvoiceEvent['kind'][]) {
  const events = eventKinds.map((kind) => ({ kind, occurredAt: DEFAULT_NOW, recipientNames: ['Ngozi Okafor'] }));
  return buildInvoice(child, { status: 'sent', number: 'INV-0001', dueDate: '2027-01-19', events });
}

test('orders items by urgency across sources', async () => {
  const permission = buildPermission(child);

  const titles = await listTitles({
    medicineDose: [
      buildDose(permission, '2027-01-11T12:00:00.000Z'),
      { ...buildDose(permission, '2027-01-12T08:30:00.000Z'), isEarly: true },
    ],
    renewal: [{ id: randomUUID(), name: 'Insurance', dueDate: '2027-01-10' }],
    attendance: [buildAttendance(child, { date: '2027-01-11', start: '08:00' })],
  });

  expect(titles).toEqual(['Doses too close together', 'Missing check-out', 'Renew: Insurance', 'Dose to be signed']);
});

test('lists an undelivered invitation', async () => {
  const guardian = buildGuardian({ inviteStatus: 'invited', inviteFailedAt: DEFAULT_NOW });

  expect(await listTitles({ guardian: [guardian] })).toEqual(['Invitation didn’t arrive']);
});

test('lists an undelivered invoice', async () => {
  const invoice = buildSentInvoice(['sent', 'deliveryFailed']);

  expect(await listTitles({ invoice: [invoice] })).toEqual(['INV-0001 didn’t arrive']);
});

test('omits an undelivered invoice once it has been resent', async () => {
  const invoice = buildSentInvoice(['sent', 'deliveryFailed', 'resent']);

  expect(await listTitles({ invoice: [invoice] })).toEqual([]);
});
