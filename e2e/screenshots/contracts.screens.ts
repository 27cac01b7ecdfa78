import { createFamily, createParent } from '../../dev/api/accounts';
import { pullSchedule } from '../../dev/api/pullSchedule';
import { buildInvoice, sendDraft } from '../../dev/factories/invoices';
import { buildAbsence, buildClosure, buildContract, buildFunding } from '../../dev/factories/schedule';
import { billPeriod } from '../../dev/testing/billPeriod';
import { fillFields, openBillingRun, openContractTab } from '../support/contractActions';
import { getLine } from '../support/invoiceActions';
import { captureScrolled } from '../support/captureScrolled';
import { openTab } from '../support/openTab';
import { openChildTab, PANE_LAYOUTS } from '../support/paneLayouts';
import { test } from '../support/screenFixtures';

for (const { name, size, sizes } of PANE_LAYOUTS) {
  test(`contract, with ${name}`, async ({ demo, openDevice, capture }) => {
    const { page } = await openDevice({ account: demo.childminder, size });
    await openChildTab(page, 'Amara Okafor', 'Contract');
    await page.getByText('A typical week').waitFor();
    await capture(page, 'contract-tab', sizes);
  });
}

test('contract form', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openContractTab(page);
  await page.getByRole('button', { name: 'Change contract' }).click();
  await page.getByRole('button', { name: /^New terms from a date/ }).click();
  await capture(page, 'contract-form');

  await page.getByRole('switch', { name: 'Equal monthly payments' }).click();
  await fillFields(page, { '11-digit code (optional)': '5001' });
  await page.getByRole('button', { name: 'Save contract' }).click();
  await captureScrolled(capture, page.getByText('Enter the 11 digits of the code.'), 'contract-form-invalid');
});

test('a child without a contract', async ({ childminder, openDevice, capture }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder, size: 'portrait' });
  await openChildTab(page, 'Amara Okafor', 'Contract');
  await page.getByText('Billed from the register').waitFor();
  await capture(page, 'contract-tab-empty');
});

test('billing run and funding without children', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder });
  await openBillingRun(page);
  await page.getByText('Nobody to invoice yet').waitFor();
  await capture(page, 'billing-run-empty');

  await openTab(page, 'Accounts');
  await page.getByRole('button', { name: 'Funding' }).click();
  await page.getByText('No funded hours this term').waitFor();
  await capture(page, 'funding-empty');
});

test('billing run and funding', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openBillingRun(page);
  await page.getByRole('checkbox', { name: 'Isla Kaur' }).waitFor();
  await capture(page, 'billing-run');

  await page.getByRole('button', { name: 'Adjust Isla Kaur’s invoice' }).click();
  await getLine(page, 'Monthly payment 1 of 12').waitFor();
  await capture(page, 'invoice-builder-contract');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await page.getByRole('button', { name: 'Funding' }).click();
  await page.getByText('Funded children').waitFor();
  await capture(page, 'funding');
});

test('billing run results and an adjusted invoice', async ({ childminder, inbox, openDevice, capture }) => {
  const { api } = childminder;
  const { child, guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  await api.create(
    'contract',
    buildContract(child, { startsOn: '2026-12-01', funding: buildFunding(), foodPencePerDay: 400 }),
  );
  const december = billPeriod(
    { childId: child.id, schedule: await pullSchedule(childminder) },
    { start: '2026-12-01', end: '2026-12-31' },
  );
  await sendDraft(api, buildInvoice(child, december));
  await api.createAll('absence', [
    buildAbsence(child, { start: '2026-12-14', end: '2026-12-15' }),
    buildAbsence(child, { start: '2027-01-25', end: '2027-01-26' }, { kind: 'familyHoliday' }),
  ]);
  await api.create('closure', buildClosure({ start: '2027-01-18', end: '2027-01-18' }));

  const { page } = await openDevice({ account: childminder });
  await openBillingRun(page);
  await page.getByRole('button', { name: 'Send 1 invoice' }).click();
  await page.getByRole('button', { name: 'Send now' }).click();
  await page.getByText('1 invoice sent').waitFor();
  await capture(page, 'billing-run-results');

  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await openTab(parentPage, 'Invoices');
  await parentPage
    .getByRole('button', { name: /INV-0002/ })
    .last()
    .click();
  await captureScrolled(capture, getLine(parentPage, 'Wed 27 Jan'), 'parent-invoice-calendar');
});
