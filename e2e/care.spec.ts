import { createFamily, createParent } from '../dev/api/accounts';
import { buildAccident, buildDose, buildPermission, buildSignature } from '../dev/factories/careRecords';
import { drawSignature, fillAccidentForm } from './support/careActions';
import { VIEWPORTS } from './support/Device';
import { expect, test } from './support/fixtures';
import { openTab } from './support/openTab';
import { checkInOrOut, getRegisterCard } from './support/registerActions';
import { pressButton } from './support/settingsActions';

const THEO = { firstName: 'Theo', lastName: 'Bell', allergies: 'Sesame' };
const SAM = { name: 'Sam Bell', relationship: 'Dad', phone: '07700 900203' };

test('an accident is recorded offline, then confirmed by the parent', async ({ childminder, inbox, openDevice }) => {
  const { guardian } = await createFamily(childminder, THEO, SAM);
  const parent = await createParent(childminder, guardian, inbox);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await expect(getRegisterCard(page, 'Theo')).toBeVisible();
  await device.goOffline();

  await pressButton(page, 'Accident');
  await fillAccidentForm(page);
  await page.getByRole('switch', { name: 'Serious injury' }).click();
  await pressButton(page, 'Save and tell the family');
  await expect(page.getByText('Tell Ofsted by Tue 26 Jan').last()).toBeVisible();
  await device.goOnline();

  expect((await inbox.waitForMail(guardian.email, /accident record/)).text).toContain('Tripped on the path.');
  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await parentPage.getByRole('button', { name: /^Theo had an accident/ }).click();
  await expect(parentPage.getByRole('img', { name: 'Body map: Left knee' })).toBeVisible();
  await pressButton(parentPage, 'I have read this');

  await expect(page.getByText(/Confirmed in the app/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeHidden();
});

test('a dose is refused until the parent gives permission', async ({ childminder, inbox, openDevice }) => {
  const { guardian } = await createFamily(childminder, THEO, SAM);
  const parent = await createParent(childminder, guardian, inbox);
  const { page } = await openDevice({ account: childminder });
  await pressButton(page, 'Medicine');
  await pressButton(page, 'Add a medicine');
  await page.getByRole('textbox', { name: 'Medicine', exact: true }).fill('Paracetamol');
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill('5 ml');
  await page.getByRole('radio', { name: 'In their app' }).click();
  await pressButton(page, 'Ask the family');

  await pressButton(page, 'Give a dose of Paracetamol');
  await expect(page.getByText('No parent has given permission for Paracetamol.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Given at/ })).toBeHidden();

  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await parentPage.getByRole('button', { name: /^Can Theo have this medicine/ }).click();
  await pressButton(parentPage, 'I give permission');
  await page.getByRole('button', { name: /^Given at/ }).click();
  await inbox.waitForMail(guardian.email, /Theo was given medicine/);

  await pressButton(page, 'Give a dose of Paracetamol');
  await expect(page.getByText(/^Last dose: Today at 09:0\d, 5 ml/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Given at/ })).toBeDisabled();
});

test('a medicine request made offline says that the family has not been asked', async ({ childminder, openDevice }) => {
  await createFamily(childminder, THEO, SAM);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await pressButton(page, 'Medicine');
  await device.goOffline();

  await pressButton(page, 'Add a medicine');
  await page.getByRole('textbox', { name: 'Medicine', exact: true }).fill('Paracetamol');
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill('5 ml');
  await page.getByRole('radio', { name: 'In their app' }).click();
  await pressButton(page, 'Ask the family');

  await expect(page.getByText('Saved. The family won’t be asked until you’re back online.')).toBeVisible();
});

test('a dose given offline after a withdrawal is stored and flagged', async ({
  childminder,
  inbox,
  clock,
  openDevice,
}) => {
  const { guardian } = await createFamily(childminder, THEO, SAM);
  const parent = await createParent(childminder, guardian, inbox);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await pressButton(page, 'Medicine');
  await pressButton(page, 'Add a medicine');
  await page.getByRole('textbox', { name: 'Medicine', exact: true }).fill('Paracetamol');
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill('5 ml');
  await pressButton(page, 'Continue to sign');
  await page.getByRole('radio', { name: 'Sam (dad)' }).click();
  await drawSignature(page);
  await pressButton(page, 'I give permission');
  await expect.poll(() => childminder.api.list('signature')).toHaveLength(1);
  await device.goOffline();

  const { page: parentPage } = await openDevice({ account: parent, size: 'phone' });
  await parentPage.getByRole('button', { name: /^Medicines and accidents/ }).click();
  await pressButton(parentPage, 'Details of Paracetamol');
  await pressButton(parentPage, 'Withdraw permission');
  await parentPage.getByRole('dialog').getByRole('button', { name: 'Withdraw permission' }).click();
  await expect(parentPage.getByText(/^Sam Bell stopped this medicine/)).toBeVisible();
  await clock.setTime('2027-01-12', '10:00');
  await pressButton(page, 'Give a dose of Paracetamol');
  await page.getByRole('button', { name: /^Given at 10:0/ }).click();
  await device.goOnline();

  await page.getByRole('button', { name: /^Paracetamol, 5 ml, .*No permission$/ }).click();
  await expect(page.getByText('This dose was given after permission had been withdrawn.')).toBeVisible();
});

test('a forgotten dose is recorded under a permission that has ended', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder, THEO, SAM);
  const permission = await childminder.api.create(
    'medicinePermission',
    buildPermission(child, { endDate: '2027-01-11' }),
  );
  await childminder.api.create('signature', buildSignature('medicinePermission', permission));
  const { page } = await openDevice({ account: childminder });
  await pressButton(page, 'Medicine');
  await pressButton(page, 'Full history');
  await page.getByRole('tab', { name: 'Past permissions' }).click();
  await page.getByRole('button', { name: /^Amoxicillin, 5 ml/ }).click();

  await pressButton(page, 'Record a dose');
  await pressButton(page, 'Previous day');
  await page.getByRole('textbox', { name: 'Time given' }).fill('15:30');
  await pressButton(page, 'Given at 15:30');

  await expect
    .poll(() => childminder.api.list('medicineDose'))
    .toMatchObject([{ givenAt: '2027-01-11T15:30:00.000Z' }]);
});

test('an authorised collector signs at check-out', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder, THEO, SAM);
  const permission = await childminder.api.create('medicinePermission', buildPermission(child));
  await childminder.api.create('signature', buildSignature('medicinePermission', permission));
  await childminder.api.create('medicineDose', buildDose(permission, '2027-01-12T08:30:00.000Z'));
  await childminder.api.create('accident', buildAccident(child));
  const { page } = await openDevice({ account: childminder });
  await checkInOrOut(page, 'Theo', '08:00');
  await openTab(page, 'Children');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Add a contact');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Jean Bell');
  await page.getByRole('textbox', { name: 'Phone' }).fill('07700 900771');
  await page.getByRole('switch', { name: 'Allowed to collect' }).click();
  await pressButton(page, 'Save');
  await openTab(page, 'Today');

  await getRegisterCard(page, 'Theo').click();
  await expect(page.getByText('2 records to sign')).toBeVisible();
  await page.getByRole('radio', { name: 'Jean' }).click();
  await pressButton(page, 'Read and sign');
  await drawSignature(page);
  await pressButton(page, 'I have read this');
  await expect(page.getByRole('button', { name: /^Check out at/ })).toBeVisible();
  await expect(page.getByText('2 records to sign')).toBeHidden();
  await page.getByRole('button', { name: /^Check out at/ }).click();

  await expect.poll(async () => (await childminder.api.list('attendance'))[0]?.collectedBy).toBe('Jean Bell');
  const signatures = await childminder.api.list('signature');
  expect(signatures.filter(({ signerName, drawing }) => signerName === 'Jean Bell' && drawing !== '')).toHaveLength(2);
});

test('an offline edit that loses to a signature is kept as a correction', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder, THEO, SAM);
  const accident = await childminder.api.create('accident', buildAccident(child));
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await page.getByRole('button', { name: /^Injury record to be signed/ }).click();
  await device.goOffline();
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Injury', exact: true }).fill('Cut');
  await pressButton(page, 'Save changes');
  await childminder.api.create('signature', buildSignature('accident', accident));

  await device.goOnline();
  await page.getByRole('button', { name: /Review$/ }).click();
  await pressButton(page, 'Add my changes as a correction');

  await expect.poll(() => childminder.api.list('correction')).toMatchObject([{ text: 'Injury: Cut' }]);
  expect(await childminder.api.list('accident')).toMatchObject([{ injury: 'Graze' }]);
});

test('the emergency screen opens offline with one tap', async ({ childminder, openDevice }) => {
  await createFamily(childminder, THEO, SAM);
  const device = await openDevice({ account: childminder });
  const { page } = device;
  await checkInOrOut(page, 'Theo');
  await device.goOffline();
  await openTab(page, 'Children');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Change home, diet and doctor');
  await page.getByRole('textbox', { name: 'GP’s phone' }).fill('0117 496 0321');
  await pressButton(page, 'Save');
  await openTab(page, 'Today');

  await pressButton(page, 'Emergency');

  await expect(page.getByText('1 child checked in')).toBeVisible();
  await expect(page.getByRole('alert').getByText('Allergy: Sesame')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Sam Bell (dad), 07700 900203' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call GP, 0117 496 0321' })).toBeVisible();
});

test('the signature dialog stays open when the tablet is rotated', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder, THEO, SAM);
  await childminder.api.create('accident', buildAccident(child));
  const { page } = await openDevice({ account: childminder });
  await page.getByRole('button', { name: /^Injury record to be signed/ }).click();
  await pressButton(page, 'Sign on this device');
  await page.getByRole('radio', { name: /^Sam/ }).click();

  await page.setViewportSize(VIEWPORTS.portrait);
  await expect
    .poll(async () => (await page.getByText('Sign on this device').boundingBox())?.y)
    .toBeGreaterThan(VIEWPORTS.landscape.height);

  await expect(page.getByRole('radio', { name: /^Sam/ })).toBeChecked();
});
