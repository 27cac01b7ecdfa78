import { drawSignature, fillAccidentForm, pressExactButton } from '../support/careActions';
import { openTab } from '../support/openTab';
import { getRegisterCard } from '../support/registerActions';
import { expect, test } from '../support/screenFixtures';

test('Emergency, signing at check-out and the accident form', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await pressExactButton(page, 'Emergency');
  await expect(page.getByText('Allergy: Peanuts')).toBeVisible();
  await capture(page, 'emergency');
  await pressExactButton(page, 'Back');

  await getRegisterCard(page, 'Amara').click();
  await expect(page.getByText('2 records to sign')).toBeVisible();
  await capture(page, 'check-out-unsigned');
  await pressExactButton(page, 'Read and sign');
  await drawSignature(page);
  await capture(page, 'signature');
  await pressExactButton(page, 'Not now');
  await pressExactButton(page, 'Cancel');

  await device.goOffline();
  await pressExactButton(page, 'Accident');
  await pressExactButton(page, 'Save and tell the family');
  await expect(page.getByText('Choose who was hurt.')).toBeVisible();
  await capture(page, 'accident-form-invalid', ['landscape']);
  await page.getByRole('radio', { name: 'Theo B.' }).click();
  await fillAccidentForm(page);
  await page.getByRole('switch', { name: 'Serious injury' }).click();
  await capture(page, 'accident-form');
  await pressExactButton(page, 'Choose from a list');
  await page.getByRole('checkbox', { name: 'Forehead' }).click();
  await capture(page, 'body-area-list', ['landscape', 'phone']);
  await pressExactButton(page, 'Done');
  await pressExactButton(page, 'Save and tell the family');
  await expect(page.getByRole('button', { name: 'I’ve told them' })).toBeVisible();
  await capture(page, 'accident-serious');
  await pressExactButton(page, 'I’ve told them');
  await expect(page.getByText(/^You told Ofsted/)).toBeVisible();
  await capture(page, 'accident-reported', ['landscape']);
});

test('Medicines', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await pressExactButton(page, 'Medicine');
  await expect(page.getByText('Last dose')).toBeVisible();
  await capture(page, 'medicines');
  await pressExactButton(page, 'Give a dose of Amoxicillin');
  await capture(page, 'dose-too-soon');
  await pressExactButton(page, 'Previous day');
  await expect(page.getByRole('button', { name: /^Given at/ })).toBeEnabled();
  await capture(page, 'dose-earlier-day', ['phone']);
  await pressExactButton(page, 'Cancel');
  await pressExactButton(page, 'Give a dose of Emollient cream');
  await capture(page, 'dose-refused');
  await pressExactButton(page, 'Close');
  await pressExactButton(page, 'Add a medicine');
  await capture(page, 'medicine-permission-form');
  await pressExactButton(page, 'Cancel');

  await pressExactButton(page, 'Full history');
  await expect(page.getByRole('tab', { name: 'Past permissions' })).toBeVisible();
  await capture(page, 'care-history');
  await page.getByRole('button', { name: /^Small bump/ }).click();
  await expect(page.getByRole('img', { name: 'Signature of Emeka Okafor' })).toBeVisible();
  await capture(page, 'accident-signed');
  await pressExactButton(page, 'Add a correction');
  await page.getByRole('textbox', { name: 'Correction' }).fill('It was the dining table, not the play table.');
  await capture(page, 'correction-form', ['landscape', 'phone']);
});

test('The Care tab and the child record', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openTab(page, 'Children');
  await page.getByRole('tab', { name: 'Care' }).click();
  await expect(page.getByText('Last dose')).toBeVisible();
  await capture(page, 'care-tab', ['landscape']);
  await page.getByText('Progress check at age two', { exact: true }).scrollIntoViewIfNeeded();
  await capture(page, 'care-tab-end', ['landscape']);
  await page.getByRole('button', { name: /^Isla Kaur/ }).click();
  await expect(page.getByText('No bumps, no doses')).toBeVisible();
  await capture(page, 'care-tab-empty', ['landscape']);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText('Vegetarian, dairy-free').scrollIntoViewIfNeeded();
  await capture(page, 'child-record', ['landscape']);
  await page.getByRole('button', { name: /^Harjit Kaur/ }).click();
  await capture(page, 'contact-form', ['landscape']);
  await pressExactButton(page, 'Remove contact');
  await expect(page.getByText('Remove Harjit Kaur?')).toBeVisible();
  await capture(page, 'contact-removal', ['landscape']);
});

test('Accidents and medicines, for a parent', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.parents.ngozi, size: 'phone' });
  const { page } = device;
  await expect(page.getByText('Please read and confirm')).toBeVisible();
  await capture(page, 'parent-home-care');
  await page.getByRole('button', { name: /^Amara had an accident/ }).click();
  await expect(page.getByRole('button', { name: 'I have read this' })).toBeVisible();
  await capture(page, 'parent-accident');
  await pressExactButton(page, 'Back');
  await page.getByRole('button', { name: /^Can Amara have this medicine/ }).click();
  await expect(page.getByRole('button', { name: 'I give permission' })).toBeVisible();
  await capture(page, 'parent-medicine-request');
  await pressExactButton(page, 'Back');
  await page.getByRole('button', { name: /^Medicines and accidents/ }).click();
  await expect(page.getByText('Last dose')).toBeVisible();
  await capture(page, 'parent-care');
  await pressExactButton(page, 'Add a medicine');
  await page.getByRole('textbox', { name: 'Medicine', exact: true }).fill('Paracetamol');
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill('5 ml');
  await capture(page, 'parent-permission-form', ['phone']);
  await device.goOffline();
  await pressExactButton(page, 'I give permission');
  await expect(page.getByRole('button', { name: 'Details of Paracetamol' })).toBeVisible();
  await page.getByRole('button', { name: /^Small bump/ }).click();
  await expect(page.getByText(/^Signed on the tablet/)).toBeVisible();
  await capture(page, 'parent-accident-signed', ['landscape']);
});
