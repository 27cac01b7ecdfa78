import type { Page } from '@playwright/test';
import { createFamily } from '../dev/api/accounts';
import { buildContact, buildProfile } from '../dev/factories/careRecords';
import { buildAttendance } from '../dev/factories/records';
import { TODAY } from '../dev/testTime';
import { fillFields } from './support/contractActions';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { openSettingsSection, pressButton } from './support/settingsActions';

async function openProfileTab(page: Page): Promise<void> {
  await openTab(page, 'Children');
  await page.getByRole('tab', { name: 'Profile' }).click();
}

/** Waits until text has synced to the screen behind the open dialog, then saves the dialog. */
async function saveAfterSync(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).first()).toBeAttached();
  await pressButton(page, 'Save');
}

test('a contact keeps a phone number that synced while its form was open', async ({ childminder, openDevice }) => {
  const { api } = childminder;
  const contact = await api.create('contact', buildContact((await createFamily(childminder)).child));
  const { page } = await openDevice({ account: childminder });
  await openProfileTab(page);
  await page.getByRole('button', { name: /^(Edit )?Jean Bell/ }).click();
  await fillFields(page, { Relationship: 'Nana' });

  await api.update('contact', contact.id, { phone: '07700 900999' });
  await saveAfterSync(page, '07700 900999');

  await expect.poll(() => api.list('contact')).toMatchObject([{ relationship: 'Nana', phone: '07700 900999' }]);
});

test('a profile keeps dietary needs that synced while its form was open', async ({ childminder, openDevice }) => {
  const { api } = childminder;
  const { child } = await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await openProfileTab(page);
  await pressButton(page, 'Change home, diet and doctor');
  await fillFields(page, { 'Home address': '4 Mill Lane' });

  await api.create('childProfile', buildProfile(child, { dietaryNeeds: 'Halal' }));
  await saveAfterSync(page, 'Halal');

  await expect.poll(() => api.list('childProfile')).toMatchObject([{ address: '4 Mill Lane', dietaryNeeds: 'Halal' }]);
});

test('the setting keeps a rate that synced while its form was open', async ({ childminder, openDevice }) => {
  const { api, setting } = childminder;
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Rates and terms');
  await pressButton(page, 'Edit standard rates');
  await fillFields(page, { 'Payment terms': '14' });

  await api.update('setting', setting.id, { defaultRatePence: 725 });
  await saveAfterSync(page, '£7.25');

  await expect.poll(() => api.list('setting')).toMatchObject([{ paymentTermsDays: 14, defaultRatePence: 725 }]);
});

test('a visit keeps a check-out that synced while its form was open', async ({ childminder, openDevice }) => {
  const { api } = childminder;
  const { child } = await createFamily(childminder);
  const visit = await api.create('attendance', buildAttendance(child, { date: TODAY, start: '08:00' }));
  const { page } = await openDevice({ account: childminder });
  await page.getByRole('button', { name: /^More for Amara/ }).click();
  await page.getByText(/^Edit visit/).click();
  await page.getByRole('textbox', { name: 'Check-in time' }).fill('08:15');

  const checkOut = `${TODAY}T08:47:00.000Z`;
  await api.update('attendance', visit.id, { checkOut, collectedBy: 'Dad' });
  await expect(page.getByText('08:47').first()).toBeAttached();
  await pressButton(page, 'Save attendance');

  await expect
    .poll(() => api.list('attendance'))
    .toMatchObject([{ checkIn: `${TODAY}T08:15:00.000Z`, checkOut, collectedBy: 'Dad' }]);
});
