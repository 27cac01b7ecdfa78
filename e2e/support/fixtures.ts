import { test as baseTest, expect } from '@playwright/test';
import { createChildminder, type Childminder } from '../../dev/api/accounts';
import { ApiClient } from '../../dev/api/ApiClient';
import { Inbox } from '../../dev/api/Inbox';
import { Device, type DeviceOptions } from './Device';
import { getEnvironment } from './environment';
import { TestClock } from './TestClock';

interface Fixtures {
  clock: TestClock;
  /** Not signed in. */
  api: ApiClient;
  inbox: Inbox;
  /** The owner of a new setting with the values of buildSetting and no children. */
  childminder: Childminder;
  /** Starts the app on a new device. The test fails if the app throws an uncaught error. */
  openDevice(options?: DeviceOptions): Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  clock: ({}, provide) => provide(new TestClock()),

  api: ({ clock }, provide) =>
    provide(new ApiClient({ apiUrl: getEnvironment().apiUrl, getNow: () => clock.getNow() })),

  inbox: ({}, provide) => provide(new Inbox(getEnvironment().inboxUrl)),

  childminder: async ({ api }, provide) => provide(await createChildminder(api)),

  async openDevice({ browser, clock }, provide, testInfo) {
    const devices: Device[] = [];
    await provide(async (options = {}) => {
      const device = await Device.open(browser, clock, options);
      devices.push(device);
      return device;
    });

    const consoleErrors = devices.flatMap((device) => device.consoleErrors);
    if (consoleErrors.length > 0) {
      await testInfo.attach('console errors', { body: consoleErrors.join('\n') });
    }
    const uncaughtErrors = devices.flatMap((device) => device.uncaughtErrors.map((error) => error.stack));
    await Promise.all(devices.map((device) => device.context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
