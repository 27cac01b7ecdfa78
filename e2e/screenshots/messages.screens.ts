import type { ChangedRecords } from '@/types/api';
import { createFamily, createParent } from '../../dev/api/accounts';
import { buildMessage } from '../../dev/factories/messages';
import { DEFAULT_NOW } from '../../dev/testTime';
import { getComposer, openThread, sendMessage } from '../support/messageActions';
import { openTab } from '../support/openTab';
import { test } from '../support/screenFixtures';
import { openSettingsSection, pressButton } from '../support/settingsActions';

test('inbox and thread', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await openTab(page, 'Messages');
  await page.getByText('Choose a conversation').waitFor();
  await capture(page, 'messages-inbox');

  await openThread(page, 'Amara Okafor');
  await getComposer(page).waitFor();
  await capture(page, 'messages-thread', ['landscape']);

  await pressButton(page, 'Message all families');
  await pressButton(page, 'Send message');
  await capture(page, 'messages-broadcast-invalid');
  await pressButton(page, 'Cancel');

  await openThread(page, 'Zara Hussain');
  await getComposer(page).waitFor();
  await capture(page, 'messages-not-joined', ['landscape']);

  await openTab(page, 'Children');
  await page.getByRole('tab', { name: 'Messages', exact: true }).click();
  await getComposer(page).waitFor();
  await capture(page, 'child-messages', ['landscape']);
});

test('threads on one pane', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder, size: 'phone' });
  for (const [stateName, childName] of Object.entries({ thread: 'Amara Okafor', 'not-joined': 'Zara Hussain' })) {
    await openThread(page, childName);
    await getComposer(page).waitFor();
    await capture(page, `messages-${stateName}`, ['portrait', 'phone']);
    await pressButton(page, 'Back');
  }

  await openTab(page, 'Children');
  await page.getByRole('button', { name: /^Amara Okafor/ }).click();
  await page.getByRole('tab', { name: 'Messages', exact: true }).click();
  await getComposer(page).waitFor();
  await capture(page, 'child-messages', ['portrait', 'phone']);
});

test('empty inbox and long content', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  await openTab(page, 'Messages');
  await capture(page, 'messages-empty');

  const { child } = await createFamily(childminder, { firstName: 'Wilhelmina-Persephone '.repeat(3).slice(0, 60) });
  await childminder.api.create(
    'message',
    buildMessage(child.id, childminder.session, { text: 'A very long day. '.repeat(290) }),
  );
  await page.getByRole('button', { name: /^Wilhelmina/ }).click();
  await sendMessage(page, 'Far too long. '.repeat(400));
  await capture(page, 'messages-long-content');
});

test('parent screens', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.parents.ngozi, size: 'phone' });
  const { page } = device;
  await page.getByRole('heading', { name: 'Amara' }).waitFor();
  await page.getByText(/^Ate .* of breakfast/).waitFor();
  await capture(page, 'parent-home');
  await page.getByRole('heading', { name: 'Latest from Maya' }).evaluate((heading) => heading.scrollIntoView());
  await capture(page, 'parent-home-observations', ['phone']);

  await pressButton(page, 'Attendance for Amara');
  await capture(page, 'parent-attendance');
  await pressButton(page, 'Back');

  await openTab(page, 'Messages');
  await page.getByRole('img', { name: 'Photo', exact: true }).waitFor();
  await capture(page, 'parent-thread-permission');

  await pressButton(page, 'Turn on message alerts');
  await device.goOffline();
  await sendMessage(page, 'Lovely, thank you!');
  await capture(page, 'parent-thread-offline');
});

test('parent screens before the first day', async ({ childminder, inbox, openDevice, capture }) => {
  const { guardian } = await createFamily(childminder);
  const { page } = await openDevice({ account: await createParent(childminder, guardian, inbox) });
  await page.getByText('Nothing shared yet').waitFor();
  await capture(page, 'parent-home-empty');

  await pressButton(page, 'Attendance for Amara');
  await page.getByText('No days yet').waitFor();
  await capture(page, 'parent-attendance-empty');

  await openTab(page, 'Messages');
  await page.getByText('No messages yet').waitFor();
  await capture(page, 'parent-thread-empty');
});

test('invitations', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder, size: 'phone' });
  const { page } = device;
  await openSettingsSection(page, 'Parents and carers');
  await capture(page, 'invitations');

  await pressButton(page, 'Remove access for Ngozi Okafor');
  await capture(page, 'invitations-revoke');
  await pressButton(page, 'Cancel');

  await device.goOffline();
  await capture(page, 'invitations-offline');
  await device.goOnline();

  await pressButton(page, 'Back');
  await openTab(page, 'Children');
  await page.getByRole('button', { name: /^Theo Bell/ }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Invitations');
  await capture(page, 'invitations-family');
});

test('undelivered invitation', async ({ childminder, openDevice, capture }) => {
  await createFamily(childminder);
  const { page } = await openDevice({ account: childminder, size: 'phone' });
  // The development SMTP server accepts every address, so the failure is added to the response.
  await page.route('**/auth/invite', async (route) => {
    const response = await route.fetch();
    const { records } = (await response.json()) as ChangedRecords;
    const failedRecords = records.map((record) => ({
      ...record,
      revision: record.revision + 1,
      fields: { ...record.fields, inviteFailedAt: DEFAULT_NOW },
    }));
    await route.fulfill({ response, json: { records: failedRecords } });
  });
  await openSettingsSection(page, 'Parents and carers');
  await pressButton(page, 'Invite Ngozi Okafor');
  await page.getByText('Not delivered').waitFor();
  await capture(page, 'invitations-undelivered');
});
