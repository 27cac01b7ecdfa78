import { createFamily, createParent } from '../dev/api/accounts';
import { buildObservation, createObservation } from '../dev/factories/observations';
import { STORAGE_KEYS } from '../dev/standIns/storageKeys';
import { VIEWPORTS } from './support/Device';
import { expect, test } from './support/fixtures';
import {
  chooseFiles,
  choosePictures,
  listStoredPhotoPaths,
  openNewObservation,
  openObservationsTab,
  writeNote,
} from './support/observationActions';

const AMARA = { firstName: 'Amara', lastName: 'Okafor', photoConsent: true };
const NOTE = 'Built a tower of nine blocks.';

test('acceptance check 7: photo buttons are disabled with an explanation when consent is no', async ({
  childminder,
  openDevice,
}) => {
  await createFamily(childminder, { ...AMARA, photoConsent: false });
  const { page } = await openDevice({ account: childminder });

  await openNewObservation(page, 'Amara');

  await expect(page.getByRole('button', { name: /^Camera/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Library/ })).toBeDisabled();
  await expect(page.getByText('Photos are off for Amara.')).toBeVisible();
});

test('a shared observation reaches the parent live, and her feedback comes back', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { guardian } = await createFamily(childminder, AMARA, { name: 'Ngozi Okafor' });
  const parent = await createParent(childminder, guardian, inbox);
  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await expect(parentPage.getByText('Nothing shared yet')).toBeVisible();
  const { page } = await openDevice({ account: childminder });

  await openNewObservation(page, 'Amara');
  await writeNote(page, NOTE);
  await choosePictures(page, 'Amara', ['blocks']);
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Share with parents' }).click();

  await expect(parentPage.getByRole('img', { name: 'Observation photo' })).toBeVisible();
  await parentPage.getByText(NOTE).click();
  await parentPage.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await parentPage.getByRole('textbox', { name: 'Add a comment' }).fill('She counted her peas too!');
  await parentPage.getByRole('button', { name: 'Send comment' }).click();

  await page.getByText('Acknowledged by Ngozi · 1 comment').click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Ten tomorrow.');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(parentPage.getByText('Ten tomorrow.')).toBeVisible();
});

test('a half-typed comment survives rotating the tablet', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder, AMARA);
  await createObservation(childminder.api, buildObservation(child));
  const { page } = await openDevice({ account: childminder });
  await openObservationsTab(page, 'Amara');
  await page.getByText(NOTE).click();
  const field = page.getByRole('textbox', { name: 'Add a comment' });
  await field.fill('Ten tomorrow');

  await page.setViewportSize(VIEWPORTS.portrait);

  await expect.poll(async () => (await field.boundingBox())?.width).toBeGreaterThan(VIEWPORTS.portrait.width / 2);
  await expect(field).toHaveValue('Ten tomorrow');
});

test('unsharing leaves no copy on the parent’s device', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder, AMARA);
  const { photoIds } = await createObservation(childminder.api, buildObservation(child), ['blocks']);
  const parent = await createParent(childminder, guardian, inbox);
  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await expect.poll(() => listStoredPhotoPaths(parentPage)).toHaveLength(1);
  const { page } = await openDevice({ account: childminder });

  await openObservationsTab(page, 'Amara');
  await page.getByText(NOTE).click();
  await page.getByRole('button', { name: 'Unshare' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unshare' }).click();

  await expect(parentPage.getByText('Nothing shared yet')).toBeVisible();
  await expect.poll(() => listStoredPhotoPaths(parentPage)).toEqual([]);
  expect((await parent.api.fetch(`/photos/${photoIds[0]}`)).status).toBe(404);
});

test('withdrawn consent removes the parent’s copy and offers to delete the photos', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { child, guardian } = await createFamily(childminder, AMARA);
  await createObservation(childminder.api, buildObservation(child), ['blocks']);
  const parent = await createParent(childminder, guardian, inbox);
  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await expect.poll(() => listStoredPhotoPaths(parentPage)).toHaveLength(1);
  const { page } = await openDevice({ account: childminder });

  await openObservationsTab(page, 'Amara');
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('switch', { name: 'Photo consent' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect.poll(() => listStoredPhotoPaths(parentPage)).toEqual([]);
  await expect(parentPage.getByText(NOTE)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete photos' }).click();
  await expect.poll(() => childminder.api.list('photo')).toEqual([]);
});

test('revoking access leaves no photo on the parent’s device', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder, AMARA);
  await createObservation(childminder.api, buildObservation(child), ['blocks']);
  const { page } = await openDevice({ account: await createParent(childminder, guardian, inbox), size: 'phone' });
  await expect.poll(() => listStoredPhotoPaths(page)).toHaveLength(1);

  await childminder.api.post('/auth/revoke-invite', { body: { guardianId: guardian.id } });

  await expect.poll(() => listStoredPhotoPaths(page)).toEqual([]);
});

test('a viewed photo stays available offline', async ({ childminder, inbox, openDevice }) => {
  const { child, guardian } = await createFamily(childminder, AMARA);
  await createObservation(childminder.api, buildObservation(child), ['blocks']);
  const device = await openDevice({ account: await createParent(childminder, guardian, inbox), size: 'phone' });
  const photo = device.page.getByRole('img', { name: 'Observation photo' });
  await expect(photo).toBeVisible();

  await device.goOffline();
  await device.restart();

  await expect(photo).toBeVisible();
});

test('a draft typed offline survives a restart and uploads with its photo', async ({ childminder, openDevice }) => {
  await createFamily(childminder, AMARA);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openNewObservation(page, 'Amara');
  await device.goOffline();

  await choosePictures(page, 'Amara', ['park']);
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  await writeNote(page, NOTE);
  await expect(page.getByText('Draft saved · only you can see it')).toBeVisible();
  await device.restart();
  await expect(page.getByText('Offline – 2 changes waiting')).toBeVisible();
  await device.goOnline();

  await expect.poll(() => childminder.api.list('photo')).toHaveLength(1);
  expect(await childminder.api.list('observation')).toMatchObject([{ note: NOTE, status: 'draft' }]);
});

test('one note for two children makes two observations with their own photos', async ({ childminder, openDevice }) => {
  const { child: amara } = await createFamily(childminder, AMARA);
  await createFamily(childminder, { firstName: 'Theo', lastName: 'Bell', photoConsent: true });
  const { page } = await openDevice({ account: childminder });

  await openNewObservation(page, 'Amara');
  await page.getByRole('checkbox', { name: 'Theo B.' }).click();
  await writeNote(page, NOTE);
  await choosePictures(page, 'Amara', ['blocks']);
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Share with parents' }).click();

  const sharedNote = { note: NOTE, status: 'shared' };
  await expect.poll(() => childminder.api.list('observation')).toMatchObject([sharedNote, sharedNote]);
  await expect.poll(() => childminder.api.list('photo')).toMatchObject([{ childId: amara.id }]);
});

test('a photo refused for lack of consent keeps its note and says why', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder, AMARA);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await openNewObservation(page, 'Amara');
  await device.goOffline();
  await writeNote(page, NOTE);
  await choosePictures(page, 'Amara', ['blocks']);
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Share with parents' }).click();

  await childminder.api.update('child', child.id, { photoConsent: false });
  await device.goOnline();

  await expect(page.getByText('Photos aren’t allowed for this child.')).toBeVisible();
  expect(await childminder.api.list('observation')).toMatchObject([{ note: NOTE, status: 'shared' }]);
});

test('a non-image and a seventh photo are refused, and the note is kept', async ({ childminder, openDevice }) => {
  await createFamily(childminder, AMARA);
  const { page } = await openDevice({ account: childminder });
  await openNewObservation(page, 'Amara');
  await writeNote(page, NOTE);

  await chooseFiles(page, 'Amara', [Buffer.from('not an image')]);
  await expect(page.getByText('That file isn’t a photo we can use.')).toBeVisible();
  await choosePictures(page, 'Amara', Array(7).fill('blocks'));

  await expect(page.getByText('There was only room for 6 photos')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Library/ })).toBeDisabled();
  await expect(page.getByRole('textbox', { name: 'What did you see?' })).toHaveValue(NOTE);
});

test('denied camera access offers settings and saves without photos', async ({ childminder, openDevice }) => {
  await createFamily(childminder, AMARA);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await device.setStorageItem(STORAGE_KEYS.isPhotoAccessDenied, 'true');
  await openNewObservation(page, 'Amara');
  await writeNote(page, NOTE);

  await page.getByRole('button', { name: /^Camera/ }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Share with parents' }).click();

  await expect.poll(() => childminder.api.list('observation')).toMatchObject([{ status: 'shared', photoIds: [] }]);
});

test('deleting a draft removes it with its photo', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder, AMARA);
  await createObservation(childminder.api, buildObservation(child, { status: 'draft' }), ['park']);
  const { page } = await openDevice({ account: childminder });

  await openObservationsTab(page, 'Amara');
  await page.getByText(NOTE).click();
  await page.getByRole('button', { name: 'Delete draft' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete draft' }).click();

  await expect(page.getByText('No observations yet')).toBeVisible();
  await expect.poll(() => childminder.api.list('photo')).toEqual([]);
});

test('the error about choosing a child goes as soon as one is chosen', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  await createFamily(childminder, { firstName: 'Theo' });
  const { page } = await openDevice({ account: childminder });
  await page.getByRole('button', { name: 'Observation', exact: true }).click();
  await page.getByRole('button', { name: 'Share with parents' }).click();
  await expect(page.getByText('Choose at least one child.')).toBeVisible();

  await page.getByRole('checkbox', { name: /^Theo/ }).click();

  // Shorter than an error toast's duration.
  await expect(page.getByText('Choose at least one child.')).toBeHidden({ timeout: 5000 });
});
