import type { Child } from '@/types/api';
import { createFamily, createParent, type Childminder } from '../dev/api/accounts';
import { buildDiaryEntry } from '../dev/factories/diary';
import { buildAttendance } from '../dev/factories/records';
import { TODAY } from '../dev/testTime';
import { expect, test } from './support/fixtures';

async function createArrivedFamily(childminder: Childminder, childOverrides: Partial<Child> = {}) {
  const family = await createFamily(childminder, childOverrides);
  await childminder.api.create('attendance', buildAttendance(family.child, { date: TODAY, start: '08:00' }));
  return family;
}

test('lunch for four children takes two taps offline, and reaches each family alone', async ({
  childminder,
  clock,
  inbox,
  openDevice,
}) => {
  await clock.setTime(TODAY, '12:05');
  const families = [];
  for (const firstName of ['Amara', 'Theo', 'Isla', 'Noah']) {
    const { child, guardian } = await createArrivedFamily(childminder, { firstName, allergies: 'Egg' });
    families.push({ child, parent: await createParent(childminder, guardian, inbox) });
  }
  const tablet = await openDevice({ account: childminder });
  const phone = await openDevice({ account: families[0]?.parent, size: 'phone' });
  await expect(tablet.page.getByText('Noah checked in')).toBeVisible();
  await tablet.goOffline();

  await tablet.page.getByRole('button', { name: 'Meal', exact: true }).click();
  await expect(tablet.page.getByText('Allergy: Egg')).toHaveCount(4);
  await tablet.page.getByRole('button', { name: 'Save for 4 children' }).click();

  await expect(tablet.page.getByText('Lunch for 4 children')).toBeVisible();
  await expect(tablet.page.getByText('Offline – 4 changes waiting')).toBeVisible();
  await tablet.goOnline();
  await expect(phone.page.getByText('Ate all of lunch')).toBeVisible();
  for (const { child, parent } of families) {
    await expect.poll(() => parent.api.list('diaryEntry')).toMatchObject([{ childId: child.id, mealType: 'lunch' }]);
  }
});

test('a nap is started, checked and ended from Today, and the parent follows it', async ({
  childminder,
  clock,
  inbox,
  openDevice,
}) => {
  const { guardian } = await createArrivedFamily(childminder);
  const phone = await openDevice({ account: await createParent(childminder, guardian, inbox), size: 'phone' });
  const { page } = await openDevice({ account: childminder });
  await clock.setTime(TODAY, '12:30');

  await page.getByRole('button', { name: 'Nap', exact: true }).click();
  await page.getByRole('textbox', { name: 'Fell asleep' }).fill('12.30');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(phone.page.getByText('Asleep since 12:30')).toBeVisible();
  await clock.setTime(TODAY, '12:40');
  await expect(page.getByText('Check due')).toBeVisible({ timeout: 15_000 });
  await page.getByRole('button', { name: 'Log check for Amara' }).click();
  await expect(page.getByText('Checked 12:40')).toBeVisible();
  await clock.setTime(TODAY, '13:40');
  await page.getByRole('button', { name: 'Amara is awake' }).click();

  await expect(phone.page.getByText('Slept 1h 10m')).toBeVisible();
  await phone.page.getByRole('button', { name: 'See Amara’s day' }).click();
  await expect(phone.page.getByText('Checked at 12:40')).toBeVisible();
});

test('an entry is edited, removed and restored in the child’s diary', async ({ childminder, openDevice }) => {
  const { child } = await createArrivedFamily(childminder);
  await childminder.api.create('diaryEntry', buildDiaryEntry(child, 'meal', '08:30', { mealType: 'breakfast' }));
  const { page } = await openDevice({ account: childminder });
  await page.getByRole('button', { name: 'More for Amara Okafor' }).click();
  await page.getByRole('button', { name: 'Open diary' }).click();

  await page.getByRole('button', { name: /^Edit Breakfast/ }).click();
  await page.getByRole('radio', { name: 'Some' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /^Edit Breakfast.*Ate some/ }).click();
  await page.getByRole('button', { name: 'Remove from the diary' }).click();
  await expect.poll(() => childminder.api.list('diaryEntry')).toEqual([]);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => childminder.api.list('diaryEntry')).toMatchObject([{ portion: 'some' }]);
});
