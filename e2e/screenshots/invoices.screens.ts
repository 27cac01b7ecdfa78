import { createFamily } from '../../dev/api/accounts';
import { buildInvoice, sendDraft } from '../../dev/factories/invoices';
import { addManualLine, getLine, startInvoice } from '../support/invoiceActions';
import { LONG_NAME } from '../support/longName';
import { openTab } from '../support/openTab';
import { openChildTab, PANE_LAYOUTS } from '../support/paneLayouts';
import { test } from '../support/screenFixtures';

test('invoice list and detail', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await openTab(page, 'Invoices');
  await getLine(page, 'Childcare').first().waitFor();
  await capture(page, 'invoices');

  await page.getByRole('radio', { name: 'Draft' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await capture(page, 'invoice-delete-draft');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('searchbox', { name: 'Search invoices' }).fill('Nobody');
  await page.getByText('No invoices match').waitFor();
  await capture(page, 'invoices-no-match');
  await page.getByRole('button', { name: 'Show all' }).click();

  await page.setViewportSize({ width: 820, height: 1180 });
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await page
    .getByRole('button', { name: /^Freya Morgan.*Overdue/ })
    .first()
    .click();
  await capture(page, 'invoice-overdue');
  await device.goOffline();
  await capture(page, 'invoice-offline');
});

test('invoice builder', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await startInvoice(page, 'Theo Bell');
  await addManualLine(page, 'Add meals', { Description: 'Lunches', Quantity: '3', 'Price each': '3' });
  await addManualLine(page, 'Add funded hours', { Hours: '10' });
  await capture(page, 'invoice-builder');

  await page.getByRole('button', { name: 'Add other' }).click();
  await page.getByRole('button', { name: 'Add line' }).click();
  await capture(page, 'invoice-line-invalid');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Child, Theo Bell' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Zara Hussain' }).click();
  await page.getByRole('textbox', { name: 'From' }).fill('8.1.2027');
  await page.getByRole('textbox', { name: 'To', exact: true }).fill('12.1.2027');
  await page.getByRole('textbox', { name: 'To', exact: true }).blur();
  await capture(page, 'invoice-builder-warnings');
});

for (const { name, size, sizes } of PANE_LAYOUTS) {
  test(`invoices of a child, with ${name}`, async ({ demo, openDevice, capture }) => {
    const { page } = await openDevice({ account: demo.childminder, size });
    await openChildTab(page, 'Amara Okafor', 'Invoices');
    await page.getByRole('button', { name: /INV-/ }).first().waitFor();
    await capture(page, 'child-invoices', sizes);
  });
}

test('voiding the invoice of a child with a long name', async ({ childminder, openDevice, capture }) => {
  const { child } = await createFamily(childminder, LONG_NAME);
  await sendDraft(childminder.api, buildInvoice(child));
  const { page } = await openDevice({ account: childminder, size: 'portrait' });
  await openTab(page, 'Invoices');
  const row = page.getByRole('button', { name: /INV-0001/ });
  await row.waitFor();
  await capture(page, 'invoices-long-name');

  await row.click();
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await capture(page, 'invoice-void-confirmation');
  await page.getByRole('button', { name: 'Void invoice' }).click();
  await page.getByRole('button', { name: 'Resend' }).waitFor({ state: 'hidden' });
  await capture(page, 'invoice-void');
});

test('a new invoice while offline', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  await startInvoice(device.page);
  await device.page.getByRole('button', { name: 'Child, Choose a child' }).waitFor();
  await device.goOffline();
  await capture(device.page, 'invoice-builder-empty-offline');
});

test('no invoices', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Invoices');
  await page.getByText('No invoices yet').waitFor();
  await capture(page, 'invoices-empty');
});
