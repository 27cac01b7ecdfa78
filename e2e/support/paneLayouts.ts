import type { Page } from '@playwright/test';
import type { DeviceSize } from './Device';
import { openTab } from './openTab';

interface PaneLayout {
  name: string;
  /** The size at which to open the device. */
  size: DeviceSize;
  /** The sizes to capture. */
  sizes: DeviceSize[];
}

/** A split view selects its detail with two panes and pushes it with one, so its scenario runs once for each. */
export const PANE_LAYOUTS: PaneLayout[] = [
  { name: 'two panes', size: 'landscape', sizes: ['landscape'] },
  { name: 'one pane', size: 'portrait', sizes: ['portrait', 'phone'] },
];

/** Opens the tab named tabName of the child named childName, with either pane count. */
export async function openChildTab(page: Page, childName: string, tabName: string): Promise<void> {
  await openTab(page, 'Children');
  await page.getByRole('button', { name: new RegExp(`^${childName}`) }).click();
  await page.getByRole('tablist', { name: 'Records' }).getByRole('tab', { name: tabName }).click();
}
