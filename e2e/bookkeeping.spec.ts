import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addDays } from '@/domain/time/localDate';
import { createFamily, createParent, type Childminder } from '../dev/api/accounts';
import { buildExpense, buildJourney } from '../dev/factories/bookkeeping';
import { createSentInvoice } from '../dev/factories/invoices';
import { buildPayment } from '../dev/factories/payments';
import { buildAttendance } from '../dev/factories/records';
import { chooseReceipt, openTaxYearSummary } from './support/bookkeepingActions';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { readPdfText } from './support/readPdfText';

/** Stores income of £36,000, a 40-hour week, £2,400 of heating, £2,700 of council tax and 1,800 miles. */
async function createExampleYear(childminder: Childminder): Promise<void> {
  const { api } = childminder;
  const { child } = await createFamily(childminder);
  const dates = [0, 1, 2, 3].map((dayIndex) => addDays('2027-01-04', dayIndex));
  await api.createAll(
    'attendance',
    dates.map((date) => buildAttendance(child, { date, start: '08:00', end: '18:00' })),
  );
  await api.create('payment', buildPayment(await createSentInvoice(api, child, 3_600_000)));
  await api.createAll('expense', [
    buildExpense({ category: 'heating', description: '=1+1', amountPence: 240_000, businessPercent: 20 }),
    buildExpense({ category: 'housing', description: 'Council tax', amountPence: 270_000, businessPercent: 5 }),
  ]);
  await api.create('journey', buildJourney({ milesHundredths: 180_000 }));
}

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path());
}

test('an offline expense and its receipt survive a restart, upload, and never reach a parent', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const parent = await createParent(childminder, (await createFamily(childminder)).guardian, inbox);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openTab(page, 'Accounts');
  await expect(page.getByText('Nothing recorded in 2026/27')).toBeVisible();
  await device.goOffline();

  await page.getByRole('button', { name: 'Add an expense' }).click();
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('£24.5');
  await page.getByRole('radio', { name: 'Toys and crafts' }).click();
  await page.getByRole('textbox', { name: 'Business share' }).fill('50%');
  await chooseReceipt(page);
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByText('£24.50 expense saved')).toBeVisible();
  await device.restart();
  await openTab(page, 'Accounts');
  await expect(page.getByRole('button', { name: 'Expenses, £12.25' })).toBeVisible();
  await device.goOnline();

  await expect.poll(() => childminder.api.list('photo')).toMatchObject([{ ownerEntity: 'expense' }]);
  expect(await childminder.api.list('expense')).toMatchObject([{ amountPence: 2450, businessPercent: 50 }]);
  expect([...(await parent.api.list('expense')), ...(await parent.api.list('photo'))]).toEqual([]);
});

test('the expense form comes back after the app is destroyed with the camera open', async ({
  childminder,
  openDevice,
}) => {
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openTab(page, 'Accounts');
  await page.getByRole('button', { name: 'Expense', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('24.50');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Camera/ }).click();
  await fileChooser;

  await device.restart();

  await expect(page.getByRole('textbox', { name: 'Amount paid' })).toHaveValue('24.50');
});

test('deleting an expense takes it out of the totals', async ({ childminder, openDevice }) => {
  await childminder.api.create('expense', buildExpense({ description: 'Fruit and milk' }));
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Accounts');
  await page.getByRole('button', { name: /^Fruit and milk/ }).click();

  await page.getByRole('button', { name: 'Delete this expense' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Nothing recorded in 2026/27')).toBeVisible();
});

test('a journey saved as regular is logged again with one tap', async ({ childminder, openDevice }) => {
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Accounts');
  await page.getByRole('button', { name: 'Mileage', exact: true }).click();
  await page.getByRole('textbox', { name: 'Journey' }).fill('School run');
  await page.getByRole('textbox', { name: 'Miles, there and back' }).fill('4');
  await page.getByRole('switch', { name: /Save as a regular journey/ }).click();
  await page.getByRole('button', { name: 'Save mileage' }).click();

  await page.getByRole('button', { name: 'Log School run for today' }).click();

  await expect(page.getByRole('button', { name: 'Expenses, £4.40' })).toBeVisible();
  await expect.poll(() => childminder.api.list('journey')).toHaveLength(2);
});

test('the summary compares both methods, and a figure opens its records', async ({ childminder, openDevice }) => {
  await createExampleYear(childminder);
  const { page } = await openDevice({ account: childminder });

  await openTaxYearSummary(page);

  await expect(page.getByRole('button', { name: 'Total expenses, Childminder agreement, £5,652.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Total expenses, Actual costs, £1,605.00' })).toBeVisible();
  await expect(page.getByText('From 6 April 2028')).toBeVisible();
  await page.getByRole('button', { name: 'Water, council tax, rent, Childminder agreement, £270.00' }).click();
  await expect(page.getByText('10% of £2,700.00, for 40 hours a week.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Council tax, −£2,700.00/ })).toBeVisible();
});

test('her own hours replace those of the register', async ({ childminder, openDevice }) => {
  await createExampleYear(childminder);
  const { page } = await openDevice({ account: childminder });
  await openTaxYearSummary(page);

  await page.getByRole('button', { name: 'Change hours' }).click();
  await page.getByRole('textbox', { name: 'Hours a week' }).fill('20');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(
    page.getByRole('button', { name: 'Heating and lighting, Childminder agreement, £408.00' }),
  ).toBeVisible();
  await expect.poll(() => childminder.api.list('taxYearOptions')).toMatchObject([{ taxYear: 2026, weeklyHours: 20 }]);
});

test('the PDF and the offline CSV carry the totals, and a formula stays text', async ({ childminder, openDevice }) => {
  await createExampleYear(childminder);
  const device = await openDevice({ account: childminder });
  await openTaxYearSummary(device.page);

  const pdfText = readPdfText(await downloadFile(device.page, 'Share PDF'));
  await device.goOffline();
  const csvText = (await downloadFile(device.page, 'Share CSV')).toString();

  expect(pdfText).toMatch(/Total expenses\s+£5,652.00/);
  expect(csvText).toMatch(/Total: Expenses,.*,5652.00/);
  expect(csvText).toContain(`2027-01-12,Heating and lighting,"'=1+1",,2400.00,20`);
});
