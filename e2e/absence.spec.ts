import { createFamily, createParent } from '../dev/api/accounts';
import { buildAbsence } from '../dev/factories/schedule';
import { TODAY } from '../dev/testTime';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { getRegisterCard } from './support/registerActions';
import { pressButton } from './support/settingsActions';

test('a late child is marked as away, and the absence is removed from their menu', async ({
  childminder,
  openDevice,
}) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });

  await pressButton(page, 'Mark Amara as away');
  await pressButton(page, 'Save');
  await expect(getRegisterCard(page, 'Amara')).toContainText('Off sick');
  await pressButton(page, 'More for Amara Okafor');
  await pressButton(page, 'Edit absence');
  await pressButton(page, 'Remove Amara’s absence');
  await pressButton(page, 'Remove');

  await expect(page.getByText('Amara hasn’t arrived')).toBeVisible();
});

test('a late child’s family can be called or messaged from Today', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await expect(page.getByRole('button', { name: 'Call about Amara' })).toBeVisible();

  await pressButton(page, 'Message about Amara');

  await expect(page.getByRole('textbox', { name: /message/i })).toBeVisible();
});

test('a holiday is recorded from the Planner', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Planner');

  await page.getByRole('button', { name: /^Amara Okafor, \d/ }).click();
  await pressButton(page, 'Mark as sick or on holiday');
  await page.getByRole('radio', { name: 'On holiday' }).click();
  await pressButton(page, 'Save');

  await expect.poll(() => childminder.api.list('absence')).toMatchObject([{ kind: 'familyHoliday', start: TODAY }]);
});

test('a parent cancels their own report', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  await parent.api.create('absence', buildAbsence(child, { start: TODAY, end: TODAY }));
  const { page } = await openDevice({ account: parent, size: 'phone' });

  await page.getByRole('button', { name: /^Cancel absence: / }).click();
  await pressButton(page, 'Cancel absence');

  await expect.poll(() => childminder.api.list('absence')).toEqual([]);
});
