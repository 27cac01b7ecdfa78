import { createFamily, logIn, TEST_PASSWORD } from '../dev/api/accounts';
import { buildUniqueEmail } from '../dev/factories/records';
import { getEnvironment } from './support/environment';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('acceptance check 1: a new childminder signs up, completes setup and sees the empty state', async ({
  openDevice,
}) => {
  const { page } = await openDevice();

  await page.getByRole('button', { name: /I’m a childminder/ }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(buildUniqueEmail('maya'));
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Setting name' }).fill('Maya’s Little Explorers');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya Collins');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('3');
  await page.getByRole('textbox', { name: 'Hourly rate' }).fill('£6');
  await page.getByRole('button', { name: 'Save and start' }).click();

  await expect(page.getByRole('button', { name: 'Add your first child' })).toBeVisible();
  await expect(page.getByText('0/3')).toBeVisible();
});

test('a returning childminder signs in with her email as she typed it', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice();

  await signIn(page, ` ${childminder.credentials.email.toUpperCase()} `, TEST_PASSWORD);

  await expect(page.getByText('Amara O.')).toBeVisible();
});

test('a wrong password is explained and the email is kept', async ({ childminder, openDevice }) => {
  const { page } = await openDevice();

  await signIn(page, childminder.credentials.email, 'not-her-password');

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(childminder.credentials.email);
});

test('a forgotten password is reset with the mailed code', async ({ childminder, inbox, openDevice }) => {
  const { email } = childminder.credentials;
  const { page } = await openDevice({ size: 'phone' });

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgotten your password?' }).click();
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await inbox.waitForCode(email));
  await page.getByRole('textbox', { name: 'New password' }).fill('a-new-password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('button', { name: 'Add your first child' })).toBeVisible();
});

test('a check-in made before a 401 uploads after the next sign-in', async ({ childminder, api, openDevice }) => {
  await createFamily(childminder);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await expect(page.getByText('Amara O.')).toBeVisible();
  await device.goOffline();
  await page.getByText('Amara O.').click();
  await page.getByRole('button', { name: /^Check in at/ }).click();
  await expect(page.getByText('Offline – 1 change waiting')).toBeVisible();
  await childminder.api.post('/auth/logout');

  await device.goOnline();
  await expect(page.getByText('Please sign in again.')).toBeVisible();
  await signIn(page, childminder.credentials.email, TEST_PASSWORD);

  const account = await logIn(api, childminder.credentials);
  await expect.poll(() => account.api.list('attendance')).toHaveLength(1);
});

test('a childminder whose first sync fails can sign out', async ({ childminder, openDevice }) => {
  const { page, context } = await openDevice();
  await context.route(`${getEnvironment().apiUrl}/sync*`, (route) => route.abort());
  await signIn(page, childminder.credentials.email, TEST_PASSWORD);
  await page.getByText('Connect to the internet to finish.').waitFor();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Welcome back')).toBeVisible();
});
