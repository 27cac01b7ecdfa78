import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import type { ScreenOptions } from './e2e/support/screenFixtures';

const SCREEN_SCENARIOS = { testDir: 'e2e/screenshots', testMatch: '*.screens.ts', timeout: 300_000 };

// The timeouts allow for a loaded machine with two cores.
export default defineConfig<ScreenOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    locale: 'en-GB',
    // Not London, so that a screen that uses the device's time zone fails.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', ...SCREEN_SCENARIOS },
    { name: 'accessibility', ...SCREEN_SCENARIOS, use: { inspection: 'accessibility' } },
  ],
});
