import { buildDraft } from '@/domain/billing/buildDraft';
import { createChildminder, createFamily, type Childminder } from '../dev/api/accounts';
import { buildInvoice, createSentInvoice, sendDraft } from '../dev/factories/invoices';
import { buildAttendance, buildChild } from '../dev/factories/records';
import { openBillingRun } from './support/contractActions';
import { getEnvironment } from './support/environment';
import { expect, test } from './support/fixtures';
import { addManualLine, getLine, getSendButton, startInvoice } from './support/invoiceActions';
import { openTab } from './support/openTab';
import { readPdfText } from './support/readPdfText';
import { pressButton } from './support/settingsActions';

/** Creates a child who is booked until 13:00, with one visit on Monday 11 January from 08:00 to end. */
async function createFamilyWithVisit(childminder: Childminder, end: string) {
  const family = await createFamily(childminder);
  const visit = buildAttendance(family.child, { date: '2027-01-11', start: '08:00', end });
  return { ...family, visit: await childminder.api.create('attendance', visit) };
}

test('acceptance check 5: the builder bills 5.25 h, and a check-out at 13:20 adds the late fee', async ({
  childminder,
  openDevice,
}) => {
  await createFamilyWithVisit(childminder, '13:05');
  const { page } = await openDevice({ account: childminder });
  await startInvoice(page);
  await expect(getLine(page, 'Childcare, Mon 11 Jan, 08:00–13:05, 5.25 h × £6.00, £31.50')).toBeVisible();
  await expect(getLine(page, 'Late pick-up')).toHaveCount(0);

  await openTab(page, 'Children');
  await page.getByRole('button', { name: /^Mon 11 Jan/ }).click();
  await page.getByRole('textbox', { name: 'Check-out time' }).fill('13:20');
  await page.getByRole('button', { name: 'Save attendance' }).click();
  await page.getByRole('tablist', { name: 'Records' }).getByRole('tab', { name: 'Invoices' }).click();
  await page.getByRole('button', { name: 'New invoice' }).click();

  await expect(getLine(page, 'Late pick-up, Mon 11 Jan, 20 minutes after 13:00, 1 × £5.00, £5.00')).toBeVisible();
});

test('acceptance check 6: the invoice after a voided INV-0001 is INV-0002', async ({ childminder, openDevice }) => {
  await createFamilyWithVisit(childminder, '13:00');
  const { page } = await openDevice({ account: childminder });
  await startInvoice(page);
  await getSendButton(page).click();
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await page.getByRole('button', { name: 'Void invoice' }).click();
  await expect(page.getByRole('button', { name: 'INV-0001, £30.00, Void' })).toBeVisible();

  await page.getByRole('button', { name: 'New invoice' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect(page.getByRole('button', { name: 'INV-0002, £30.00, Draft' })).toBeVisible();
});

test('acceptance check 11: an invoice that was due yesterday is listed as overdue', async ({
  childminder,
  openDevice,
}) => {
  const { child } = await createFamily(childminder);
  await createSentInvoice(childminder.api.withTime('2027-01-04T18:00:00Z'), child, 3000);
  const { page } = await openDevice({ account: childminder });

  await openTab(page, 'Invoices');

  await expect(page.getByRole('button', { name: 'INV-0001, £30.00, Overdue' })).toBeVisible();
  await expect(page.getByText('1 day overdue')).toBeVisible();
});

test('an overdue invoice opens from Today', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  await createSentInvoice(childminder.api.withTime('2027-01-01T18:00:00Z'), child, 3000);
  const { page } = await openDevice({ account: childminder });

  await page.getByRole('button', { name: 'INV-0001 is overdue' }).click();

  await expect(page.getByText('4 days overdue')).toBeVisible();
});

test('a sent invoice reaches the SMTP sink with its PDF', async ({ api, inbox, openDevice }) => {
  const childminder = await createChildminder(api, { bankSortCode: '200000', bankAccountNumber: '12345678' });
  const { guardian } = await createFamilyWithVisit(childminder, '13:05');
  const { page } = await openDevice({ account: childminder });
  await startInvoice(page);
  await addManualLine(page, 'Add meals', { Quantity: '2', 'Price each': '£3.5' });

  await getSendButton(page).click();

  const mail = await inbox.waitForMail(guardian.email, /Invoice INV-0001 for Amara Okafor/);
  const pdfText = readPdfText(await inbox.readFirstAttachment(mail));
  expect(mail.text).toContain('Amount to pay: £38.50');
  expect(pdfText).toMatch(/Childcare, Mon 11 Jan\s+08:00–13:05\s+5\.25 h\s+£6\.00\s+£31\.50/);
  expect(pdfText).toContain('Due by Tuesday 19 January 2027');
  expect(pdfText).toContain('20-00-00');
});

test('an outdated draft refreshes its attendance lines and keeps its manual line', async ({
  childminder,
  openDevice,
}) => {
  const { visit } = await createFamilyWithVisit(childminder, '13:00');
  const { page } = await openDevice({ account: childminder });
  await startInvoice(page);
  await addManualLine(page, 'Add trip', { 'Price each': '4' });
  // Another device changes the visit between the upload of the draft and its sending.
  await page.route(
    (url) => url.origin === getEnvironment().apiUrl && url.pathname.endsWith('/send'),
    async (route) => {
      await childminder.api.update('attendance', visit.id, { checkOut: '2027-01-11T12:00:00.000Z' });
      await route.fallback();
    },
    { times: 1 },
  );

  await getSendButton(page).click();
  await expect(page.getByText('Your records have changed')).toBeVisible();
  await expect(getLine(page, '08:00–12:00')).toBeVisible();
  await getSendButton(page).click();

  await expect(page.getByRole('button', { name: 'INV-0001, £28.00, Sent' })).toBeVisible();
});

test('a send that loses to another device leaves no draft', async ({ childminder, openDevice }) => {
  const { child, visit } = await createFamilyWithVisit(childminder, '13:00');
  const period = { start: visit.date, end: visit.date };
  const { fields } = buildDraft({ childId: child.id, period, attendance: [visit] });
  const { page } = await openDevice({ account: childminder });
  await startInvoice(page);
  await page.route(
    (url) => url.origin === getEnvironment().apiUrl && url.pathname.endsWith('/send'),
    async (route) => {
      await sendDraft(childminder.api, buildInvoice(child, fields));
      await route.fallback();
    },
    { times: 1 },
  );

  await getSendButton(page).click();

  await expect(page.getByText('There’s nothing left to bill')).toBeVisible();
  await expect.poll(() => childminder.api.list('invoice')).toMatchObject([{ status: 'sent', totalPence: 3000 }]);
});

test('a draft that was saved offline gets its number after reconnecting', async ({ childminder, openDevice }) => {
  await createFamilyWithVisit(childminder, '13:00');
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await startInvoice(page);
  await getLine(page, 'Childcare').waitFor();
  await device.goOffline();
  await expect(page.getByRole('button', { name: 'Connect to send' })).toBeDisabled();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByRole('button', { name: 'No number yet, £30.00, Draft' })).toBeVisible();

  await device.goOnline();

  await expect(page.getByRole('button', { name: 'INV-0001, £30.00, Draft' })).toBeVisible();
});

test('a removed late fee stays off a reopened draft', async ({ childminder, openDevice }) => {
  await createFamilyWithVisit(childminder, '13:20');
  const { page } = await openDevice({ account: childminder });
  await startInvoice(page);
  await page.getByRole('button', { name: 'Remove Late pick-up' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();

  await page.getByRole('button', { name: 'Edit and send' }).click();

  await expect(page.getByText('1 late fee removed.')).toBeVisible();
});

test('an invoice without recipients is marked as sent and its PDF can be shared', async ({
  childminder,
  openDevice,
}) => {
  await childminder.api.create('child', buildChild());
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  await startInvoice(page);
  await addManualLine(page, 'Add other', { Description: 'Deposit', 'Price each': '50' });
  await getSendButton(page).click();
  await page.getByRole('button', { name: 'Mark as sent' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();

  expect((await download).suggestedFilename()).toBe('INV-0001.pdf');
});

test('resending mails the invoice again', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder);
  await createSentInvoice(childminder.api, child, 3000);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Invoices');

  await page.getByRole('button', { name: 'Resend' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Resend' }).click();

  await expect.poll(() => inbox.listMail(guardian.email)).toHaveLength(2);
});

test('a missing check-out is corrected from the billing run', async ({ childminder, clock, openDevice }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.create('attendance', buildAttendance(child, { date: '2027-01-11', start: '08:00' }));
  await clock.setTime('2027-01-31', '19:00');
  const { page } = await openDevice({ account: childminder });
  await openBillingRun(page);

  await pressButton(page, 'Open register for Amara');
  await page.getByRole('button', { name: /^Mon 11 Jan/ }).click();
  await pressButton(page, 'Save attendance');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Send 1 invoice' })).toBeEnabled();
});

test('bank details are added from the builder without losing its lines', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await startInvoice(page);
  await addManualLine(page, 'Add meals', { 'Price each': '4' });

  await page.getByRole('button', { name: /^No bank details on it/ }).click();
  await expect(page.getByRole('button', { name: 'Add bank details' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getLine(page, 'Meals')).toBeVisible();
});
