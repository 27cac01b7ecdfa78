import type { Page } from '@playwright/test';
import { createChildminder, createFamily, createParent, logIn } from '../dev/api/accounts';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { openSettingsSection, pressButton } from './support/settingsActions';
import { signIn } from './support/signIn';

const NEW_PASSWORD = 'splashing-about';

async function submitAccountDeletion(page: Page, password: string): Promise<void> {
  await pressButton(page, 'Delete account');
  await page.getByLabel('Your password').fill(password);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}

test('signing out counts unsent changes and can be cancelled', async ({ childminder, openDevice }) => {
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openSettingsSection(page, 'Getting paid');
  await device.goOffline();
  await page.getByRole('switch', { name: 'Overdue reminders' }).click();
  await openSettingsSection(page, 'Account');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog', { name: '1 change not sent yet' })).toBeVisible();
  await pressButton(page, 'Stay signed in');
  await device.goOnline();

  await expect.poll(() => childminder.api.list('setting')).toMatchObject([{ remindersEnabled: false }]);
});

test('signing out persists across a restart', async ({ childminder, openDevice }) => {
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openSettingsSection(page, 'Account');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('Welcome back').waitFor();
  await device.restart();

  await expect(page.getByText('Welcome back')).toBeVisible();
});

test('signing out anyway discards the unsent change', async ({ childminder, openDevice }) => {
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openSettingsSection(page, 'Getting paid');
  await device.goOffline();
  await page.getByRole('switch', { name: 'Overdue reminders' }).click();
  await openSettingsSection(page, 'Account');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
  await page.getByText('Welcome back').waitFor();
  await device.goOnline();
  await signIn(page, childminder.credentials.email, childminder.credentials.password);

  await openSettingsSection(page, 'Getting paid');
  await expect(page.getByRole('switch', { name: 'Overdue reminders' })).toBeChecked();
});

test('a changed password signs in', async ({ api, childminder, openDevice }) => {
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Account');

  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill(childminder.credentials.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Change password');
  await expect(page.getByText('Password changed')).toBeVisible();

  const account = await logIn(api, { ...childminder.credentials, password: NEW_PASSWORD });
  expect(account.session.user.id).toBe(childminder.session.user.id);
});

test('a wrong password does not delete the account', async ({ childminder, openDevice }) => {
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Account');

  await submitAccountDeletion(page, NEW_PASSWORD);

  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  expect(await childminder.api.list('setting')).toHaveLength(1);
});

test('a parent deletes their account', async ({ api, childminder, inbox, openDevice }) => {
  const { guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  const { page } = await openDevice({ account: parent, size: 'phone' });
  await openTab(page, 'Account');

  await submitAccountDeletion(page, parent.credentials.password);

  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect(logIn(api, parent.credentials)).rejects.toThrow('invalid_credentials');
});

test('a childminder deletes her account', async ({ api, childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Account');

  await submitAccountDeletion(page, childminder.credentials.password);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(logIn(api, childminder.credentials)).rejects.toThrow('invalid_credentials');
});

test('a parent whose access was revoked signs in and rejoins with a new code', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  const usedCode = await inbox.waitForCode(guardian.email);
  await childminder.api.post('/auth/revoke-invite', { body: { guardianId: guardian.id } });
  await childminder.api.post('/auth/invite', { body: { guardianId: guardian.id } });
  await expect.poll(() => inbox.waitForCode(guardian.email)).not.toBe(usedCode);
  const { page } = await openDevice({ size: 'phone' });

  await signIn(page, parent.credentials.email, parent.credentials.password);
  await expect(page.getByText(/your access has ended/)).toBeVisible();
  await page.getByRole('button', { name: /^I’m a parent or carer/ }).click();
  await page.getByRole('textbox', { name: 'Invitation code' }).fill(await inbox.waitForCode(guardian.email));
  await pressButton(page, 'Join');

  await expect(page.getByText('Hello, Ngozi')).toBeVisible();
});

test('a parent whose access was revoked deletes their account', async ({ api, childminder, inbox, openDevice }) => {
  const { guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  await childminder.api.post('/auth/revoke-invite', { body: { guardianId: guardian.id } });
  const { page } = await openDevice({ size: 'phone' });
  await signIn(page, parent.credentials.email, parent.credentials.password);

  await submitAccountDeletion(page, parent.credentials.password);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(logIn(api, parent.credentials)).rejects.toThrow('invalid_credentials');
});

test('a childminder joins another setting as a parent and switches back', async ({
  api,
  childminder,
  inbox,
  openDevice,
}) => {
  const otherChildminder = await createChildminder(api, { name: 'Acorn Lodge' });
  const { guardian } = await createFamily(otherChildminder);
  await otherChildminder.api.post('/auth/invite', { body: { guardianId: guardian.id } });
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Account');

  await page.getByRole('button', { name: 'Join another setting' }).click();
  await page.getByLabel('Invitation code', { exact: true }).fill(await inbox.waitForCode(guardian.email));
  await pressButton(page, 'Join');
  await page.getByRole('tab', { name: 'Account', exact: true }).click();
  await pressButton(page, `${childminder.setting.name}, Childminder`);

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
