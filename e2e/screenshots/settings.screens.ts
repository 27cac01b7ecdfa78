import { createFamily, createParent } from '../../dev/api/accounts';
import { buildAttendance } from '../../dev/factories/records';
import { openTab } from '../support/openTab';
import { test } from '../support/screenFixtures';
import { openSettingsSection, pressButton } from '../support/settingsActions';

const SECTION_TITLES = {
  rates: 'Rates and terms',
  payments: 'Getting paid',
  'audit-log-empty': 'Audit log',
  export: 'Export',
  privacy: 'Your privacy',
  account: 'Account',
};

test('settings sections', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Your setting');
  await capture(page, 'settings');

  for (const [stateName, title] of Object.entries(SECTION_TITLES)) {
    await openSettingsSection(page, title);
    await capture(page, `settings-${stateName}`, ['landscape']);
  }
});

test('settings sections on one pane', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder, size: 'phone' });

  for (const [stateName, title] of Object.entries({ details: 'Your setting', ...SECTION_TITLES })) {
    await openSettingsSection(page, title);
    await capture(page, `settings-${stateName}`, ['portrait', 'phone']);
    await pressButton(page, 'Back');
  }
});

test('settings dialogs', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  await openSettingsSection(page, 'Your setting');
  await pressButton(page, 'Edit setting details');
  await page.getByLabel('Setting name').fill('');
  await pressButton(page, 'Save');
  await capture(page, 'settings-form-invalid');

  await pressButton(page, 'Cancel');
  await capture(page, 'settings-form-discard');
});

test('rates and bank details', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Rates and terms');
  await pressButton(page, 'Edit standard rates');
  await capture(page, 'settings-rates-form');
  await pressButton(page, 'Cancel');

  await openSettingsSection(page, 'Getting paid');
  await pressButton(page, 'Add bank details');
  await capture(page, 'settings-bank-form');
});

test('a failed export', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  await page.route('**/export.zip', (route) => route.abort());
  await openSettingsSection(page, 'Export');
  await pressButton(page, 'Export everything');
  await page.getByText('Export not completed').waitFor();
  await capture(page, 'settings-export-failed');
});

test('audit log', async ({ childminder, openDevice, capture }) => {
  const { child } = await createFamily(childminder);
  const visit = await childminder.api.create(
    'attendance',
    buildAttendance(child, { date: '2027-01-11', start: '08:00', end: '13:05' }),
  );
  await childminder.api.update('attendance', visit.id, { checkOut: '2027-01-11T13:20:00.000Z' });
  await childminder.api.delete('attendance', visit.id);
  const { page } = await openDevice({ account: childminder, size: 'phone' });

  await openSettingsSection(page, 'Audit log');
  await capture(page, 'settings-audit-log');
});

test('account dialogs', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  await openSettingsSection(page, 'Account');

  const buttonNames = {
    join: 'Join another setting',
    password: 'Change password',
    delete: 'Delete account',
    'sign-out': 'Sign out',
  };
  for (const [stateName, name] of Object.entries(buttonNames)) {
    await page.getByRole('button', { name }).click();
    await page.getByRole('dialog').waitFor();
    await capture(page, `account-${stateName}`);
    await pressButton(page, 'Cancel');
  }
});

test('parent account', async ({ childminder, inbox, openDevice, capture }) => {
  const { guardian } = await createFamily(childminder);
  const { page } = await openDevice({ account: await createParent(childminder, guardian, inbox) });

  await openTab(page, 'Account');
  await capture(page, 'parent-account');
});
