import path from 'node:path';
import { createFamily, createParent } from '../dev/api/accounts';
import { buildMessage } from '../dev/factories/messages';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import { STORAGE_KEYS } from '../dev/standIns/storageKeys';
import { expect, test } from './support/fixtures';
import { getComposer, openThread, sendMessage } from './support/messageActions';
import { openTab } from './support/openTab';
import { pressButton } from './support/settingsActions';

test('a message written offline is sent on reconnecting', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const device = await openDevice({ account: childminder, size: 'phone' });
  await openThread(device.page, 'Amara Okafor');
  await device.goOffline();
  await sendMessage(device.page, 'We’re at the park.');
  await device.page.getByRole('button', { name: 'Not sent yet. Tap to retry' }).waitFor();

  await device.goOnline();

  await expect(device.page.getByText(/· Sent$/)).toBeVisible();
  expect(await childminder.api.list('message')).toMatchObject([{ text: 'We’re at the park.' }]);
});

test('a draft survives a restart', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  const device = await openDevice({ account: childminder, size: 'phone' });
  await openThread(device.page, 'Amara Okafor');
  await getComposer(device.page).fill('Half a thought');
  await pressButton(device.page, 'Back');
  await openThread(device.page, 'Amara Okafor');
  await expect(getComposer(device.page)).toHaveValue('Half a thought');

  await device.restart();

  await openThread(device.page, 'Amara Okafor');
  await expect(getComposer(device.page)).toHaveValue('Half a thought');
});

test('“Message all families” writes to each chosen thread', async ({ childminder, openDevice }) => {
  const amara = await createFamily(childminder);
  const theo = await createFamily(childminder, { firstName: 'Theo', lastName: 'Bell' });
  await createFamily(childminder, { firstName: 'Isla', lastName: 'Kaur' });
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Messages');
  await pressButton(page, 'Message all families');
  await page.getByLabel('Your message').fill('Wellies tomorrow, please!');
  await page.getByRole('checkbox', { name: 'Isla K.' }).click();

  await pressButton(page, 'Send message');

  await expect
    .poll(async () => (await childminder.api.list('message')).map((message) => message.childId).sort())
    .toEqual([amara.child.id, theo.child.id].sort());
});

test('a photo reaches the parent', async ({ childminder, inbox, openDevice }) => {
  const { guardian } = await createFamily(childminder, { photoConsent: true });
  const account = await createParent(childminder, guardian, inbox);
  const tablet = (await openDevice({ account: childminder })).page;
  await openThread(tablet, 'Amara Okafor');
  await pressButton(tablet, 'Add a photo');
  const fileChooser = tablet.waitForEvent('filechooser');
  await pressButton(tablet, 'Choose from library');
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  await tablet.getByRole('button', { name: 'Remove photo' }).waitFor();

  await pressButton(tablet, 'Send');

  const phone = (await openDevice({ account, size: 'phone' })).page;
  await openTab(phone, 'Messages');
  await expect(phone.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
});

test('scrolling back loads older messages', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  const messages = Array.from({ length: 70 }, (_, index) =>
    buildMessage(child.id, childminder.session, { text: `Update ${index + 1}` }),
  );
  await childminder.api.createAll('message', messages);
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  await openThread(page, 'Amara Okafor');
  await page.getByText('Update 70', { exact: true }).hover();
  const oldestMessage = page.getByText('Update 1', { exact: true });
  await expect(oldestMessage).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await oldestMessage.count()).toBe(1);
  }).toPass();
});

test('tapping a notification opens its thread', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder);
  const parent = await createParent(childminder, guardian, inbox);
  await childminder.api.create('message', buildMessage(child.id, childminder.session));
  const { page } = await openDevice({ account: parent, size: 'phone' });
  await openTab(page, 'Messages');
  await pressButton(page, 'Turn on message alerts');
  await openTab(page, 'Home');
  await childminder.api.create('message', buildMessage(child.id, childminder.session, { text: 'She’s awake.' }));

  await pressButton(page, 'Notification: Maya, about Amara: She’s awake.');

  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(page.getByText('She’s awake.').filter({ visible: true }).first()).toBeVisible();
});

test('messages appear on open when notifications are denied', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder);
  const device = await openDevice({ account: await createParent(childminder, guardian, inbox), size: 'phone' });
  await device.setStorageItem(STORAGE_KEYS.notificationPermission, 'denied');
  await childminder.api.create('message', buildMessage(child.id, childminder.session, { text: 'She’s awake.' }));

  await device.page.getByRole('tab', { name: 'Messages, 1 new' }).click();

  await expect(device.page.getByText('She’s awake.')).toBeVisible();
});
