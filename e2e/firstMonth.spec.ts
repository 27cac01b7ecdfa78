import type { Page } from '@playwright/test';
import type { LocalDate, LocalTime } from '@/types/api';
import { TEST_PASSWORD } from '../dev/api/accounts';
import { buildUniqueEmail } from '../dev/factories/records';
import { drawSignature, fillAccidentForm } from './support/careActions';
import { fillFields, openBillingRun, openContractTab } from './support/contractActions';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/importActions';
import { writeNote } from './support/observationActions';
import { openTab } from './support/openTab';
import { recordPayment } from './support/paymentActions';
import { checkInOrOut, getHeadCount, getRegisterCard } from './support/registerActions';
import { pressButton } from './support/settingsActions';

function pressRow(page: Page, title: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

test('a new childminder and a parent go from empty accounts to a paid invoice, through the screens alone', async ({
  clock,
  inbox,
  openDevice,
}) => {
  test.slow();
  const parentEmail = buildUniqueEmail('sam');
  const tablet = await openDevice();
  const { page } = tablet;

  async function restartAt(date: LocalDate, time: LocalTime): Promise<void> {
    await clock.setTime(date, time);
    await tablet.restart();
  }

  await test.step('sign up and set up', async () => {
    await pressRow(page, 'I’m a childminder');
    await fillFields(page, { Email: buildUniqueEmail('maya'), Password: TEST_PASSWORD });
    await pressButton(page, 'Create account');
    await fillFields(page, {
      'Setting name': 'Maya’s Little Explorers',
      'Your name': 'Maya Collins',
      Capacity: '2',
      'Hourly rate': '6',
      'Late pick-up fee': '5',
    });
    await pressButton(page, 'Save and start');
  });

  await test.step('type one child and import three', async () => {
    await pressButton(page, 'Add your first child');
    await fillFields(page, { 'First name': 'Theo', 'Last name': 'Bell', 'Date of birth': '2/12/23' });
    await page.getByRole('checkbox', { name: 'Tue' }).click();
    await fillFields(page, { 'Tuesday end': '13:00', 'Full name': 'Sam Bell', Email: parentEmail });
    await pressButton(page, 'Save');
    await expect(getRegisterCard(page, 'Theo')).toBeVisible();

    await openTab(page, 'Children');
    await pressButton(page, 'Import from a spreadsheet');
    const rows = [
      'Child,DOB,Days,Hours,Parent,Parent email',
      `Amara Okafor,03/09/2020,Tue,9-3,Ngozi Okafor,${buildUniqueEmail('ngozi')}`,
      `Isla Khan,20/01/2025,Tue,9-1,Aisha Khan,${buildUniqueEmail('aisha')}`,
      `Zara Hall,01/06/2021,Tue,9-5,Kim Hall,${buildUniqueEmail('kim')}`,
    ];
    await chooseFile(page, Buffer.from(rows.join('\n')));
    await pressButton(page, 'Add 3 children');
    await pressButton(page, 'Done');
  });

  await test.step('give Amara a contract from February', async () => {
    await pressRow(page, 'Amara Okafor');
    await openContractTab(page);
    await pressButton(page, 'Add a contract');
    await fillFields(page, { 'First day': '1/2/27' });
    await pressButton(page, 'Save contract');
    await expect(page.getByText('From 1 Feb 2027')).toBeVisible();
  });

  await test.step('invite a parent', async () => {
    await openTab(page, 'Today');
    await pressRow(page, 'Invite their parents');
    await pressButton(page, 'Invite Sam Bell');
    await expect(page.getByText('Invited', { exact: true })).toBeVisible();
    await pressButton(page, 'Back');
  });

  const phone = await openDevice({ size: 'phone' });

  await test.step('the parent joins with the mailed code', async () => {
    await pressRow(phone.page, 'I’m a parent or carer');
    const code = await inbox.waitForCode(parentEmail);
    await fillFields(phone.page, { 'Invitation code': code, Email: parentEmail, Password: TEST_PASSWORD });
    await pressButton(phone.page, 'Join');
    await expect(phone.page.getByText('Hello, Sam')).toBeVisible();
  });

  await test.step('morning: three arrive, one over capacity, and one is sick', async () => {
    await checkInOrOut(page, 'Theo', '08:00');
    await checkInOrOut(page, 'Isla', '09:00');
    await checkInOrOut(page, 'Amara', '09:00');
    await pressButton(page, 'Check in anyway');
    await pressButton(page, 'More for Zara Hall');
    await pressButton(page, 'Mark as sick or on holiday');
    await pressButton(page, 'Save');

    await expect(getHeadCount(page)).toHaveAccessibleName('Head count 3 of 2');
    await expect(getRegisterCard(page, 'Zara')).toContainText('Off sick');
  });

  await test.step('afternoon offline: an observation, an accident and a late pick-up', async () => {
    await tablet.goOffline();
    await restartAt('2027-01-12', '15:00');
    await pressButton(page, 'Observation');
    await page.getByRole('checkbox', { name: 'Theo B.' }).click();
    await writeNote(page, 'Counted five conkers into a bucket.');
    await pressButton(page, 'Share with parents');

    await pressButton(page, 'Accident');
    await page.getByRole('radio', { name: 'Isla K.' }).click();
    await fillAccidentForm(page);
    await pressButton(page, 'Save and tell the family');
    await pressButton(page, 'Sign on this device');
    await page.getByRole('radio', { name: 'Aisha' }).click();
    await drawSignature(page);
    await pressButton(page, 'I have read this');
    await pressButton(page, 'Back');

    await checkInOrOut(page, 'Isla', '13:00');
    await checkInOrOut(page, 'Theo', '13:20');
    await checkInOrOut(page, 'Amara', '15:00');
    await expect(page.getByText(/^Offline – \d+ changes waiting$/)).toBeVisible();
    await tablet.goOnline();
    await expect(page.getByText(/changes? waiting/)).toBeHidden();
  });

  await test.step('the parent sees the day of their own child only', async () => {
    await phone.restart();

    await expect(phone.page.getByText('Counted five conkers into a bucket.')).toBeVisible();
    await expect(phone.page.getByText(/Isla|Amara|Zara/)).toHaveCount(0);
  });

  await test.step('month end: one run bills January’s register and February’s contract', async () => {
    await restartAt('2027-01-31', '19:00');
    await openBillingRun(page);
    await pressButton(page, 'Include Amara’s earlier care');
    // Amara 5 × 6 h, Isla 4 h and Theo 5.5 h at £6.00, and Theo's late fee.
    await expect(page.getByText('£242.00')).toBeVisible();
    await pressButton(page, 'Send 3 invoices');
    await pressButton(page, 'Send now');

    await expect(page.getByText('3 invoices sent')).toBeVisible();
    await inbox.waitForMail(parentEmail, /Amount to pay: £38\.00/);
  });

  await test.step('a late payer gets the invoice again and pays part in cash', async () => {
    await restartAt('2027-02-10', '18:00');
    await pressRow(page, 'INV-0003 is overdue');
    await pressButton(page, 'Resend');
    await page.getByRole('dialog').getByRole('button', { name: 'Resend' }).click();
    await expect(page.getByText('Sent again to Sam', { exact: true }).first()).toBeVisible();
    await recordPayment(page, '20', 'Cash');

    await expect(page.getByText('£18.00 due')).toBeVisible();
  });

  await test.step('the bank statement settles the rest, and the parent sees it', async () => {
    await openTab(page, 'Invoices');
    await pressButton(page, 'Match a bank statement');
    await chooseFile(page, Buffer.from('Date,Description,Amount\n10/02/2027,S BELL INV-0003,18.00'));
    await pressButton(page, 'Record 1 payment');
    await pressButton(page, 'Done');

    await phone.restart();
    await openTab(phone.page, 'Invoices');
    await expect(phone.page.getByText('You’re all paid up. Thank you!')).toBeVisible();
  });
});
