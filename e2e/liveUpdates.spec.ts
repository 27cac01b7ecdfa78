import { createFamily, createParent } from '../dev/api/accounts';
import { findFreePort, LOOPBACK_HOST } from '../dev/stack/network';
import { defineServer } from '../dev/stack/startBackend';
import { startService } from '../dev/stack/startService';
import { getEnvironment } from './support/environment';
import { expect, test as baseTest } from './support/fixtures';
import { openThread, sendMessage } from './support/messageActions';
import { openTab } from './support/openTab';

// Each expectation times out before the app's 60-second poll, so only the WebSocket can satisfy it.

const test = baseTest.extend<{ processCount: number; parentApiUrl: string }>({
  processCount: [1, { option: true }],

  async parentApiUrl({ processCount }, provide) {
    const { apiUrl, backendOptions } = getEnvironment();
    if (processCount === 1) {
      return provide(apiUrl);
    }
    const port = await findFreePort();
    const definition = defineServer({ ...backendOptions, ports: { ...backendOptions.ports, api: port } });
    const server = await startService({ ...definition, name: 'second-server' }, backendOptions.dataDirectory);
    await provide(`http://${LOOPBACK_HOST}:${port}`);
    await server.stop();
  },
});

for (const processCount of [1, 2]) {
  test.describe(`with server process count ${processCount}`, () => {
    test.use({ processCount });

    test('a check-in and messages appear on the other device', async ({
      childminder,
      inbox,
      openDevice,
      parentApiUrl,
    }) => {
      const { guardian } = await createFamily(childminder);
      const account = await createParent(childminder, guardian, inbox);
      const tablet = (await openDevice({ account: childminder })).page;
      const phone = (await openDevice({ account, size: 'phone', apiUrl: parentApiUrl })).page;
      await phone.getByText('Expected').waitFor();

      await tablet.getByRole('button', { name: /^Check in Amara Okafor/ }).click();
      await tablet.getByRole('button', { name: /^Check in at/ }).click();
      await expect(phone.getByText(/^In \d\d:\d\d$/)).toBeVisible();

      await openTab(phone, 'Messages');
      await sendMessage(phone, 'Has she settled?');
      await expect(tablet.getByRole('tab', { name: 'Messages, 1 new' })).toBeVisible();

      await openThread(tablet, 'Amara Okafor');
      await expect(phone.getByText(/· Read$/)).toBeVisible();

      await sendMessage(tablet, 'She’s painting already.');
      await expect(phone.getByText('She’s painting already.')).toBeVisible();
    });
  });
}
