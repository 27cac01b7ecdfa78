import { createFamily } from '../../dev/api/accounts';
import { buildAttendance, buildBookings, buildChild } from '../../dev/factories/records';
import { buildAbsence } from '../../dev/factories/schedule';
import { TODAY } from '../../dev/testTime';
import { captureScrolled } from '../support/captureScrolled';
import { LONG_NAME } from '../support/longName';
import { openTab } from '../support/openTab';
import { PANE_LAYOUTS } from '../support/paneLayouts';
import { enterEnquiry, openAddDialog } from '../support/plannerActions';
import { checkInOrOut } from '../support/registerActions';
import { test } from '../support/screenFixtures';
import { openSettingsSection, pressButton } from '../support/settingsActions';

test('planner', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openTab(page, 'Planner');
  await pressButton(page, 'Next week');
  await page.getByRole('button', { name: /^Tuesday 19 January/ }).click();
  await capture(page, 'planner-week');

  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: /^Friday 29 January/ }).waitFor();
  await capture(page, 'planner-month');

  await openAddDialog(page, 'Closure');
  await capture(page, 'planner-closure');
  await pressButton(page, 'Cancel');

  await openAddDialog(page, 'Extra day');
  await pressButton(page, 'Save');
  await capture(page, 'planner-extra-day-invalid');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Terms, closures and bank holidays');
  await page.getByText('Good Friday').waitFor();
  await capture(page, 'planner-terms');
});

for (const { name, size, sizes } of PANE_LAYOUTS) {
  test(`ratio settings, with ${name}`, async ({ demo, openDevice, capture }) => {
    const { page } = await openDevice({ account: demo.childminder, size });
    await openSettingsSection(page, 'Ratios');
    await page.getByRole('button', { name: /^Ellie/ }).waitFor();
    await capture(page, 'settings-ratios', sizes);
    await page.getByRole('button', { name: /^Ellie/ }).click();
    await capture(page, 'settings-own-child', sizes);
  });
}

test('planner day and enquiry on a phone', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder, size: 'phone' });
  await openTab(page, 'Planner');
  await pressButton(page, 'Next week');
  await page.getByRole('button', { name: /^Tuesday 19 January/ }).click();
  await capture(page, 'planner-day', ['phone']);
  await pressButton(page, 'Done');

  await enterEnquiry(page, '20.11.2024', ['Mon', 'Tue']);
  await pressButton(page, 'Find a space');
  await page.getByText(/a week$/).waitFor();
  await capture(page, 'enquiry-answer', ['phone']);
});

test('enquiry on a tablet', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openTab(page, 'Planner');
  await pressButton(page, 'Can I take this child?');
  await page.getByText('Let’s find a space').waitFor();
  await capture(page, 'enquiry');
  await pressButton(page, 'Back');

  await enterEnquiry(page, '20.11.2024', ['Mon', 'Tue']);
  await page.getByText(/a week$/).waitFor();
  await capture(page, 'enquiry-answer', ['landscape', 'portrait']);
});

test('planner without bookings', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Planner');
  await page.getByText('Nobody’s booked this week').waitFor();
  await capture(page, 'planner-empty');

  await pressButton(page, 'Terms, closures and bank holidays');
  await page.getByText(/^No closures coming up/).waitFor();
  await capture(page, 'planner-terms-empty');
});

test('planner with 12 children and a long name', async ({ childminder, openDevice, capture }) => {
  const firstNames = 'Ava Ben Cleo Dev Esme Finn Gia Hugo Ivy Jude Kit'.split(' ');
  await childminder.api.createAll('child', [
    buildChild(LONG_NAME),
    ...firstNames.map((firstName) => buildChild({ firstName })),
  ]);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Planner');
  await page.getByText('Most children at once').waitFor();
  await capture(page, 'planner-week-full');
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('button', { name: /^Friday 29 January/ }).waitFor();
  await capture(page, 'planner-month-full');
});

test('absence, late arrival and ratio warning', async ({ childminder, openDevice, capture }) => {
  const presentChildren = ['Theo', 'Isla', 'Noah'].map((firstName) => buildChild({ firstName }));
  const absentChild = buildChild({ firstName: 'Zara', bookings: buildBookings('08:30', '17:00') });
  await createFamily(childminder);
  await childminder.api.createAll('child', [...presentChildren, absentChild]);
  await childminder.api.create('absence', buildAbsence(absentChild, { start: TODAY, end: TODAY }));
  await childminder.api.createAll(
    'attendance',
    presentChildren.map((child) => buildAttendance(child, { date: TODAY, start: '08:00' })),
  );
  const { page } = await openDevice({ account: childminder });
  await captureScrolled(capture, page.getByText('Amara hasn’t arrived'), 'today-late-arrival');

  await checkInOrOut(page, 'Amara');
  await page.getByRole('radio', { name: 'Siblings' }).click();
  await capture(page, 'today-ratio-warning');
});

test('parent days off', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.parents.ngozi, size: 'phone' });
  await captureScrolled(capture, page.getByRole('button', { name: 'Report an absence' }), 'parent-days-off');
  await pressButton(page, 'Report an absence');
  await capture(page, 'parent-report-absence');
});
