import type { Page } from '@playwright/test';
import { getPicture } from '../../dev/pictures/pictures';
import { openTab } from './openTab';

export async function openTaxYearSummary(page: Page): Promise<void> {
  await openTab(page, 'Accounts');
  await page.getByRole('button', { name: 'Tax year summary' }).click();
}

export async function chooseReceipt(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library: choose a photo of the receipt' }).click();
  await (await fileChooser).setFiles({ name: 'receipt.png', mimeType: 'image/png', buffer: getPicture('receipt') });
  await page.getByRole('button', { name: 'View photo' }).waitFor();
}
