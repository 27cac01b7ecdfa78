import type { Locator, Page } from '@playwright/test';
import { openTab } from './openTab';

/** Opens the builder from the Invoices tab. A setting's only child is chosen automatically. */
export async function startInvoice(page: Page, childName?: string): Promise<void> {
  await openTab(page, 'Invoices');
  await page.getByRole('button', { name: 'New invoice' }).click();
  if (childName) {
    await page.getByRole('button', { name: 'Child, Choose a child' }).click();
    await page.getByRole('dialog').getByRole('button', { name: childName }).click();
  }
}

export async function addManualLine(page: Page, buttonName: string, values: Record<string, string>): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
  await page.getByRole('button', { name: 'Add line' }).click();
}

export function getLine(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', { name });
}

export function getSendButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Send', exact: true });
}
