import type { DateRange } from '@/domain/time/localDate';
import type { Child, Invoice } from '@/types/api';
import { createFamily, type Childminder } from '../../dev/api/accounts';
import { pullSchedule } from '../../dev/api/pullSchedule';
import { buildInvoice, sendDraft } from '../../dev/factories/invoices';
import { buildPayment } from '../../dev/factories/payments';
import { buildContract, buildContractBookings, buildFunding } from '../../dev/factories/schedule';
import { billPeriod } from '../../dev/testing/billPeriod';
import { fillFields, openBillingRun, openContractTab } from '../support/contractActions';
import { openTab } from '../support/openTab';
import { expect, test } from '../support/screenFixtures';
import { pressButton } from '../support/settingsActions';

async function sendContractInvoice(childminder: Childminder, child: Child, period: DateRange): Promise<Invoice> {
  const fields = billPeriod({ childId: child.id, schedule: await pullSchedule(childminder) }, period);
  return sendDraft(childminder.api, buildInvoice(child, fields));
}

test('a last day and its refund', async ({ childminder, openDevice, capture }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.create('contract', buildContract(child, { startsOn: '2026-06-01' }));
  const invoice = await sendContractInvoice(childminder, child, { start: '2026-06-01', end: '2027-01-31' });
  await childminder.api.create('payment', buildPayment(invoice));
  const { page } = await openDevice({ account: childminder });
  await openContractTab(page);
  await pressButton(page, 'Change contract');
  await page.getByRole('button', { name: /^Set a last day/ }).click();

  await fillFields(page, { 'Last day': '30.6.2026' });
  await page.getByText(/^Days invoiced before 31 Jul 2026 are too old/).waitFor();
  await capture(page, 'contract-last-day');
  await fillFields(page, { 'Last day': '19.1.2027' });
  await expect(page.getByText(/are too old/)).toBeHidden();
  await pressButton(page, 'Set last day');

  await openBillingRun(page);
  await pressButton(page, 'Next month');
  await page.getByText('February 2027').waitFor();
  await pressButton(page, 'Send 1 invoice');
  await pressButton(page, 'Send now');
  await page
    .getByRole('button', { name: /INV-0002/ })
    .last()
    .click();
  await page.getByText('£247.00 refund due').last().waitFor();
  await capture(page, 'invoice-refund-due');
  await page.getByRole('button', { name: 'Mark refunded' }).last().click();
  await expect.poll(() => childminder.api.list('refund')).toMatchObject([{ amountPence: 24700 }]);
});

test('a weekly run that another device overtakes', async ({ childminder, openDevice, capture }) => {
  const { child } = await createFamily(childminder);
  const { child: termTimeChild } = await createFamily(childminder, { firstName: 'Ben' });
  await childminder.api.createAll('contract', [
    buildContract(child, { startsOn: '2027-01-11' }),
    buildContract(termTimeChild, { bookings: buildContractBookings('08:00', '15:00', [1], 'term') }),
  ]);
  const { page } = await openDevice({ account: childminder });
  await openBillingRun(page);
  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByText('11–17 Jan 2027').waitFor();
  await page.getByText(/^Term dates are missing/).waitFor();
  await capture(page, 'billing-run-week');

  await pressButton(page, 'Send 1 invoice');
  await sendContractInvoice(childminder, child, { start: '2027-01-11', end: '2027-01-17' });
  await pressButton(page, 'Send now');
  await page.getByText('0 sent, 1 not sent').waitFor();
  await capture(page, 'billing-run-failed');
  await pressButton(page, 'Review and try again');
  await expect(page.getByRole('button', { name: 'Nothing to send' })).toBeDisabled();
});

test('reconfirmation and a council payment', async ({ childminder, openDevice, capture }) => {
  const { api } = childminder;
  const { child } = await createFamily(childminder);
  const funding = buildFunding({ code: '50012345678', reconfirmBy: '2027-01-28', councilRatePence: 810 });
  await api.create('contract', buildContract(child, { funding }));
  const { page } = await openDevice({ account: childminder });

  await page.getByRole('button', { name: /^Amara’s funding code/ }).click();
  await capture(page, 'funding-reconfirmation');
  await pressButton(page, 'Reconfirmed');
  await expect.poll(() => api.list('contract')).toMatchObject([{ funding: { reconfirmBy: '2027-04-28' } }]);

  await openTab(page, 'Invoices');
  await pressButton(page, 'Funding');
  await pressButton(page, 'Record a payment');
  await fillFields(page, { 'Amount received': '1,280' });
  await capture(page, 'funding-council-payment');
  await pressButton(page, 'Save payment');
  await expect.poll(() => api.list('councilPayment')).toMatchObject([{ amountPence: 128000, termStart: '2027-01-01' }]);
});
