import { createFamily } from '../../dev/api/accounts';
import { buildStatementFile, encodeLines } from '../../dev/factories/statements';
import { chooseFile, createInvoicedFamilies, openStatementImport } from '../support/importActions';
import { openTab } from '../support/openTab';
import { expect, test } from '../support/screenFixtures';

test('bank statement', async ({ childminder, openDevice, capture }) => {
  await createInvoicedFamilies(childminder);
  const { page } = await openDevice({ account: childminder });
  await openStatementImport(page);
  await expect(page.getByText('See who has paid')).toBeVisible();
  await capture(page, 'statement-start');

  await chooseFile(page, buildStatementFile(['04/01/2027,S BELL,456.00', '01/13/2027,N OKAFOR,20.00']));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'statement-unreadable');

  await chooseFile(
    page,
    buildStatementFile([
      '04/01/2027,MR S BELL JANUARY,456.00',
      '05/01/2027,CORNER SHOP,-9.00',
      "06/01/2027,NS&I AO'N12345TFC,336.00",
      '07/01/2027,OKAFOR N CHILDCARE,500.00',
      '08/01/2027,NORTHERN ENERGY SUPPLY LIMITED ACCOUNT 0048812 CREDIT BALANCE REFUND,61.18',
    ]),
  );
  await expect(page.getByRole('button', { name: 'Record 2 payments' })).toBeVisible();
  await capture(page, 'statement-review');

  await page.getByRole('button', { name: /^OKAFOR N/ }).click();
  await capture(page, 'statement-assign');
  await page.getByRole('button', { name: 'Record payment', exact: true }).click();
  await page.getByRole('button', { name: 'Record 2 payments' }).click();
  await expect(page.getByRole('radio', { name: 'Recorded (3)' })).toBeVisible();
  await capture(page, 'statement-recorded');
});

test('importing children', async ({ childminder, openDevice, capture }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Children');
  await page.getByRole('button', { name: 'Import from a spreadsheet' }).click();
  await expect(page.getByText('Bring everyone with you')).toBeVisible();
  await capture(page, 'child-import-start');

  const file = encodeLines([
    'Name,DOB,Days,Times,Parent,Email,Allergies,Shoe size',
    'Theo Bell,3 Sep 2024,Mon-Thu,8-5,Sam Bell,sam@example.com,Peanuts,6',
    'Noor Khan,31/02/2023,Fri,9-3,Aisha Khan,aisha@,,8',
    'Isla Bell,14/02/2021,Tue & Fri,"7.30-9, 3-6",Sam Bell,sam@example.com,,11',
    'Amara Okafor,03/09/2024,Mon-Fri,8-1,Ngozi Okafor,ngozi@example.com,,5',
    'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley,1/6/25,,,Georgiana Featherstonehaugh,georgiana@example.com,,3',
  ]);
  await chooseFile(page, file, 'My families.csv');
  await expect(page.getByRole('button', { name: 'Add 3 children' })).toBeVisible();
  await capture(page, 'child-import-preview');
  await page.getByRole('tab', { name: 'Columns' }).click();
  await capture(page, 'child-import-columns');

  await page.getByRole('button', { name: 'Add 3 children' }).click();
  await expect(page.getByText('Leave out 1 row?')).toBeVisible();
  await capture(page, 'child-import-omission');
  await page.getByRole('button', { name: 'Add the rest' }).click();
  await expect(page.getByText('3 children added')).toBeVisible();
  await capture(page, 'child-import-done');
});
