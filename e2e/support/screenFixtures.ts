import path from 'node:path';
import type { Page } from '@playwright/test';
import { ApiClient } from '../../dev/api/ApiClient';
import { Inbox } from '../../dev/api/Inbox';
import type { Demo } from '../../dev/demo/Demo';
import { seedDemo } from '../../dev/demo/seedDemo';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { DEFAULT_NOW } from '../../dev/testTime';
import { listAxeViolations, listOverflowingText, resetTextScale, scaleText } from './accessibility';
import { VIEWPORTS, type DeviceSize } from './Device';
import { getEnvironment } from './environment';
import { test as deviceTest, expect } from './fixtures';

const ALL_SIZES = Object.keys(VIEWPORTS) as DeviceSize[];
const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const LARGE_TEXT_SCALE = 2;
const SEED_TIMEOUT_MILLISECONDS = 300_000;

export interface ScreenOptions {
  /** What capture does with each state. The Playwright project sets it. */
  inspection: 'screenshots' | 'accessibility';
}

interface TestFixtures extends ScreenOptions {
  /** Names the state that page shows, inspects it at sizes, and restores the size. */
  capture(page: Page, stateName: string, sizes?: DeviceSize[]): Promise<void>;
}

interface WorkerFixtures {
  /** Shared by the scenarios of a worker: go offline before saving anything, or use the childminder fixture. */
  demo: Demo;
}

/** Resolves once two consecutive frames are identical, so that layout, images and animation have finished. */
async function waitUntilStable(page: Page): Promise<void> {
  let previousFrame: Buffer | undefined;
  await expect
    .poll(
      async () => {
        const frame = await page.screenshot({ type: 'jpeg', quality: 30, animations: 'disabled' });
        const isStable = previousFrame?.equals(frame);
        previousFrame = frame;
        return isStable;
      },
      { message: 'the screen stops changing', intervals: [200] },
    )
    .toBe(true);
}

/** Resolves once no skeleton and no toast from an earlier step is on screen. */
async function waitForContent(page: Page): Promise<void> {
  const skeletons = page.getByRole('progressbar', { name: 'Loading', exact: true });
  await expect(skeletons.or(page.getByRole('status')), 'skeletons and toasts').toHaveCount(0);
}

async function saveScreenshot(page: Page, screenName: string): Promise<void> {
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${screenName}.png`), animations: 'disabled' });
}

async function saveScreenshots(page: Page, stateName: string, sizes: DeviceSize[]): Promise<void> {
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    await waitUntilStable(page);
    // A wider window mounts the detail of a split view, which then loads.
    await waitForContent(page);
    await waitUntilStable(page);
    await saveScreenshot(page, `${stateName}.${size}`);
  }
}

/** Runs axe at the size that the scenario uses, then checks 200% text at the narrowest of sizes. */
async function checkAccessibility(page: Page, stateName: string, sizes: DeviceSize[]): Promise<void> {
  await waitUntilStable(page);
  expect.soft(await listAxeViolations(page), `axe violations in ${stateName}`).toEqual([]);

  const narrowestSize = ALL_SIZES.findLast((size) => sizes.includes(size)) ?? 'phone';
  await page.setViewportSize(VIEWPORTS[narrowestSize]);
  await waitUntilStable(page);
  await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `large-text/${stateName}.${narrowestSize}`);
  expect.soft(await listOverflowingText(page), `text off the screen at 200% in ${stateName}`).toEqual([]);
  await resetTextScale(page);
}

export const test = deviceTest.extend<TestFixtures, WorkerFixtures>({
  demo: [
    async ({}, provide, { workerIndex }) => {
      const { apiUrl, inboxUrl } = getEnvironment();
      const api = new ApiClient({ apiUrl, getNow: () => new Date(DEFAULT_NOW) });
      const emailDomain = workerIndex === 0 ? 'example.com' : `${workerIndex}.example.com`;
      await provide(await seedDemo(api, new Inbox(inboxUrl), emailDomain));
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MILLISECONDS },
  ],

  inspection: ['screenshots', { option: true }],

  capture: ({ inspection }, provide) =>
    provide(async (page, stateName, sizes = ALL_SIZES) => {
      const originalViewport = page.viewportSize() ?? VIEWPORTS.landscape;
      await page.mouse.move(0, 0);
      await waitForContent(page);
      await (inspection === 'accessibility' ? checkAccessibility : saveScreenshots)(page, stateName, sizes);
      await page.setViewportSize(originalViewport);
    }),
});

export { expect };
