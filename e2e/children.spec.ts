import type { Page } from '@playwright/test';
import { addDays, listDates } from '@/domain/time/localDate';
import { createFamily } from '../dev/api/accounts';
import { buildAttendance, buildBookings } from '../dev/factories/records';
import { TODAY } from '../dev/testTime';
import { VIEWPORTS } from './support/Device';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { getRegisterCard } from './support/registerActions';
import { pressButton } from './support/settingsActions';

async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
}

async function openChildForm(page: Page): Promise<void> {
  await openTab(page, 'Children');
  await pressButton(page, 'Edit');
}

test('a first child is added with copied bookings and appears on Today', async ({ childminder, openDevice }) => {
  const { page } = await openDevice({ account: childminder });

  await pressButton(page, 'Add your first child');
  await fillFields(page, { 'First name': ' Theo ', 'Last name': 'Bell', 'Date of birth': '3/12/23' });
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await page.getByRole('checkbox', { name: 'Tue' }).click();
  await fillFields(page, { 'Monday start': '830', 'Monday end': '1pm' });
  await pressButton(page, 'Copy Monday to other days');
  await fillFields(page, { 'Full name': 'Sam Bell', Email: ' Sam@Example.com ' });
  await pressButton(page, 'Save');

  await expect(getRegisterCard(page, 'Theo')).toContainText('08:30–13:00');
  await expect.poll(() => childminder.api.list('guardianLink')).toHaveLength(1);
  expect(await childminder.api.list('guardian')).toMatchObject([{ email: 'sam@example.com' }]);
  expect(await childminder.api.list('child')).toMatchObject([
    { firstName: 'Theo', dob: '2023-12-03', bookings: buildBookings('08:30', '13:00', [1, 2]) },
  ]);
});

test('a sibling shares the stored guardian', async ({ childminder, openDevice }) => {
  const { guardian } = await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });

  await openTab(page, 'Children');
  await pressButton(page, 'Add a child');
  await fillFields(page, { 'First name': 'Obi', 'Last name': 'Okafor', 'Date of birth': '1 May 2026' });
  await pressButton(page, 'Use a brother or sister’s family');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Amara Okafor/ })
    .click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => childminder.api.list('guardianLink'))
    .toMatchObject([{ guardianId: guardian.id }, { guardianId: guardian.id }]);
});

test('a new rate is applied to uninvoiced visits from the chosen date', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.createAll(
    'attendance',
    ['2027-01-04', '2027-01-11'].map((date) => buildAttendance(child, { date, start: '08:00', end: '13:00' })),
  );
  const { page } = await openDevice({ account: childminder });

  await openChildForm(page);
  await fillFields(page, { 'Their own hourly rate (optional)': '£7.5' });
  await pressButton(page, 'Save');
  await fillFields(page, { 'Apply from': '11/1/27' });
  await pressButton(page, 'Update 1 visit');

  await expect
    .poll(async () => (await childminder.api.list('attendance')).map(({ date, ratePence }) => [date, ratePence]).sort())
    .toEqual([
      ['2027-01-04', 600],
      ['2027-01-11', 750],
    ]);
});

test('an archived child leaves the list and can be restored', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });

  await openChildForm(page);
  await pressButton(page, 'Archive Amara');
  await pressButton(page, 'Archive');
  await expect(page.getByText('Nobody on your register')).toBeVisible();
  await page.getByRole('radio', { name: 'Archived (1)' }).click();
  await pressButton(page, 'Restore');

  await expect(page.getByRole('button', { name: /^Amara Okafor, .*Mon–Fri/ })).toBeVisible();
});

test('a child without records is deleted with their guardian', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });

  await openChildForm(page);
  await pressButton(page, 'Delete Amara');
  await pressButton(page, 'Delete');

  await expect.poll(() => childminder.api.list('child')).toEqual([]);
  expect(await childminder.api.list('guardian')).toEqual([]);
});

test('a half-typed visit survives a rotation to one pane', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Children');
  await pressButton(page, 'Add attendance');
  const timeField = page.getByRole('textbox', { name: 'Check-in time' });
  await timeField.fill('07:45');

  await page.setViewportSize(VIEWPORTS.portrait);
  await expect(page.getByText('No attendance yet')).toBeHidden();

  await expect(timeField).toHaveValue('07:45');
});

test('scrolling a child’s attendance loads the older visits', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  const dates = listDates({ start: '2026-11-02', end: addDays(TODAY, -1) });
  await childminder.api.createAll(
    'attendance',
    dates.map((date) => buildAttendance(child, { date, start: '08:00', end: '13:00' })),
  );
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Children');
  await page.getByRole('button', { name: /^Mon 11 Jan/ }).hover();
  const oldestVisit = page.getByRole('button', { name: /^Mon 2 Nov/ });
  await expect(oldestVisit).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await oldestVisit.count()).toBe(1);
  }).toPass();
});

test('a child who is added from the list opens in the detail pane', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Children');

  await pressButton(page, 'Add a child');
  await fillFields(page, { 'First name': 'Theo', 'Last name': 'Bell', 'Date of birth': '3/12/23' });
  await fillFields(page, { 'Full name': 'Sam Bell', Email: 'sam@example.com' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Theo Bell' })).toBeVisible();
});
