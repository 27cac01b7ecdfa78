import { createFamily } from '../../dev/api/accounts';
import { captureScrolled } from '../support/captureScrolled';
import { drawSignature, fillAccidentForm } from '../support/careActions';
import { LONG_NAME } from '../support/longName';
import { openChildTab, PANE_LAYOUTS } from '../support/paneLayouts';
import { getRegisterCard } from '../support/registerActions';
import { expect, test } from '../support/screenFixtures';
import { pressButton } from '../support/settingsActions';

test('Emergency, signing at check-out and the accident form', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await pressButton(page, 'Emergency');
  await expect(page.getByText('Allergy: Peanuts')).toBeVisible();
  await capture(page, 'emergency');
  await pressButton(page, 'Back');

  await getRegisterCard(page, 'Amara').click();
  await expect(page.getByText('2 records to sign')).toBeVisible();
  await capture(page, 'check-out-unsigned');
  await pressButton(page, 'Read and sign');
  await drawSignature(page);
  await capture(page, 'signature');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Cancel');

  await device.goOffline();
  await pressButton(page, 'Accident');
  await pressButton(page, 'Save and tell the family');
  await expect(page.getByText('Choose who was hurt.')).toBeVisible();
  await capture(page, 'accident-form-invalid');
  await page.getByRole('radio', { name: 'Theo B.' }).click();
  await fillAccidentForm(page);
  await page.getByRole('switch', { name: 'Serious injury' }).click();
  await capture(page, 'accident-form');
  await pressButton(page, 'Choose from a list');
  await page.getByRole('checkbox', { name: 'Forehead' }).click();
  await capture(page, 'body-area-list');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save and tell the family');
  await expect(page.getByRole('button', { name: 'I’ve told them' })).toBeVisible();
  await capture(page, 'accident-serious');
  await pressButton(page, 'I’ve told them');
  await expect(page.getByText(/^You told Ofsted/)).toBeVisible();
  await capture(page, 'accident-reported');
});

test('Medicines', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await pressButton(page, 'Medicine');
  await expect(page.getByText('Last dose')).toBeVisible();
  await capture(page, 'medicines');
  await pressButton(page, 'Give a dose of Amoxicillin');
  await expect(page.getByText('Too soon for another dose')).toBeVisible();
  await capture(page, 'dose-too-soon');
  await pressButton(page, 'Previous day');
  await expect(page.getByRole('button', { name: /^Given at/ })).toBeEnabled();
  await capture(page, 'dose-earlier-day');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Give a dose of Emollient cream');
  await capture(page, 'dose-refused');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add a medicine');
  await capture(page, 'medicine-permission-form');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Full history');
  await expect(page.getByRole('tab', { name: 'Past permissions' })).toBeVisible();
  await capture(page, 'care-history');
  await page.getByRole('button', { name: /^Small bump/ }).click();
  await expect(page.getByRole('img', { name: 'Signature of Emeka Okafor' })).toBeVisible();
  await capture(page, 'accident-signed');
  await pressButton(page, 'Add a correction');
  await page.getByRole('textbox', { name: 'Correction' }).fill('It was the dining table, not the play table.');
  await capture(page, 'correction-form');
});

for (const { name, size, sizes } of PANE_LAYOUTS) {
  test(`The Care tab, with ${name}`, async ({ demo, openDevice, capture }) => {
    const { page } = await openDevice({ account: demo.childminder, size });
    await openChildTab(page, 'Amara Okafor', 'Care');
    await expect(page.getByText('Last dose')).toBeVisible();
    await capture(page, 'care-tab', sizes);
    await captureScrolled(capture, page.getByText('Progress check at age two', { exact: true }), 'care-tab-end', sizes);
  });
}

for (const { name, size, sizes } of PANE_LAYOUTS) {
  test(`An empty Care tab and the child record, with ${name}`, async ({ demo, openDevice, capture }) => {
    const { page } = await openDevice({ account: demo.childminder, size });
    await openChildTab(page, 'Isla Kaur', 'Care');
    await expect(page.getByText('No bumps, no doses')).toBeVisible();
    await capture(page, 'care-tab-empty', sizes);

    await page.getByRole('tab', { name: 'Profile' }).click();
    await captureScrolled(capture, page.getByText('Vegetarian, dairy-free'), 'child-record', sizes);
    await page.getByRole('button', { name: /^Harjit Kaur/ }).click();
    await capture(page, 'contact-form', sizes);
    await pressButton(page, 'Remove contact');
    await expect(page.getByText('Remove Harjit Kaur?')).toBeVisible();
    await capture(page, 'contact-removal', sizes);
  });
}

test('Care screens of a child with a long name and no records', async ({ childminder, openDevice, capture }) => {
  await createFamily(childminder, LONG_NAME);
  const { page } = await openDevice({ account: childminder });
  await pressButton(page, 'Emergency');
  await expect(page.getByText('Not checked in')).toBeVisible();
  await capture(page, 'emergency-nobody-in');
  await pressButton(page, 'Back');

  await pressButton(page, 'Medicine');
  await expect(page.getByText('No bumps, no doses')).toBeVisible();
  await capture(page, 'medicines-empty');
  await pressButton(page, 'Full history');
  await expect(page.getByText(/^Every accident and every dose/)).toBeVisible();
  await capture(page, 'care-history-empty');
});

test('Accidents and medicines, for a parent', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.parents.ngozi, size: 'phone' });
  const { page } = device;
  await expect(page.getByText('Please read and confirm')).toBeVisible();
  await capture(page, 'parent-home-care');
  await page.getByRole('button', { name: /^Amara had an accident/ }).click();
  await expect(page.getByRole('button', { name: 'I have read this' })).toBeVisible();
  await capture(page, 'parent-accident');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Can Amara have this medicine/ }).click();
  await expect(page.getByRole('button', { name: 'I give permission' })).toBeVisible();
  await capture(page, 'parent-medicine-request');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Medicines and accidents/ }).click();
  await expect(page.getByText('Last dose')).toBeVisible();
  await capture(page, 'parent-care');
  await pressButton(page, 'Add a medicine');
  await page.getByRole('textbox', { name: 'Medicine', exact: true }).fill('Paracetamol');
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill('5 ml');
  await capture(page, 'parent-permission-form');
  await device.goOffline();
  await pressButton(page, 'I give permission');
  await expect(page.getByRole('button', { name: 'Details of Paracetamol' })).toBeVisible();
  await page.getByRole('button', { name: /^Small bump/ }).click();
  await expect(page.getByText(/^Signed on the tablet/)).toBeVisible();
  await capture(page, 'parent-accident-signed');
});
