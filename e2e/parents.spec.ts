import type { Page } from '@playwright/test';
import { createFamily, createParent, TEST_PASSWORD } from '../dev/api/accounts';
import { buildInvoice } from '../dev/factories/invoices';
import { buildMessage } from '../dev/factories/messages';
import { buildObservation } from '../dev/factories/observations';
import { buildAttendance, buildChild, buildGuardian, buildGuardianLink } from '../dev/factories/records';
import { TODAY } from '../dev/testTime';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { openSettingsSection, pressButton } from './support/settingsActions';

/** Returns an array that receives the body of each later API response of page. */
function recordResponseBodies(page: Page): Promise<string>[] {
  const bodies: Promise<string>[] = [];
  page.on('response', (response) => {
    if (response.headers()['content-type']?.includes('application/json')) {
      bodies.push(response.text());
    }
  });
  return bodies;
}

async function joinWithCode(page: Page, code: string, email: string): Promise<void> {
  await page.getByRole('button', { name: 'I’m a parent or carer' }).click();
  await page.getByRole('textbox', { name: 'Invitation code' }).fill(code);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await pressButton(page, 'Join');
}

test('acceptance check 8: a parent sees only their child’s shared items', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { api, session } = childminder;
  const { child, guardian } = await createFamily(childminder, { medicalNotes: 'Eczema cream after nap' });
  const secondGuardian = await api.create('guardian', buildGuardian({ name: 'Emeka Okafor', phone: '07700 900999' }));
  await api.create('guardianLink', buildGuardianLink(child, secondGuardian));
  await createParent(childminder, secondGuardian, inbox);
  const other = await createFamily(childminder, { firstName: 'Theo', lastName: 'Bell' }, { name: 'Sam Bell' });
  await api.create('observation', buildObservation(child, { note: 'Built a tower of nine blocks.' }));
  const draft = await api.create(
    'observation',
    buildObservation(child, { note: 'Unfinished thought', status: 'draft' }),
  );
  const draftInvoice = await api.create('invoice', buildInvoice(child));
  await api.create('observation', buildObservation(other.child, { note: 'Counted the ducks.' }));
  await api.create('attendance', buildAttendance(other.child, { date: TODAY, start: '08:10' }));
  await api.create('message', buildMessage(other.child.id, session));
  await api.post('/auth/invite', { body: { guardianId: guardian.id } });
  const { page } = await openDevice({ size: 'phone' });
  const responseBodies = recordResponseBodies(page);

  await joinWithCode(page, await inbox.waitForCode(guardian.email), guardian.email);

  await expect(page.getByRole('heading', { name: 'Amara' })).toBeVisible();
  await expect(page.getByText('Built a tower of nine blocks.')).toBeVisible();
  await expect(page.getByText(/Theo|Unfinished thought|Counted the ducks|Eczema/)).toHaveCount(0);
  const receivedText = (await Promise.all(responseBodies)).join('\n');
  expect(receivedText).toContain(child.id);
  const privateValues = [
    draft.id,
    draftInvoice.id,
    '"draft"',
    'medicalNotes',
    'Eczema',
    other.child.id,
    other.guardian.email,
    secondGuardian.email,
    secondGuardian.phone,
  ];
  expect(privateValues.filter((value) => receivedText.includes(value))).toEqual([]);
});

test('a parent joins with the code that the childminder sent from the child’s page', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { guardian } = await createFamily(childminder);
  const tablet = (await openDevice({ account: childminder })).page;
  await openTab(tablet, 'Children');
  await tablet.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(tablet, 'Invitations');
  await pressButton(tablet, 'Invite Ngozi Okafor');
  const code = await inbox.waitForCode(guardian.email);
  const phone = (await openDevice({ size: 'phone' })).page;

  await joinWithCode(phone, code.toLowerCase(), guardian.email);

  await expect(phone.getByRole('heading', { name: 'Hello, Ngozi' })).toBeVisible();
  await expect(tablet.getByRole('dialog').getByText('Joined')).toBeVisible();
});

/** Returns true if any file in the page's origin-private file system, which holds its databases, contains text. */
function isTextStored(page: Page, text: string): Promise<boolean> {
  return page.evaluate(async (searchText) => {
    const handles: FileSystemHandle[] = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle instanceof FileSystemDirectoryHandle) {
        handles.push(...(await Array.fromAsync(handle.values())));
      } else if (
        handle instanceof FileSystemFileHandle &&
        (await (await handle.getFile()).text()).includes(searchText)
      ) {
        return true;
      }
    }
    return false;
  }, text);
}

test('removing access signs the parent out and erases the device', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder);
  const phone = (await openDevice({ account: await createParent(childminder, guardian, inbox), size: 'phone' })).page;
  await phone.getByRole('heading', { name: 'Amara' }).waitFor();
  await expect.poll(() => isTextStored(phone, child.id)).toBe(true);
  const tablet = (await openDevice({ account: childminder })).page;
  await openSettingsSection(tablet, 'Parents and carers');

  await pressButton(tablet, 'Remove access for Ngozi Okafor');
  await pressButton(tablet, 'Remove access');

  await expect(phone.getByText('Your access to this setting has ended')).toBeVisible();
  await expect.poll(() => isTextStored(phone, child.id)).toBe(false);
});

test('a newly linked sibling’s older observations arrive', async ({ childminder, inbox, openDevice }) => {
  const sibling = await childminder.api.create('child', buildChild({ firstName: 'Kemi' }));
  await childminder.api.create('observation', buildObservation(sibling, { note: 'First steps!', date: '2026-06-01' }));
  const { guardian } = await createFamily(childminder);
  const { page } = await openDevice({ account: await createParent(childminder, guardian, inbox), size: 'phone' });
  await page.getByText('Nothing shared yet').waitFor();

  await childminder.api.create('guardianLink', buildGuardianLink(sibling, guardian));

  await expect(page.getByRole('heading', { name: 'Kemi' })).toBeVisible();
  await expect(page.getByText('First steps!')).toBeVisible();
});

test('a parent reads the attendance history', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder);
  await childminder.api.create(
    'attendance',
    buildAttendance(child, { date: '2027-01-11', start: '08:00', end: '13:05' }),
  );
  const { page } = await openDevice({ account: await createParent(childminder, guardian, inbox), size: 'phone' });

  await pressButton(page, 'Attendance for Amara');

  await expect(page.getByText('08:00–13:05')).toBeVisible();
  await expect(page.getByText('5h 5m')).toBeVisible();
});
