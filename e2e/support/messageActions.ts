import type { Page } from '@playwright/test';
import { openTab } from './openTab';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** Opens a thread from the inbox. */
export async function openThread(page: Page, childName: string): Promise<void> {
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: new RegExp(`^${childName},`) }).click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
