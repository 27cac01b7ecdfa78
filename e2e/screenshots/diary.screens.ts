import { TODAY } from '../../dev/testTime';
import { expect, test } from '../support/screenFixtures';

test('Diary, for the childminder', async ({ demo, clock, openDevice, capture }) => {
  await clock.setTime(TODAY, '12:05');
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText('Breakfast for 3 children')).toBeVisible();
  await device.goOffline();

  await pressButton('Meal');
  await expect(page.getByText('Allergy: Peanuts')).toBeVisible();
  await capture(page, 'diary-meal');
  await page.getByRole('radio', { name: 'Bottle' }).click();
  await page.getByRole('textbox', { name: 'Isla K. drank' }).fill('900');
  await pressButton('Save for Isla');
  await capture(page, 'diary-bottle-invalid');
  await page.getByRole('textbox', { name: 'Isla K. drank' }).fill('150');
  await pressButton('Save for Isla');

  await pressButton('Nappy');
  await expect(page.getByText('Who did you change?')).toBeVisible();
  await capture(page, 'diary-nappy');
  await pressButton('Cancel');

  await pressButton('Nap');
  await page.getByRole('checkbox', { name: 'Theo B.' }).click();
  await page.getByRole('textbox', { name: 'Fell asleep' }).fill('11:50');
  await capture(page, 'diary-nap');
  await pressButton('Save for Amara and Isla');
  await pressButton('Log check for Isla');
  await expect(page.getByText(/^Checked 12:/)).toBeVisible();
  await capture(page, 'today-asleep');

  await pressButton('More for Isla Kaur');
  await pressButton('Open diary');
  await expect(page.getByText('Drank 150 ml')).toBeVisible();
  await capture(page, 'diary-day');
  await pressButton(/^Edit Nap at/);
  await expect(page.getByRole('dialog', { name: 'Edit nap' })).toBeVisible();
  await capture(page, 'diary-edit');
  await pressButton('Cancel');
  await pressButton('Today, choose a day');
  await capture(page, 'diary-calendar');
  await pressButton('Cancel');
  await pressButton('Previous day');
  await expect(page.getByText('Nothing noted for this day')).toBeVisible();
  await capture(page, 'diary-day-empty');
});

test('Diary, for a parent', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.parents.ngozi, size: 'phone' });
  await page.getByRole('button', { name: 'See Amara’s day' }).click();
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByText('Picked up')).toBeVisible();
  await capture(page, 'parent-diary');
});
