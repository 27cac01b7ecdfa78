import type { Locator, Page } from '@playwright/test';
import { VIEWPORTS, type DeviceSize } from './Device';

type Capture = (page: Page, stateName: string, sizes: DeviceSize[]) => Promise<void>;

/** Captures stateName at each of sizes with target in view, because resizing moves it off the screen. */
export async function captureScrolled(
  capture: Capture,
  target: Locator,
  stateName: string,
  sizes = Object.keys(VIEWPORTS) as DeviceSize[],
): Promise<void> {
  const page = target.page();
  const originalViewport = page.viewportSize() ?? VIEWPORTS.landscape;
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    await target.scrollIntoViewIfNeeded();
    await capture(page, stateName, [size]);
  }
  await page.setViewportSize(originalViewport);
}
