import { createChildminder, createFamily } from '../../dev/api/accounts';
import { buildAttendance, buildBookings, buildChild } from '../../dev/factories/records';
import { TODAY } from '../../dev/testTime';
import { openTab } from '../support/openTab';
import { checkInOrOut, getRegisterCard } from '../support/registerActions';
import { test } from '../support/screenFixtures';
import { pressButton } from '../support/settingsActions';

test('today', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await page.getByRole('button', { name: /^Missing check-out/ }).waitFor();
  await capture(page, 'today');

  await getRegisterCard(page, 'Noah').click();
  await capture(page, 'today-check-in');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'More for Amara Okafor');
  await capture(page, 'today-child-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'Check in another child');
  await capture(page, 'today-another-child');
  await pressButton(page, 'Cancel');

  await page.getByRole('button', { name: /^Missing check-out/ }).click();
  await capture(page, 'today-missing-check-out');
});

test('late check-out while offline', async ({ demo, clock, openDevice, capture }) => {
  await clock.setTime(TODAY, '13:20');
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await getRegisterCard(page, 'Theo').waitFor();
  await device.goOffline();
  await checkInOrOut(page, 'Noah', '09:04');
  await capture(page, 'today-offline');

  await getRegisterCard(page, 'Theo').click();
  await page.getByRole('textbox', { name: 'Check-out time' }).fill('13:20');
  await page.getByRole('textbox', { name: 'Check-out time' }).blur();
  await capture(page, 'today-check-out');
});

test('today and children before the first child', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder });
  await page.getByText('Getting started').waitFor();
  await capture(page, 'today-empty');

  await openTab(page, 'Children');
  await capture(page, 'children-empty');

  await pressButton(page, 'Add a child');
  await pressButton(page, 'Save');
  await capture(page, 'child-form-invalid');
});

test('twelve children, long content and the capacity warning', async ({ api, openDevice, capture }) => {
  const childminder = await createChildminder(api, { capacity: 10 });
  const firstNames = ['Ben', 'Cara', 'Dylan', 'Eve', 'Finn', 'Grace', 'Hari', 'Ivy', 'Jack', 'Kit', 'Lena'];
  const children = await childminder.api.createAll(
    'child',
    firstNames.map((firstName) => buildChild({ firstName })),
  );
  await childminder.api.createAll(
    'attendance',
    children.slice(1).map((child) => buildAttendance(child, { date: TODAY, start: '08:00' })),
  );
  await createFamily(childminder, {
    firstName: 'Alexandrina '.repeat(5).trim(),
    lastName: 'Featherstonehaugh-'.repeat(3) + 'Browne',
    allergies: 'Peanuts, tree nuts, sesame, cow’s milk, eggs and kiwi fruit',
    medicalNotes: 'Two puffs of the blue inhaler before running about. '.repeat(96),
    bookings: [...buildBookings('07:30', '08:45'), ...buildBookings('15:15', '18:00')],
  });
  const { page } = await openDevice({ account: childminder });
  await getRegisterCard(page, 'Ben').waitFor();
  await capture(page, 'today-long-content');

  await checkInOrOut(page, 'Alexandrina');
  await capture(page, 'today-capacity-warning');
  await pressButton(page, 'Check in anyway');

  await page.getByRole('button', { name: /^More for Alexandrina/ }).click();
  await pressButton(page, 'View profile');
  await capture(page, 'child-detail-long-content');
});

test('children', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openTab(page, 'Children');
  await page.getByRole('button', { name: 'Add attendance' }).waitFor();
  await capture(page, 'children');
  await page.getByLabel('Search children').fill('Xavier');
  await page.getByText('Nobody by that name').waitFor();
  await capture(page, 'children-no-match');

  await openTab(page, 'Today');
  await pressButton(page, 'More for Amara Okafor');
  await pressButton(page, 'View profile');
  await page.getByText('Other contacts and collectors').waitFor();
  await capture(page, 'child-detail-profile');
  await page.getByRole('tab', { name: 'Attendance' }).click();
  await capture(page, 'child-detail-attendance');

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'First name' }).waitFor();
  await capture(page, 'child-form');
  await page.getByRole('textbox', { name: 'Email' }).first().focus();
  await capture(page, 'child-form-family');
});

test('a new rate for a child without a contract', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await pressButton(page, 'More for Theo Bell');
  await pressButton(page, 'View profile');
  await pressButton(page, 'Edit');

  await device.goOffline();
  await page.getByRole('textbox', { name: /hourly rate/ }).fill('7.50');
  await page.getByRole('textbox', { name: /hourly rate/ }).blur();
  await page.getByRole('heading', { name: 'Fees' }).evaluate((heading) => heading.scrollIntoView());
  await capture(page, 'child-form-fees');
  await pressButton(page, 'Save');
  await page.getByRole('dialog').waitFor();
  await capture(page, 'child-form-apply-terms');
});

test('archiving a child', async ({ childminder, openDevice, capture }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await pressButton(page, 'More for Amara Okafor');
  await pressButton(page, 'View profile');
  await page.getByRole('tab', { name: 'Attendance' }).click();
  await capture(page, 'child-detail-attendance-empty');

  await pressButton(page, 'Edit');
  await pressButton(page, 'Archive Amara');
  await capture(page, 'child-archive');

  await pressButton(page, 'Archive');
  await openTab(page, 'Children');
  await page.getByRole('radio', { name: 'Archived (1)' }).click();
  await page.getByText('Amara is archived. Their records are kept.').waitFor();
  await capture(page, 'children-archived');
});

test('the More menu', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('dialog').waitFor();
  await capture(page, 'more-menu', ['phone']);
});

test('two devices record one visit', async ({ childminder, openDevice, capture }) => {
  const { child } = await createFamily(childminder);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await getRegisterCard(page, 'Amara').waitFor();
  await device.goOffline();
  await checkInOrOut(page, 'Amara', '08:05');
  await childminder.api.create('attendance', buildAttendance(child, { date: TODAY, start: '08:00' }));
  await device.goOnline();

  await page.getByRole('button', { name: /needs a look/ }).click();
  await page.getByRole('button', { name: 'Merge' }).waitFor();
  await capture(page, 'attendance-merge');
});
