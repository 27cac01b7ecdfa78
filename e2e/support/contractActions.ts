import type { Page } from '@playwright/test';
import { openTab } from './openTab';

/** Opens the Contract tab of the first child, at a size with two panes. */
export async function openContractTab(page: Page): Promise<void> {
  await openTab(page, 'Children');
  await page.getByRole('tablist', { name: 'Records' }).getByRole('tab', { name: 'Contract' }).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

export async function openBillingRun(page: Page): Promise<void> {
  await openTab(page, 'Invoices');
  await page.getByRole('button', { name: 'Bill everyone' }).click();
}
