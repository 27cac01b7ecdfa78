import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { TEST_CARDS } from '../dev/cardProvider/testAccount';
import { buildPayment } from '../dev/factories/payments';
import { expect, test } from './support/fixtures';
import { createInvoicedFamilies } from './support/importActions';
import { openTab } from './support/openTab';
import { createBilledFamily, markPaid, openPaymentPage, recordPayment, submitCard } from './support/paymentActions';
import { readPdfText } from './support/readPdfText';

function getInvoiceRow(page: Page, status: string) {
  return page.getByRole('button', { name: new RegExp(`INV-0001.*, ${status}$`) });
}

test('acceptance check 10: a test card pays the invoice on both devices without a refresh', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { parent } = await createBilledFamily(childminder, inbox);
  const { page: tablet } = await openDevice({ account: childminder });
  const { page: phone } = await openDevice({ account: parent, size: 'phone' });
  await openTab(tablet, 'Invoices');
  await expect(getInvoiceRow(tablet, 'Sent')).toBeVisible();

  await phone.getByRole('button', { name: 'Pay INV-0001' }).click();
  await submitCard(await openPaymentPage(phone), TEST_CARDS.approved);

  await expect(phone.getByText('Payment received')).toBeVisible();
  await expect(phone.getByText('Paid', { exact: true })).toBeVisible();
  await expect(getInvoiceRow(tablet, 'Paid')).toBeVisible();
});

const INCOMPLETE_ATTEMPTS: Record<string, (paymentPage: Page) => Promise<void>> = {
  'a declined card': (paymentPage) => submitCard(paymentPage, TEST_CARDS.declined),
  cancelling: (paymentPage) => paymentPage.getByRole('button', { name: 'Cancel' }).click(),
  'closing the page': (paymentPage) => paymentPage.close(),
};

for (const [description, leaveIncomplete] of Object.entries(INCOMPLETE_ATTEMPTS)) {
  test(`${description} shows "Payment not completed" and leaves the invoice payable`, async ({
    childminder,
    inbox,
    openDevice,
  }) => {
    const { parent } = await createBilledFamily(childminder, inbox);
    const { page } = await openDevice({ account: parent, size: 'phone' });
    await page.getByRole('button', { name: 'Pay INV-0001' }).click();

    await leaveIncomplete(await openPaymentPage(page));

    await expect(page.getByText('Payment not completed')).toBeVisible();
    await submitCard(await openPaymentPage(page), TEST_CARDS.approved);
    await expect(page.getByText('Payment received')).toBeVisible();
  });
}

test('£400.00 by Tax-Free Childcare, then £135.00 by transfer, pays £535.00', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { parent } = await createBilledFamily(childminder, inbox);
  const { page: tablet } = await openDevice({ account: childminder });
  const { page: phone } = await openDevice({ account: parent, size: 'phone' });
  await openTab(tablet, 'Invoices');

  await recordPayment(tablet, '£400', 'Tax-Free Childcare');
  await expect(tablet.getByText('£135.00 due')).toBeVisible();
  await expect(phone.getByText('£135.00 to pay')).toBeVisible();
  await recordPayment(tablet, '135.00', 'Bank transfer');

  await expect(getInvoiceRow(tablet, 'Paid')).toBeVisible();
  await expect(phone.getByText('£135.00 to pay')).toBeHidden();
});

test('two offline devices that both mark an invoice paid record one payment', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  await createBilledFamily(childminder, inbox);
  const devices = [await openDevice({ account: childminder }), await openDevice({ account: childminder })];
  for (const device of devices) {
    await openTab(device.page, 'Invoices');
    await expect(getInvoiceRow(device.page, 'Sent')).toBeVisible();
    await device.goOffline();
    await markPaid(device.page);
    await expect(getInvoiceRow(device.page, 'Paid')).toBeVisible();
  }

  for (const device of devices) {
    await device.goOnline();
    await expect(device.page.getByRole('img', { name: /upload/ })).toHaveCount(0);
  }

  expect(await childminder.api.list('payment')).toMatchObject([{ amountPence: 53_500, refundDuePence: 0 }]);
});

test('reversing a payment reopens the balance', async ({ childminder, inbox, openDevice }) => {
  const { invoice } = await createBilledFamily(childminder, inbox);
  await childminder.api.create('payment', buildPayment(invoice));
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Invoices');

  await page.getByRole('button', { name: 'Options for £535.00' }).click();
  await page.getByRole('button', { name: /^Reverse payment, / }).click();
  await page.getByRole('button', { name: 'Reverse payment', exact: true }).click();

  await expect(page.getByText('£535.00 due')).toBeVisible();
  await expect.poll(() => childminder.api.list('invoice')).toMatchObject([{ status: 'sent', paidPence: 0 }]);
});

test('an overpayment shows on Today until it is marked refunded', async ({ childminder, inbox, openDevice }) => {
  const { invoice } = await createBilledFamily(childminder, inbox);
  await childminder.api.create('payment', buildPayment(invoice, { amountPence: 55_000 }));
  const { page } = await openDevice({ account: childminder });

  await page.getByRole('button', { name: /^£15.00 refund due/ }).click();
  await page.getByRole('button', { name: 'Mark refunded' }).click();
  await page.getByRole('button', { name: 'Yes, it’s refunded' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('£15.00 refund due')).toHaveCount(0);
});

test('a parent saves the receipt of a payment', async ({ childminder, inbox, openDevice }) => {
  const { parent, invoice } = await createBilledFamily(childminder, inbox);
  await childminder.api.create('payment', buildPayment(invoice, { amountPence: 40_000 }));
  const { page } = await openDevice({ account: parent });
  await openTab(page, 'Invoices');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Receipt for £400.00' }).click();

  expect(readPdfText(await readFile(await (await download).path()))).toMatch(/Amount received\s+£400.00/);
});

test('a parent copies the sort code while offline, when card payment waits for a connection', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { parent } = await createBilledFamily(childminder, inbox);
  const device = await openDevice({ account: parent, size: 'phone' });
  const { page } = device;
  await page.getByRole('button', { name: 'Pay INV-0001' }).click();
  await device.goOffline();
  await expect(page.getByRole('button', { name: 'Connect to send' })).toBeDisabled();

  await page.getByRole('button', { name: 'Bank transfer or Tax-Free Childcare' }).click();
  await page.getByRole('button', { name: 'Copy sort code' }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('200000');
});

test('an invoice that is marked paid under a filter stays in the detail pane', async ({ childminder, openDevice }) => {
  await createInvoicedFamilies(childminder);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Invoices');
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(page.getByRole('heading', { name: 'Aoife O’Neil' })).toBeVisible();

  await markPaid(page);

  await expect(page.getByRole('button', { name: /^Aoife O’Neil, INV-0004/ })).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Aoife O’Neil' })).toBeVisible();
});

test('the row of an overdue, part-paid invoice shows its balance', async ({ childminder, openDevice }) => {
  await createInvoicedFamilies(childminder);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Invoices');

  await recordPayment(page, '20', 'Cash');

  await expect(page.getByRole('button', { name: 'Aoife O’Neil, INV-0004, £400.00 left, Overdue' })).toBeVisible();
});
