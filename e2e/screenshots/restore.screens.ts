import type { Page } from '@playwright/test';
import type { PullResponse, SyncRecord } from '@/types/api';
import { createFamily, type Childminder } from '../../dev/api/accounts';
import { buildInvoice } from '../../dev/factories/invoices';
import { buildObservation } from '../../dev/factories/observations';
import { buildAttendance } from '../../dev/factories/records';
import type { Device } from '../support/Device';
import { getEnvironment } from '../support/environment';
import { expect, test } from '../support/screenFixtures';

const BACKUP_REVISION = 1000;

/** Answers one pull with a full one that is changed by overrides. A real restore would affect every other test. */
async function replaceNextPull(page: Page, { api }: Childminder, overrides: Partial<PullResponse>): Promise<void> {
  const fullPull = (await (await api.request('/sync')).json()) as PullResponse;
  const json = { ...fullPull, ...overrides, records: [...fullPull.records, ...(overrides.records ?? [])] };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${getEnvironment().apiUrl}/sync?*`, (route) => route.fulfill({ json, headers }), { times: 1 });
}

function toLostRecord(entity: string, fields: { id: string }): SyncRecord {
  return { entity, id: fields.id, revision: BACKUP_REVISION + 1, fields };
}

async function reconnectDevice(device: Device): Promise<void> {
  await device.goOffline();
  await device.goOnline();
}

test('records to put back after a restore', async ({ childminder, openDevice, capture }) => {
  const { child } = await createFamily(childminder);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await expect(page.getByText('Amara O.')).toBeVisible();
  const records = [
    toLostRecord('child', { ...child, firstName: 'Amara-Rose' } as typeof child),
    toLostRecord('attendance', buildAttendance(child, { date: '2027-01-08', start: '08:00', end: '13:00' })),
    toLostRecord('attendance', buildAttendance(child, { date: '2027-01-11', start: '08:00', end: '13:00' })),
    toLostRecord('observation', buildObservation(child)),
    toLostRecord('invoice', buildInvoice(child, { status: 'sent', number: 'INV-0007', dueDate: '2027-01-19' })),
  ];
  await replaceNextPull(page, childminder, { records });
  await reconnectDevice(device);
  await expect(page.getByText('Amara-Rose O.')).toBeVisible();
  await replaceNextPull(page, childminder, { reset: 'databaseRestored', backupRevision: BACKUP_REVISION });
  await reconnectDevice(device);

  await page.getByText('5 records need uploading again').click();
  await expect(page.getByText('5 records to put back')).toBeVisible();
  await capture(page, 'restore-offer');

  await page.getByRole('button', { name: 'Upload records' }).click();
  await expect(page.getByText('Only on this device')).toBeVisible();
  await capture(page, 'restore-kept');

  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('Everything is back')).toBeVisible();
  await capture(page, 'restore-done');
});
