import type { Page } from '@playwright/test';
import { createFamily, createParent, type Childminder } from '../../dev/api/accounts';
import type { Inbox } from '../../dev/api/Inbox';
import { TEST_MERCHANT_ID } from '../../dev/cardProvider/testAccount';
import { createSentInvoice } from '../../dev/factories/invoices';

/** Enables card payment and bank details, and sends INV-0001 for £535.00 to a parent who has joined. */
export async function createBilledFamily(childminder: Childminder, inbox: Inbox) {
  await childminder.api.update('setting', childminder.setting.id, {
    merchantId: TEST_MERCHANT_ID,
    bankAccountName: 'Maya Collins',
    bankSortCode: '200000',
    bankAccountNumber: '12345678',
  });
  const { child, guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  return { guardian, parent, invoice: await createSentInvoice(childminder.api, child, 53_500) };
}

/** Presses "Pay by card" and returns the fake provider's page. */
export async function openPaymentPage(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Pay by card' }).click();
  return popup;
}

export async function submitCard(paymentPage: Page, cardNumber: string): Promise<void> {
  await paymentPage.getByLabel('Card number').fill(cardNumber);
  await paymentPage.getByRole('button', { name: /^Pay £/ }).click();
}

export async function recordPayment(page: Page, amount: string, method: string): Promise<void> {
  await page.getByRole('button', { name: 'Record a payment' }).click();
  await page.getByRole('textbox', { name: 'Amount received' }).fill(amount);
  await page.getByRole('radio', { name: method }).click();
  await page.getByRole('button', { name: 'Save payment' }).click();
}

export async function markPaid(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Mark paid' }).click();
  await page.getByRole('button', { name: /^Mark £.* paid$/ }).click();
}
