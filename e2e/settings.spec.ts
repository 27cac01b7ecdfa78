import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { createFamily } from '../dev/api/accounts';
import { buildAttendance } from '../dev/factories/records';
import { VIEWPORTS } from './support/Device';
import { expect, test } from './support/fixtures';
import { openSettingsSection, pressButton } from './support/settingsActions';

test('bank details that are saved offline reach the server as digits', async ({ childminder, openDevice }) => {
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openSettingsSection(page, 'Getting paid');
  await device.goOffline();

  await pressButton(page, 'Add bank details');
  await page.getByLabel('Name on the account').fill('Maya Collins');
  await page.getByLabel('Sort code').fill('20 00 00');
  await page.getByLabel('Account number').fill('1234 5678');
  await pressButton(page, 'Save');
  await expect(page.getByText('20-00-00')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(() => childminder.api.list('setting'))
    .toMatchObject([{ bankSortCode: '200000', bankAccountNumber: '12345678' }]);
});

test('an invalid rate keeps its text and receives focus', async ({ childminder, openDevice }) => {
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  await openSettingsSection(page, 'Rates and terms');
  await pressButton(page, 'Edit standard rates');
  const rateInput = page.getByRole('textbox', { name: 'Hourly rate' });

  await rateInput.fill('100.01');
  await pressButton(page, 'Save');

  await expect(page.getByText('Enter an amount from £0.00 to £100.00.')).toBeVisible();
  await expect(rateInput).toHaveValue('100.01');
  await expect(rateInput).toBeFocused();
});

test('a new rate can be applied to uninvoiced visits', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.create(
    'attendance',
    buildAttendance(child, { date: '2027-01-11', start: '08:00', end: '13:05' }),
  );
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Rates and terms');

  await pressButton(page, 'Edit standard rates');
  await page.getByRole('textbox', { name: 'Hourly rate' }).fill('£6.5');
  await pressButton(page, 'Save');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Update/ })
    .click();

  await expect.poll(() => childminder.api.list('attendance')).toMatchObject([{ ratePence: 650 }]);
});

test('typed text survives a rotation to one pane', async ({ childminder, openDevice }) => {
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Your setting');
  await pressButton(page, 'Edit setting details');
  await page.getByLabel('Setting name').fill('Acorn Lodge');

  await page.setViewportSize(VIEWPORTS.portrait);
  await expect(page.getByText('Address and phone')).toBeHidden();

  await expect(page.getByLabel('Setting name')).toHaveValue('Acorn Lodge');
});

test('turning reminders off reaches the server', async ({ childminder, openDevice }) => {
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Getting paid');

  await page.getByRole('switch', { name: 'Overdue reminders' }).click();

  await expect.poll(() => childminder.api.list('setting')).toMatchObject([{ remindersEnabled: false }]);
});

test('the audit log shows a corrected visit', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  const visit = await childminder.api.create(
    'attendance',
    buildAttendance(child, { date: '2027-01-11', start: '08:00', end: '13:05' }),
  );
  await childminder.api.update('attendance', visit.id, { checkOut: '2027-01-11T13:20:00.000Z' });
  const { page } = await openDevice({ account: childminder });

  await openSettingsSection(page, 'Audit log');

  await expect(page.getByText('from Mon 11 Jan 08:00–13:05 to Mon 11 Jan 08:00–13:20')).toBeVisible();
});

test('the export shares a ZIP archive that holds the records', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Export');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export everything')]);

  const entries = Object.values(unzipSync(readFileSync(await download.path())));
  expect(download.suggestedFilename()).toBe('wellies-export-2027-01-12.zip');
  expect(Buffer.concat(entries).toString()).toContain(child.id);
});
