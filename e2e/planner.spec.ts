import { createFamily, createParent } from '../dev/api/accounts';
import { buildAttendance, buildBookings, buildChild } from '../dev/factories/records';
import { TODAY } from '../dev/testTime';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { enterEnquiry, openAddDialog } from './support/plannerActions';
import { checkInOrOut, getRegisterCard } from './support/registerActions';
import { openSettingsSection, pressButton } from './support/settingsActions';

function buildYoungChildren() {
  const bookings = buildBookings('08:00', '17:00', [1, 2, 3]);
  return [
    buildChild({ firstName: 'Noah', dob: '2022-03-10', bookings }),
    buildChild({ firstName: 'Theo', dob: '2023-12-01', bookings }),
    buildChild({ firstName: 'Isla', dob: '2025-06-15', bookings }),
  ];
}

test('an enquiry for a fourth young child answers 1 September 2027', async ({ childminder, openDevice }) => {
  await childminder.api.createAll('child', buildYoungChildren());
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Planner');

  await enterEnquiry(page, '20.11.2024', ['Mon', 'Tue', 'Wed']);

  await expect(page.getByRole('heading', { name: '1 September 2027' })).toBeVisible();
  await expect(page.getByText('Mon–Wed until 31 Aug 2027, with Isla, Noah and Theo')).toBeVisible();
  await expect(page.getByText('£162.00 a week')).toBeVisible();
});

test('a parent’s absence report reaches Today', async ({ childminder, inbox, openDevice }) => {
  const { guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  const { page } = await openDevice({ account: childminder });
  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await expect(page.getByText('Amara hasn’t arrived')).toBeVisible();

  await pressButton(parentPage, 'Report an absence');
  await pressButton(parentPage, 'Tell your childminder');

  await expect(getRegisterCard(page, 'Amara')).toContainText('Off sick');
  await expect(page.getByRole('button', { name: 'Amara is off sick, Today · from Ngozi' })).toBeVisible();
  await expect(page.getByText('Amara hasn’t arrived')).toBeHidden();
});

test('a closure made offline is announced, and reaches the parent', async ({ childminder, inbox, openDevice }) => {
  const { guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openTab(page, 'Planner');
  await page.getByRole('button', { name: /^Friday 15 January, Amara/ }).click();
  await device.goOffline();

  await openAddDialog(page, 'Closure');
  await page.getByRole('textbox', { name: 'Reason (optional)' }).fill('First aid training');
  await pressButton(page, 'Save');
  await pressButton(page, 'Write a message');
  await pressButton(page, 'Send message');
  await expect(page.getByRole('button', { name: 'Friday 15 January, Closed' })).toBeVisible();
  await device.goOnline();

  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await expect(parentPage.getByText('Fri 15 Jan · First aid training')).toBeVisible();
  await expect
    .poll(() => parent.api.list('message'))
    .toMatchObject([{ text: expect.stringContaining('closed on Friday 15 January') }]);
});

test('a check-in over a ratio is confirmed with an exception and logged', async ({ childminder, openDevice }) => {
  const presentChildren = buildYoungChildren();
  await childminder.api.createAll('child', [...presentChildren, buildChild()]);
  await childminder.api.createAll(
    'attendance',
    presentChildren.map((child) => buildAttendance(child, { date: TODAY, start: '08:00' })),
  );
  const { page } = await openDevice({ account: childminder });
  await expect(page.getByText('Within your ratios')).toBeVisible();

  await checkInOrOut(page, 'Amara');
  await expect(page.getByText('Checking in Amara makes 4 young children, and your limit is 3.')).toBeVisible();
  await page.getByRole('radio', { name: 'Siblings' }).click();
  await pressButton(page, 'Check in anyway');

  await expect(page.getByText('Ratio exception')).toBeVisible();
  await expect
    .poll(() => childminder.api.list('auditEntry'))
    .toMatchObject([{ action: 'ratioOverride', details: { ratioException: 'siblings' } }]);
});

test('an extra day is added, then removed', async ({ childminder, openDevice }) => {
  await createFamily(childminder, { bookings: buildBookings('08:00', '13:00', [1]) });
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Planner');

  await openAddDialog(page, 'Extra day');
  await page.getByRole('textbox', { name: 'From' }).fill('10');
  await page.getByRole('textbox', { name: 'Until' }).fill('1430');
  await pressButton(page, 'Save');
  await pressButton(page, 'Amara Okafor, Extra · 10:00–14:30');
  await pressButton(page, 'Edit extra 10:00–14:30');
  await pressButton(page, 'Remove the extra 10:00–14:30');
  await pressButton(page, 'Remove');

  await expect(page.getByRole('button', { name: 'Tuesday 12 January, nobody expected' })).toBeVisible();
});

test('term dates mark their days in the Planner', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Planner');

  await openAddDialog(page, 'Term dates');
  await page.getByRole('textbox', { name: 'Name' }).fill('Spring 1');
  await page.getByRole('textbox', { name: 'First day' }).fill('4.1.2027');
  await page.getByRole('textbox', { name: 'Last day' }).fill('12.2.2027');
  await pressButton(page, 'Save');

  await expect(page.getByText('Today · Spring 1')).toBeVisible();
});

test('a raised limit clears the clash that an own child made', async ({ childminder, openDevice }) => {
  await childminder.api.createAll('child', buildYoungChildren());
  const { page } = await openDevice({ account: childminder });
  await openSettingsSection(page, 'Ratios');
  await pressButton(page, 'Add your own child');
  await page.getByRole('textbox', { name: 'First name' }).fill('Ellie');
  await page.getByRole('textbox', { name: 'Date of birth or due date' }).fill('2.5.2024');
  await pressButton(page, 'Save');
  await openTab(page, 'Planner');
  await expect(page.getByText('Over ratio on Tue 12 Jan')).toBeVisible();

  await openSettingsSection(page, 'Ratios');
  await pressButton(page, 'Edit ratio limits');
  await pressButton(page, 'Increase young children');
  await pressButton(page, 'Save');
  await openTab(page, 'Planner');

  await expect(page.getByText('Young children 4/4')).toBeVisible();
  await expect(page.getByText('Over ratio on Tue 12 Jan')).toBeHidden();
});
