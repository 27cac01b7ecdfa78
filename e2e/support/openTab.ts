import type { Page } from '@playwright/test';

/** Selects a tab of the rail or the bottom bar, through "More" if the bar does not show it. */
export async function openTab(page: Page, name: string): Promise<void> {
  const tabList = page.getByRole('tablist', { name: 'Main' });
  await tabList.waitFor();
  const tab = tabList.getByRole('tab', { name });
  if (await tab.isVisible()) {
    await tab.click();
    return;
  }
  await tabList.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
