import type { Page } from '@playwright/test';
import { createFamily, createParent } from '../dev/api/accounts';
import { buildInvoice, sendDraft } from '../dev/factories/invoices';
import { buildAttendance, buildBookings } from '../dev/factories/records';
import { buildAbsence, buildContract, buildFunding, buildSchedule } from '../dev/factories/schedule';
import { billPeriod } from '../dev/testing/billPeriod';
import { fillFields, openBillingRun, openContractTab } from './support/contractActions';
import { expect, test } from './support/fixtures';
import { getLine, getSendButton, startInvoice } from './support/invoiceActions';
import { openTab } from './support/openTab';
import { readPdfText } from './support/readPdfText';
import { getRegisterCard } from './support/registerActions';

const STRETCHED_TERMS = {
  startsOn: '2027-02-01',
  funding: buildFunding(),
  foodPencePerDay: 400,
  consumablesPencePerDay: 100,
};
const FOOD_CREDIT = 'Food, taken off, Off sick: 1 Feb, 2 Feb and 3 Feb, −3 × £4.00, −£12.00';
const CONSUMABLES_CREDIT = 'Consumables, taken off, Off sick: 1 Feb, 2 Feb and 3 Feb, −3 × £1.00, −£3.00';

async function startPeriod(page: Page, start: string, end: string): Promise<void> {
  await startInvoice(page);
  await fillFields(page, { To: end, From: start });
}

async function sendInvoice(page: Page): Promise<void> {
  await getSendButton(page).click();
  await expect(page.getByRole('button', { name: 'Save draft' })).toHaveCount(0);
}

async function selectInvoice(page: Page, number: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^Amara Okafor.*${number}`) }).click();
}

async function voidInvoice(page: Page, number: string): Promise<void> {
  await selectInvoice(page, number);
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await page.getByRole('button', { name: 'Void invoice' }).click();
}

test('sick days are credited once, and again after the credit is voided', async ({ childminder, openDevice }) => {
  test.slow();
  const { api } = childminder;
  const { child } = await createFamily(childminder);
  await api.create('contract', buildContract(child, STRETCHED_TERMS));
  const { page } = await openDevice({ account: childminder });
  const findInvoice = async (number: string) =>
    (await api.list('invoice')).find((invoice) => invoice.number === number);

  await test.step('February is sent at £183.50', async () => {
    await startInvoice(page);
    await sendInvoice(page);
    await expect.poll(() => findInvoice('INV-0001')).toMatchObject({ status: 'sent', totalPence: 18350 });
    await api.create('absence', buildAbsence(child, { start: '2027-02-01', end: '2027-02-03' }));
  });

  await test.step('March and April are both drafted with the credits', async () => {
    for (const [start, end] of [
      ['1.3.2027', '31.3.2027'],
      ['1.4.2027', '30.4.2027'],
    ] as const) {
      await startPeriod(page, start, end);
      await expect(getLine(page, FOOD_CREDIT).last()).toBeVisible();
      await page.getByRole('button', { name: 'Save draft' }).click();
      await expect(getSendButton(page)).toHaveCount(0);
    }
  });

  await test.step('March carries £15.00 of credits', async () => {
    await selectInvoice(page, 'INV-0002');
    await page.getByRole('button', { name: 'Edit and send' }).click();
    await sendInvoice(page);
    await expect.poll(() => findInvoice('INV-0002')).toMatchObject({ status: 'sent' });
    await expect(getLine(page, FOOD_CREDIT)).toBeVisible();
    await expect(getLine(page, CONSUMABLES_CREDIT)).toBeVisible();
  });

  await test.step('April is refused as it was drafted, and is sent with no credit', async () => {
    const response = await api.fetch(`/invoices/${(await findInvoice('INV-0003'))?.id}/send`, { method: 'POST' });
    expect(response.status).toBe(409);
    await selectInvoice(page, 'INV-0003');
    await page.getByRole('button', { name: 'Edit and send' }).click();
    await sendInvoice(page);
    await expect.poll(() => findInvoice('INV-0003')).toMatchObject({ status: 'sent', totalPence: 18350 });
  });

  await test.step('February cannot be voided while March adjusts it', async () => {
    await voidInvoice(page, 'INV-0001');
    await expect(page.getByText('A later invoice adjusts some of these days. Void that one first.')).toBeVisible();
  });

  await test.step('after April and March are voided, March has the credits again', async () => {
    for (const number of ['INV-0003', 'INV-0002']) {
      await voidInvoice(page, number);
      await expect.poll(() => findInvoice(number)).toMatchObject({ status: 'void' });
    }
    await page.getByRole('radio', { name: 'Draft' }).click();
    await startInvoice(page);
    await expect(page.getByRole('textbox', { name: 'From' })).toHaveValue('1 Mar 2027');
    await expect(getLine(page, FOOD_CREDIT).last()).toBeVisible();
    await expect(getLine(page, CONSUMABLES_CREDIT).last()).toBeVisible();
  });
});

test('six children are billed for a month in four taps, and a second run bills nothing', async ({
  childminder,
  openDevice,
}) => {
  for (const firstName of ['Amara', 'Ben', 'Cara', 'Dylan', 'Eve', 'Finn']) {
    const { child } = await createFamily(childminder, { firstName });
    await childminder.api.create('contract', buildContract(child, STRETCHED_TERMS));
  }
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Invoices');

  for (const name of ['Bill everyone', 'Next month', 'Send 6 invoices', 'Send now']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByText('6 invoices sent')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Done' }).click();
  await openBillingRun(page);
  await page.getByRole('button', { name: 'Next month' }).click();
  await expect(page.getByText('Billed', { exact: true })).toHaveCount(6);
  await expect(page.getByRole('button', { name: 'Nothing to send' })).toBeDisabled();
  const invoices = await childminder.api.list('invoice');
  expect(invoices.map(({ status, totalPence }) => [status, totalPence])).toEqual(Array(6).fill(['sent', 18350]));
});

test('a contract is previewed and saved offline, and uploads later', async ({ childminder, openDevice }) => {
  await createFamily(childminder, { bookings: buildBookings('08:00', '17:30', [1, 2, 3]) });
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openContractTab(page);
  await device.goOffline();

  await page.getByRole('button', { name: 'Add a contract' }).click();
  await page.getByRole('radio', { name: '30 hours' }).click();
  await page.getByRole('radio', { name: 'Stretched' }).click();
  await fillFields(page, {
    'Hourly rate': '£6.5',
    'Food (optional)': '4',
    'Consumables (optional)': '1',
    '11-digit code (optional)': '500 1234 5678',
  });
  await expect(page.getByText('£45.88')).toBeVisible();
  await page.getByRole('button', { name: 'Save contract' }).click();
  await expect(page.getByText('Offline – 1 change waiting')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(() => childminder.api.list('contract'))
    .toMatchObject([{ ratePence: 650, funding: { weeklyHoursHundredths: 2375, code: '50012345678' } }]);
});

test('contradictory dates are explained beside their fields', async ({ childminder, openDevice }) => {
  const { api } = childminder;
  const { child } = await createFamily(childminder);
  const attendance = [
    await api.create('attendance', buildAttendance(child, { date: '2027-01-04', start: '08:00', end: '13:00' })),
  ];
  const period = { start: '2027-01-04', end: '2027-01-04' };
  await sendDraft(
    api,
    buildInvoice(child, billPeriod({ childId: child.id, schedule: buildSchedule(), attendance }, period)),
  );
  await api.createAll('contract', [
    buildContract(child, { startsOn: '2027-01-11', endsOn: '2027-02-28' }),
    buildContract(child, { startsOn: '2027-03-01' }),
  ]);
  const { page } = await openDevice({ account: childminder });
  await openContractTab(page);
  await page.getByRole('button', { name: 'Change contract' }).click();
  await page.getByRole('button', { name: /^Correct a mistake/ }).click();

  for (const [start, end, message] of [
    ['11.1.2027', '10.1.2027', 'The last day can’t be before the first day.'],
    ['11.1.2027', '1.3.2027', 'This overlaps another contract (from 1 Mar 2027).'],
    ['1.1.2027', '28.2.2027', 'Visits up to 4 Jan 2027 are already invoiced from the register.'],
  ] as const) {
    await fillFields(page, { 'First day': start, 'Last day (optional)': end });
    await page.getByRole('button', { name: 'Save contract' }).click();
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('a parent sees the hours and the calendar in the app and in the PDF', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { child, guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  const contracts = [await childminder.api.create('contract', buildContract(child, STRETCHED_TERMS))];
  const fields = billPeriod(
    { childId: child.id, schedule: buildSchedule({ contracts }) },
    { start: '2027-02-01', end: '2027-02-28' },
  );
  const { id } = await sendDraft(childminder.api, buildInvoice(child, fields));

  const { page } = await openDevice({ account: parent });
  await openTab(page, 'Invoices');
  const pdf = await parent.api.request(`/invoices/${id}/pdf`);

  await expect(getLine(page, 'Funded hours, 12 days, at no charge, 95 h × £0.00, £0.00')).toBeVisible();
  await expect(getLine(page, 'Wed 3 Feb, 4.75 h funded, 4.75 h paid')).toBeVisible();
  const pdfText = readPdfText(new Uint8Array(await pdf.arrayBuffer()));
  expect(pdfText).toMatch(/Childcare\s+4 days\s+19 h\s+£6\.50\s+£123\.50/);
  expect(pdfText).toContain('4.75 h funded');
});

test('a child who keeps attending after their contract is expected on Today', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder, { bookings: buildBookings('09:00', '15:00', [2]) });
  await childminder.api.create('contract', buildContract(child));
  const { page } = await openDevice({ account: childminder });
  await openContractTab(page);
  await page.getByRole('button', { name: 'Change contract' }).click();
  await page.getByRole('button', { name: /^Set a last day/ }).click();

  await fillFields(page, { 'Last day': '8.1.2027' });
  await page.getByRole('switch', { name: 'Still coming afterwards' }).click();
  await page.getByRole('button', { name: 'Set last day' }).click();
  await expect.poll(() => childminder.api.list('contract')).toMatchObject([{ keepsAttending: true }]);
  await openTab(page, 'Today');

  await expect(getRegisterCard(page, 'Amara')).toContainText('09:00–15:00');
});
