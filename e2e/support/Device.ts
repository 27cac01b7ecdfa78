import path from 'node:path';
import type { Browser, BrowserContext, Page, Route } from '@playwright/test';
import type { Account } from '../../dev/api/accounts';
import { DEV_NOW_HEADER } from '../../dev/api/ApiClient';
import { STORAGE_KEYS } from '../../dev/standIns/storageKeys';
import { getEnvironment } from './environment';
import { PREVIEW_DIRECTORY } from './preview';
import type { TestClock } from './TestClock';

export const VIEWPORTS = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

export type DeviceSize = keyof typeof VIEWPORTS;

export interface DeviceOptions {
  /** Starts the app signed in with this account's session. */
  account?: Account;
  size?: DeviceSize;
  /** Overrides the address of the run's server. */
  apiUrl?: string;
  /** Runs before the app first starts. */
  beforeStart?(page: Page): Promise<void>;
}

function serveFromDisk(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname) });
}

/** One installation of the app: a browser context with its own database, files and token. */
export class Device {
  readonly uncaughtErrors: Error[] = [];
  /** Includes the render errors that React caught. */
  readonly consoleErrors: string[] = [];

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        this.consoleErrors.push(message.text());
      }
    });
  }

  static async open(browser: Pick<Browser, 'newContext'>, clock: TestClock, options: DeviceOptions): Promise<Device> {
    const { previewUrl, apiUrl: defaultApiUrl } = getEnvironment();
    const { account, size = 'landscape', apiUrl = defaultApiUrl } = options;
    const localStorageItems = [
      { name: STORAGE_KEYS.apiUrl, value: apiUrl },
      { name: STORAGE_KEYS.clockOffsetMilliseconds, value: String(clock.offsetMilliseconds) },
      ...(account ? [{ name: STORAGE_KEYS.session, value: JSON.stringify(account.session) }] : []),
    ];
    const context = await browser.newContext({
      viewport: VIEWPORTS[size],
      // A page that was served from disk while offline needs this permission to reach a loopback address.
      permissions: ['local-network-access', 'clipboard-read', 'clipboard-write'],
      storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage: localStorageItems }] },
    });
    await context.route(`${apiUrl}/**`, (route) =>
      route.fallback({ headers: { ...route.request().headers(), [DEV_NOW_HEADER]: clock.getNow().toISOString() } }),
    );

    const device = new Device(context, await context.newPage());
    clock.addListener((offsetMilliseconds) =>
      device.setStorageItem(STORAGE_KEYS.clockOffsetMilliseconds, String(offsetMilliseconds)),
    );
    await options.beforeStart?.(device.page);
    await device.restart();
    return device;
  }

  /** Cuts the network. The app's own files stay available, as they do on a phone. */
  async goOffline(): Promise<void> {
    await this.context.route(`${getEnvironment().previewUrl}/**`, serveFromDisk);
    await this.context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.context.setOffline(false);
  }

  /** Starts the app again with the data that it stored. */
  async restart(): Promise<void> {
    await this.page.goto(getEnvironment().previewUrl);
  }

  /** Writes a localStorage item, which is how a test configures a stand-in. */
  async setStorageItem(key: string, value: string): Promise<void> {
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }
}
