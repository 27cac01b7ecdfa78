import { TEST_CARDS } from '../../dev/cardProvider/testAccount';
import { createFamily, createParent } from '../../dev/api/accounts';
import { buildPayment } from '../../dev/factories/payments';
import { openTab } from '../support/openTab';
import { createBilledFamily, openPaymentPage, submitCard } from '../support/paymentActions';
import { expect, test } from '../support/screenFixtures';

test('payments of an invoice', async ({ childminder, inbox, openDevice, capture }) => {
  const { invoice } = await createBilledFamily(childminder, inbox);
  const mistake = await childminder.api.create('payment', buildPayment(invoice, { amountPence: 4000, method: 'cash' }));
  await childminder.api.update('payment', mistake.id, { reversedAt: childminder.api.getNow().toISOString() });
  await childminder.api.create(
    'payment',
    buildPayment(invoice, { amountPence: 40_000, method: 'taxFreeChildcare', reference: 'AOKA12345TFC' }),
  );
  const device = await openDevice({ account: childminder, size: 'portrait' });
  const { page } = device;
  await openTab(page, 'Invoices');
  await page.getByRole('button', { name: /INV-0001/ }).click();
  await expect(page.getByText('£135.00 due')).toBeVisible();
  await capture(page, 'payments-part-paid');

  await page.getByRole('button', { name: 'Mark paid' }).click();
  await capture(page, 'payments-mark-paid');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await device.goOffline();
  await page.getByRole('button', { name: 'Record a payment' }).click();
  await page.getByRole('textbox', { name: 'Date received' }).fill('1 Feb 2027');
  await page.getByRole('button', { name: 'Save payment' }).click();
  await capture(page, 'payments-record-invalid');
  await page.getByRole('textbox', { name: 'Date received' }).fill('11 Jan 2027');
  await page.getByRole('textbox', { name: 'Amount received' }).fill('150');
  await capture(page, 'payments-record');
  await page.getByRole('button', { name: 'Save payment' }).click();
  await expect(page.getByText('£150.00 recorded')).toBeVisible();
  await expect(page.getByText('£150.00 recorded')).toBeHidden({ timeout: 15_000 });
  await capture(page, 'payments-refund-due-offline');

  await page.getByRole('button', { name: 'Options for £150.00' }).click();
  await capture(page, 'payments-options');
});

test('invoices of a parent', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.parents.ngozi, size: 'phone' });
  const { page } = device;
  await openTab(page, 'Invoices');
  await expect(page.getByText('Total to pay')).toBeVisible();
  await capture(page, 'parent-invoices');

  await openTab(page, 'Home');
  await page
    .getByRole('button', { name: /^Pay INV-/ })
    .first()
    .click();
  const paymentPage = await openPaymentPage(page);
  await capture(paymentPage, 'card-provider-page');
  await submitCard(paymentPage, TEST_CARDS.declined);
  await expect(page.getByText('Payment not completed')).toBeVisible();
  await capture(page, 'parent-invoice-not-completed');

  await page.getByRole('button', { name: 'Bank transfer or Tax-Free Childcare' }).click();
  await capture(page, 'parent-invoice-tax-free-childcare');
  await page.getByRole('tab', { name: 'Bank transfer' }).click();
  await capture(page, 'parent-invoice-bank-transfer');
});

test('card payment states', async ({ childminder, inbox, openDevice, capture }) => {
  const { parent, invoice } = await createBilledFamily(childminder, inbox);
  await childminder.api.create('payment', buildPayment(invoice, { amountPence: 40_000, method: 'taxFreeChildcare' }));
  const device = await openDevice({ account: parent, size: 'phone' });
  const { page } = device;
  await page.getByRole('button', { name: 'Pay INV-0001' }).click();
  const paymentPage = await openPaymentPage(page);
  await paymentPage.waitForLoadState();
  await device.goOffline();
  await paymentPage.close();
  await expect(page.getByText('Checking payment…')).toBeVisible();
  await capture(page, 'parent-invoice-checking-offline');

  await device.goOnline();
  await submitCard(await openPaymentPage(page), TEST_CARDS.approved);
  await expect(page.getByText('Payment received')).toBeVisible();
  await capture(page, 'parent-invoice-paid');
});

test('a parent without invoices', async ({ childminder, inbox, openDevice, capture }) => {
  const { guardian } = await createFamily(childminder);
  const { page } = await openDevice({ account: await createParent(childminder, guardian, inbox) });
  await openTab(page, 'Invoices');
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await capture(page, 'parent-invoices-empty');
});
