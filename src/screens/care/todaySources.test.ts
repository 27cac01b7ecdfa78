import { randomUUID } from 'node:crypto';
import type { RecordCatalog } from '@/types/api';
import { buildAccident, buildDose, buildPermission, buildSignature } from '../../../dev/factories/careRecords';
import { buildChild, buildSetting } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { listCareItems } from './todaySources';

const CONTEXT = { today: '2027-01-12', now: '2027-01-12T09:00:00.000Z', userId: randomUUID() };
const child = buildChild();

async function listTitles(records: { [Entity in keyof RecordCatalog]?: RecordCatalog[Entity][] }): Promise<string[]> {
  const database = await openSyncedDatabase({ setting: [buildSetting()], child: [child], ...records });
  const items = await database.read((reader) => listCareItems(reader, CONTEXT));
  return items.map(({ title }) => title);
}

test('shows a withdrawal from the previous evening', async () => {
  const permission = buildPermission(child, { withdrawnAt: '2027-01-11T21:00:00.000Z' });
  const signature = buildSignature('medicinePermission', permission);

  expect(await listTitles({ medicinePermission: [permission], signature: [signature] })).toEqual([
    'Permission withdrawn',
  ]);
});

test('shows a request that was declined', async () => {
  const permission = buildPermission(child, { isRequestedInApp: true, withdrawnAt: '2027-01-12T08:00:00.000Z' });

  expect(await listTitles({ medicinePermission: [permission] })).toEqual(['Permission not given']);
});

test('hides a refusal once the medicine has a newer permission', async () => {
  const declined = buildPermission(child, { isRequestedInApp: true, withdrawnAt: '2027-01-11T21:00:00.000Z' });
  const replacement = buildPermission(child, { savedAt: '2027-01-12T08:00:00.000Z' });

  expect(await listTitles({ medicinePermission: [declined, replacement] })).toEqual(['Waiting for permission']);
});

test('shows an early dose on the day that it is given', async () => {
  const dose = { ...buildDose(buildPermission(child), '2027-01-12T08:30:00.000Z'), isEarly: true };

  expect(await listTitles({ medicineDose: [dose] })).toEqual(['Doses too close together']);
});

test('shows an unsigned accident after nine weeks away', async () => {
  const accident = buildAccident(child, { occurredAt: '2026-11-10T10:00:00.000Z' });

  expect(await listTitles({ accident: [accident] })).toEqual(['Injury record to be signed']);
});
