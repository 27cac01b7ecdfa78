import type { Download, Page } from '@playwright/test';
import { openTab } from './openTab';

export async function openReportDialog(page: Page, title: string): Promise<void> {
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
}

export async function createPdf(page: Page): Promise<Download> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create PDF' }).click();
  return download;
}
