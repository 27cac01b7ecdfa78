import { chooseReceipt, openTaxYearSummary } from '../support/bookkeepingActions';
import { captureScrolled } from '../support/captureScrolled';
import { openTab } from '../support/openTab';
import { expect, test } from '../support/screenFixtures';

test('Accounts and the tax year summary', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openTab(page, 'Accounts');
  await expect(page.getByText('Poster paints')).toBeVisible();
  await capture(page, 'accounts');
  await captureScrolled(capture, page.getByRole('button', { name: /^Expenses in Jan/ }), 'accounts-chart');

  await page.getByRole('button', { name: 'See all' }).click();
  await expect(page.getByRole('button', { name: /^Poster paints/ })).toBeVisible();
  await capture(page, 'accounts-records');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Tax year summary' }).click();
  await expect(page.getByText('Quarter by quarter')).toBeVisible();
  await capture(page, 'tax-year');
  await captureScrolled(
    capture,
    page.getByRole('button', { name: /^Wear and tear, Actual costs/ }),
    'tax-year-methods',
  );
  await captureScrolled(capture, page.getByRole('button', { name: /^Quarter 4, Profit/ }), 'tax-year-quarters');

  await page.getByRole('button', { name: /hours a week/ }).click();
  await expect(page.getByText('Average week')).toBeVisible();
  await capture(page, 'tax-year-hours');
});

test('tax year choices', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await openTaxYearSummary(page);
  await page.getByRole('button', { name: 'Change hours' }).click();
  await device.goOffline();
  await capture(page, 'tax-year-own-figures');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Add income from elsewhere' }).click();
  await page.getByRole('textbox', { name: '2024/25' }).fill('52,000');
  await page.getByRole('textbox', { name: '2024/25' }).blur();
  await capture(page, 'tax-year-outside-income');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('From 6 April 2026')).toBeVisible();
  await captureScrolled(
    capture,
    page.getByRole('button', { name: 'Add income from elsewhere' }),
    'tax-year-making-tax-digital-offline',
  );
});

test('recording an expense, mileage and income', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Accounts');
  await expect(page.getByText('Nothing recorded in 2026/27')).toBeVisible();
  await capture(page, 'accounts-empty');

  await page.getByRole('button', { name: 'Mileage', exact: true }).click();
  await capture(page, 'accounts-mileage');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Other income', exact: true }).click();
  await capture(page, 'accounts-other-income');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Add an expense' }).click();
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await capture(page, 'expense-invalid');
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('238.40');
  await page.getByRole('radio', { name: 'Heating and lighting' }).click();
  await expect(page.getByRole('textbox', { name: 'Business share' })).toHaveValue('');
  await page.getByRole('textbox', { name: 'Business share' }).fill('25');
  await chooseReceipt(page);
  await capture(page, 'expense');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await capture(page, 'expense-discard');
});
