import { signUp } from '../../dev/api/accounts';
import { buildUniqueEmail } from '../../dev/factories/records';
import { expect, test } from '../support/screenFixtures';

test('signed out', async ({ openDevice, capture }) => {
  const { page } = await openDevice();
  await page.getByRole('textbox', { name: 'Email' }).fill('nobody@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('muddy-puddles');
  await capture(page, 'sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-refused');

  await page.getByRole('button', { name: /I’m a childminder/ }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await capture(page, 'sign-up-invalid');

  await page.getByRole('button', { name: 'What Wellies stores' }).click();
  await expect(page.getByText('Who can see it')).toBeVisible();
  await capture(page, 'sign-up-privacy');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /I’m a parent or carer/ }).click();
  await capture(page, 'join-as-parent');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Forgotten your password?' }).click();
  await capture(page, 'password-reset-request');

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture(page, 'password-reset');
});

test('setting setup', async ({ api, openDevice, capture }) => {
  const { page } = await openDevice({ account: await signUp(api, buildUniqueEmail('maya')) });
  await expect(page.getByText('Your account isn’t linked')).toBeVisible();
  await capture(page, 'no-membership');

  await page.getByRole('button', { name: /^I’m a childminder/ }).click();
  await expect(page.getByText('About your setting')).toBeVisible();
  await capture(page, 'setting-setup');

  await page.getByRole('button', { name: 'Save and start' }).click();
  await expect(page.getByText('Enter your setting’s name.')).toBeVisible();
  await capture(page, 'setting-setup-invalid');

  await page.getByRole('button', { name: 'I have an invitation code' }).click();
  await expect(page.getByText('Join your childminder')).toBeVisible();
  await capture(page, 'invitation-code');
});
