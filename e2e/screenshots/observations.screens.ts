import { createFamily } from '../../dev/api/accounts';
import { buildObservation, createObservation } from '../../dev/factories/observations';
import { STORAGE_KEYS } from '../../dev/standIns/storageKeys';
import { VIEWPORTS } from '../support/Device';
import { getEnvironment } from '../support/environment';
import { choosePictures, openObservationsTab, writeNote } from '../support/observationActions';
import { expect, test } from '../support/screenFixtures';

const ALL_SIZES = ['landscape', 'portrait', 'phone'] as const;

for (const size of ALL_SIZES) {
  test(`Observations tab, ${size}`, async ({ demo, openDevice, capture }) => {
    const { page } = await openDevice({ account: demo.childminder, size });
    await openObservationsTab(page, 'Amara');
    await expect(page.getByRole('img', { name: 'Observation photo' }).first()).toBeVisible();
    await capture(page, 'observations-tab', [size]);

    await page.getByRole('checkbox', { name: /^Only show Literacy/ }).click();
    await expect(page.getByText('Nothing in this area yet')).toBeVisible();
    await capture(page, 'observations-tab-filtered-empty', [size]);
  });
}

test('Observation, for the childminder', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openObservationsTab(page, 'Amara');
  await page.getByText('Amara built a tower').click();
  await expect(page.getByText('She counted her peas')).toBeVisible();
  await capture(page, 'observation-childminder');

  await page.getByRole('button', { name: 'Unshare' }).click();
  await capture(page, 'observation-unshare');
});

test('Observation editor', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await page.getByRole('button', { name: 'Observation', exact: true }).click();
  await expect(page.getByText('Choose a child to start a draft')).toBeVisible();
  await device.goOffline();
  await capture(page, 'observation-editor-blank');

  await page.getByRole('button', { name: 'Share with parents' }).click();
  await expect(page.getByText('Write what you saw')).toBeVisible();
  await capture(page, 'observation-editor-invalid');

  await page.getByRole('checkbox', { name: 'Amara O.' }).click();
  await page.getByRole('checkbox', { name: 'Noah P.' }).click();
  await writeNote(page, 'We planted bulbs, and took turns counting three into each pot.');
  await choosePictures(page, 'Amara', ['flowers', 'puddle', 'park']);
  await expect(page.getByRole('img', { name: 'Photo waiting to upload' })).toHaveCount(3);
  await capture(page, 'observation-editor');

  await device.setStorageItem(STORAGE_KEYS.isPhotoAccessDenied, 'true');
  await page.getByRole('button', { name: 'Camera: take a photo of Amara' }).click();
  for (const size of ALL_SIZES) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
    await capture(page, 'observation-editor-access-denied', [size]);
  }
});

test('Observations, for a parent', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.parents.ngozi, size: 'phone' });
  await page.getByRole('button', { name: 'See all observations' }).click();
  await expect(page.getByRole('heading', { name: 'January' })).toBeVisible();
  await capture(page, 'observations-parent-timeline');

  await page.getByRole('button', { name: /own wellies/ }).click();
  await expect(page.getByRole('img', { name: 'Photo 3 of 3' })).toBeVisible();
  await capture(page, 'observation-parent');

  await page.getByRole('button', { name: 'View photo 1 of 3' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByText('2 of 3', { exact: true })).toBeVisible();
  await capture(page, 'photo-viewer');
});

test('Photos that cannot be downloaded', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({
    account: demo.parents.ngozi,
    beforeStart: async (newPage) => {
      await newPage.route(`${getEnvironment().apiUrl}/photos/**`, (route) => route.abort());
    },
  });
  await page.getByRole('button', { name: /own wellies/ }).click();
  await expect(page.getByRole('button', { name: 'View photo 3 of 3' })).toContainText('Connect to view');
  await capture(page, 'observation-photos-unavailable');
});

for (const size of ALL_SIZES) {
  test(`No observations, a failed upload and withdrawn consent, ${size}`, async ({
    childminder,
    openDevice,
    capture,
  }) => {
    const { child } = await createFamily(childminder, { firstName: 'Amara', photoConsent: true });
    const { page } = await openDevice({ account: childminder, size });
    await openObservationsTab(page, 'Amara');
    await expect(page.getByText('No observations yet')).toBeVisible();
    await capture(page, 'observations-tab-empty', [size]);

    await page.route(/\/photos\?/, (route) => route.abort());
    await page.getByRole('button', { name: 'New observation' }).click();
    await writeNote(page, 'Amara painted a rainbow and named every colour. '.repeat(100));
    await choosePictures(page, 'Amara', ['rainbow']);
    await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
    await page.getByRole('button', { name: 'Share with parents' }).click();
    await expect(page.getByRole('button', { name: /^Shared observation/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry photo upload' })).toHaveCount(1);
    await capture(page, 'observations-tab-upload-failed', [size]);

    await createObservation(childminder.api, buildObservation(child), ['blocks']);
    await childminder.api.update('child', child.id, { photoConsent: false });
    await page.getByRole('button', { name: 'Delete photos' }).waitFor();
    await capture(page, 'observations-tab-consent-withdrawn', [size]);
  });
}
