import { createChildminder, createFamily } from '../dev/api/accounts';
import { buildInvoice, buildManualLine, sendDraft } from '../dev/factories/invoices';
import { buildAttendance, buildChild } from '../dev/factories/records';
import { TODAY } from '../dev/testTime';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { checkInOrOut, getHeadCount, getRegisterCard } from './support/registerActions';
import { openSettingsSection, pressButton } from './support/settingsActions';

const YESTERDAY = '2027-01-11';

test('acceptance check 2: a check-in shows "In" and a head count of 1/3', async ({ api, openDevice }) => {
  const childminder = await createChildminder(api, { capacity: 3 });
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });

  await checkInOrOut(page, 'Amara');

  await expect(getRegisterCard(page, 'Amara')).toContainText(/In 09:0\d/);
  await expect(getHeadCount(page)).toHaveText('1/3');
});

test('acceptance check 3: a second check-in is refused with a message', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.create('attendance', buildAttendance(child, { date: TODAY, start: '08:00' }));
  const { page } = await openDevice({ account: childminder });

  await openTab(page, 'Children');
  await pressButton(page, 'Add attendance');
  await pressButton(page, 'Save attendance');

  await expect(page.getByRole('dialog')).toContainText('Amara is already checked in, since 08:00.');
  expect(await childminder.api.list('attendance')).toHaveLength(1);
});

test('acceptance check 4: a check-in over capacity is confirmed and logged', async ({ api, openDevice }) => {
  const childminder = await createChildminder(api, { capacity: 3 });
  const presentChildren = ['Theo', 'Isla', 'Noah'].map((firstName) => buildChild({ firstName }));
  await childminder.api.createAll('child', [...presentChildren, buildChild()]);
  await childminder.api.createAll(
    'attendance',
    presentChildren.map((child) => buildAttendance(child, { date: TODAY, start: '08:00' })),
  );
  const { page } = await openDevice({ account: childminder });

  await checkInOrOut(page, 'Amara');
  await expect(page.getByRole('dialog')).toContainText('Checking in Amara makes 4 children, and your limit is 3.');
  await pressButton(page, 'Check in anyway');

  await expect(getRegisterCard(page, 'Amara')).toContainText(/In 09:0\d/);
  await expect(getHeadCount(page)).toHaveText('4/3');
  await expect
    .poll(() => childminder.api.list('auditEntry'))
    .toMatchObject([{ action: 'capacityOverride', actorName: 'Maya Collins', details: { headCount: 4, capacity: 3 } }]);
  await openSettingsSection(page, 'Audit log');
  await expect(page.getByText('Amara Okafor made 4 children, with a capacity of 3')).toBeVisible();
});

test('acceptance check 9: an offline check-in waits, then syncs', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await getRegisterCard(page, 'Amara').waitFor();

  await device.goOffline();
  await checkInOrOut(page, 'Amara');
  await expect(page.getByText('Offline – 1 change waiting')).toBeVisible();
  await device.goOnline();

  await expect(page.getByText(/^Offline/)).toBeHidden();
  await expect.poll(() => childminder.api.list('attendance')).toMatchObject([{ childId: child.id, checkOut: null }]);
});

test('a two-tap check-in survives a restart while offline', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const device = await openDevice({ account: childminder, size: 'phone' });
  const { page } = device;
  await getRegisterCard(page, 'Amara').waitFor();
  await device.goOffline();

  await getRegisterCard(page, 'Amara').click();
  await page.getByRole('button', { name: /^Check in at/ }).click();
  await page.getByText('Offline – 1 change waiting').waitFor();
  await device.restart();

  await expect(getRegisterCard(page, 'Amara')).toContainText(/In 09:0\d/);
  await expect(page.getByText('Offline – 1 change waiting')).toBeVisible();
});

test('a late check-out stores the collector and the lateness', async ({ childminder, clock, openDevice }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.create('attendance', buildAttendance(child, { date: TODAY, start: '08:00' }));
  await clock.setTime(TODAY, '13:30');
  const { page } = await openDevice({ account: childminder });

  await getRegisterCard(page, 'Amara').click();
  await page.getByRole('textbox', { name: 'Check-out time' }).fill('1325');
  await pressButton(page, '5 minutes earlier');
  await expect(page.getByText('20 minutes late. A £5.00 late fee applies.')).toBeVisible();
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await page.getByRole('textbox', { name: 'Their name' }).fill('Auntie Bea');
  await pressButton(page, 'Check out at 13:20');

  await expect
    .poll(() => childminder.api.list('attendance'))
    .toMatchObject([{ checkOut: `${TODAY}T13:20:00.000Z`, late: true, collectedBy: 'Auntie Bea' }]);
});

test('"Undo" reverses a check-out on the server too', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.create('attendance', buildAttendance(child, { date: TODAY, start: '08:00' }));
  const { page } = await openDevice({ account: childminder });
  await checkInOrOut(page, 'Amara', '08:50');
  await expect.poll(() => childminder.api.list('attendance')).toMatchObject([{ collectedBy: 'Ngozi Okafor' }]);

  await pressButton(page, 'Undo');

  await expect(getRegisterCard(page, 'Amara')).toContainText('In 08:00');
  await expect.poll(() => childminder.api.list('attendance')).toMatchObject([{ checkOut: null, collectedBy: '' }]);
});

test('a missing check-out is corrected at its own date and booked end', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.create('attendance', buildAttendance(child, { date: YESTERDAY, start: '08:00' }));
  const { page } = await openDevice({ account: childminder });

  await page.getByRole('button', { name: /^Missing check-out/ }).click();
  await pressButton(page, 'Save attendance');

  await expect(page.getByRole('button', { name: /^Missing check-out/ })).toBeHidden();
  await expect
    .poll(() => childminder.api.list('attendance'))
    .toMatchObject([{ date: YESTERDAY, checkOut: `${YESTERDAY}T13:00:00.000Z` }]);
});

test('"Merge" applies a waiting check-out to the other device’s record', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await getRegisterCard(page, 'Amara').waitFor();
  await device.goOffline();
  await checkInOrOut(page, 'Amara', '08:05');
  await expect(getRegisterCard(page, 'Amara')).toContainText('In 08:05');
  await checkInOrOut(page, 'Amara', '08:55');
  await expect(getRegisterCard(page, 'Amara')).toContainText('Out 08:55');
  const surviving = await childminder.api.create('attendance', buildAttendance(child, { date: TODAY, start: '08:00' }));
  await device.goOnline();

  await page.getByRole('button', { name: /needs a look/ }).click();
  await expect(page.getByText('08:05–08:55', { exact: true })).toBeVisible();
  await expect(page.getByText('From 08:00', { exact: true })).toBeVisible();
  await pressButton(page, 'Merge');

  await expect
    .poll(() => childminder.api.list('attendance'))
    .toMatchObject([{ id: surviving.id, checkIn: surviving.checkIn, checkOut: `${TODAY}T08:55:00.000Z` }]);
  await expect(page.getByRole('button', { name: /needs a look/ })).toBeHidden();
});

test('an invoiced visit is locked and links to its invoice', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  const record = await childminder.api.create(
    'attendance',
    buildAttendance(child, { date: YESTERDAY, start: '08:00', end: '13:00' }),
  );
  const attendance = {
    id: record.id,
    date: YESTERDAY,
    checkIn: record.checkIn,
    checkOut: `${YESTERDAY}T13:00:00.000Z`,
  };
  const line = buildManualLine({ source: 'attendance', category: 'paidHours', attendance });
  await sendDraft(
    childminder.api,
    buildInvoice(child, { periodStart: YESTERDAY, periodEnd: YESTERDAY, lines: [line] }),
  );
  const { page } = await openDevice({ account: childminder });

  await openTab(page, 'Children');
  await page.getByRole('button', { name: 'Mon 11 Jan, 08:00–13:00, Invoiced' }).click();
  await expect(page.getByRole('dialog', { name: 'This visit is locked' })).toBeVisible();
  await pressButton(page, 'View invoice');

  await expect(page.getByText('INV-0001', { exact: true })).toBeVisible();
});
