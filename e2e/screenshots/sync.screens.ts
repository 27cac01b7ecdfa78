import type { ErrorBody } from '@/types/api';
import { createFamily } from '../../dev/api/accounts';
import { getEnvironment } from '../support/environment';
import { checkInOrOut } from '../support/registerActions';
import { expect, test } from '../support/screenFixtures';

test('first sync', async ({ childminder, openDevice, capture }) => {
  const { page, context } = await openDevice();
  await context.route(`${getEnvironment().apiUrl}/sync*`, (route) => route.abort());
  await page.getByRole('textbox', { name: 'Email' }).fill(childminder.credentials.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(childminder.credentials.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Connect to the internet to finish.')).toBeVisible();
  await capture(page, 'first-sync-offline');
});

test('first sync in progress', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({
    account: childminder,
    // A request without a handler's reply stays pending.
    beforeStart: async (newPage) => {
      await newPage.route(`${getEnvironment().apiUrl}/sync*`, () => undefined);
    },
  });
  await expect(page.getByRole('progressbar', { name: 'Fetching your records' })).toBeVisible();
  await capture(page, 'first-sync');
});

test('a server error', async ({ childminder, openDevice, capture }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await expect(page.getByText('Amara O.')).toBeVisible();
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const json: ErrorBody = { code: 'internal_error', message: 'Internal server error' };
  await page.route(`${getEnvironment().apiUrl}/sync*`, (route) => route.fulfill({ status: 500, json, headers }));
  await checkInOrOut(page, 'Amara');
  await expect(page.getByText('Can’t update just now – 1 change waiting')).toBeVisible();
  await capture(page, 'sync-failed');
});

test('refused changes', async ({ childminder, openDevice, capture }) => {
  const { child } = await createFamily(childminder);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await expect(page.getByText('Amara O.')).toBeVisible();
  await device.goOffline();
  await page.getByText('Amara O.').click();
  await page.getByRole('button', { name: /^Check in at/ }).click();
  await expect(page.getByText('Offline – 1 change waiting')).toBeVisible();
  await childminder.api.delete('child', child.id);
  await device.goOnline();

  await page.getByText('1 change needs a look').click();
  await capture(page, 'refused-changes');

  await page.getByRole('button', { name: 'Discard' }).click();
  await capture(page, 'refused-changes-discard');

  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('All sorted')).toBeVisible();
  await capture(page, 'refused-changes-empty');
});
