import type { Page } from '@playwright/test';
import { openTab } from './openTab';

export async function openSettingsSection(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}
