import { buildStatementFile, encodeLines } from '../dev/factories/statements';
import { expect, test } from './support/fixtures';
import { chooseFile, createInvoicedFamilies, openStatementImport } from './support/importActions';

const STATEMENT = encodeLines([
  '\uFEFF"Account Name:","Current ****45678"',
  '',
  'Date,Transaction type,Description,Paid out,Paid in,Balance',
  '04 Jan 2027,Bank credit,N OKAFOR INV-0001,,£535.00,"£1,535.00"',
  '05 Jan 2027,Bank credit,S BELL inv 2,,£100.00,"£1,635.00"',
  '05 Jan 2027,Visa purchase,CORNER SHOP,£9.00,,"£1,626.00"',
  '06 Jan 2027,Bank credit,NS&I AO\'N12345TFC,,£420.00,"£2,046.00"',
  '07 Jan 2027,Bank credit,ENERGY REFUND,,£144.00,"£2,190.00"',
]);

test('a statement records exactly three payments, and none on a second import', async ({ childminder, openDevice }) => {
  await createInvoicedFamilies(childminder);
  const { page } = await openDevice({ account: childminder });
  const listPayments = async () =>
    (await childminder.api.list('payment'))
      .map(({ date, amountPence, method }) => `${date} ${amountPence} ${method}`)
      .sort();
  const expectedPayments = [
    '2027-01-04 53500 transfer',
    '2027-01-05 10000 transfer',
    '2027-01-06 42000 taxFreeChildcare',
  ];
  await openStatementImport(page);

  await chooseFile(page, STATEMENT);
  await page.getByRole('button', { name: 'Record 3 payments' }).click();
  await expect.poll(listPayments).toEqual(expectedPayments);

  const { page: otherPage } = await openDevice({ account: childminder });
  await openStatementImport(otherPage);
  await chooseFile(otherPage, STATEMENT);

  await expect(otherPage.getByRole('radio', { name: 'Recorded (3)' })).toBeVisible();
  await expect(otherPage.getByRole('button', { name: /^Record \d/ })).toBeHidden();
  expect(await listPayments()).toEqual(expectedPayments);
});

test('an unmatched credit is assigned by hand without a connection', async ({ childminder, openDevice }) => {
  await createInvoicedFamilies(childminder);
  const device = await openDevice({ account: childminder, size: 'phone' });
  const { page } = device;
  await openStatementImport(page);
  await chooseFile(page, buildStatementFile(['04/01/2027,GRANNY JO,144.00']));
  await page.getByRole('button', { name: /^GRANNY JO.*No match$/ }).click();
  await device.goOffline();

  await page.getByRole('checkbox', { name: 'Isla Bell · INV-0003' }).click();
  await page.getByRole('button', { name: 'Record payment' }).click();
  await expect(page.getByRole('button', { name: /^GRANNY JO.*INV-0003, Recorded$/ })).toBeVisible();
  await device.goOnline();

  await expect
    .poll(() => childminder.api.list('payment'))
    .toMatchObject([{ amountPence: 14_400, reference: 'GRANNY JO' }]);
});

test('a spreadsheet adds siblings with one guardian, and she carries on her invoice numbers', async ({
  childminder,
  openDevice,
}) => {
  const { page } = await openDevice({ account: childminder });
  await page.getByRole('button', { name: 'Import from a spreadsheet' }).click();
  await chooseFile(
    page,
    encodeLines([
      'Name;DOB;Days;Times;Grown-up;Email',
      'Theo Bell;3 Sep 2024;Mon-Thu;8-5;Sam Bell;sam@example.com',
      'Isla Bell;14/02/2022;Tue;3-6;Sam Bell;SAM@example.com',
      'Noor Khan;31/02/2023;;;Aisha Khan;aisha@example.com',
    ]),
  );

  await page.getByRole('button', { name: /^What is in “Grown-up”/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Parent name', exact: true }).click();
  await page.getByRole('tablist', { name: 'Check' }).getByRole('tab', { name: 'Children' }).click();
  await expect(page.getByRole('group', { name: 'Row 4, Noor Khan, To fix' })).toContainText(
    'Date of birth “31/02/2023”',
  );
  await page.getByRole('button', { name: 'Add 2 children' }).click();
  await page.getByRole('button', { name: 'Add the rest' }).click();
  await page.getByRole('button', { name: 'Edit invoice numbering' }).click();
  await page.getByRole('textbox', { name: 'Next invoice number' }).fill('120');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => childminder.api.list('setting')).toMatchObject([{ invoiceCounter: 119 }]);
  await expect.poll(() => childminder.api.list('guardianLink')).toHaveLength(2);
  expect(await childminder.api.list('guardian')).toMatchObject([{ name: 'Sam Bell' }]);
});
