import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createFamily, createParent } from '../dev/api/accounts';
import { buildAccident, buildDose, buildPermission, buildSignature } from '../dev/factories/careRecords';
import { buildObservation } from '../dev/factories/observations';
import { buildAttendance } from '../dev/factories/records';
import { DEFAULT_NOW, TODAY } from '../dev/testTime';
import { expect, test } from './support/fixtures';
import { readPdfText } from './support/readPdfText';
import { createPdf, openReportDialog } from './support/reportActions';

/** Keeps the file with the test's results. */
async function createPdfText(page: Page): Promise<string> {
  const download = await createPdf(page);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return readPdfText(await readFile(filePath));
}

test('the register PDF lists the visits of the chosen period', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  await childminder.api.createAll('attendance', [
    buildAttendance(child, { date: '2026-12-14', start: '08:00', end: '13:05' }, { collectedBy: 'Ngozi Okafor' }),
    buildAttendance(child, { date: '2027-01-11', start: '08:00', end: '13:00' }),
  ]);
  const { page } = await openDevice({ account: childminder });
  await openReportDialog(page, 'Register');
  await page.getByRole('radio', { name: 'Last month' }).click();

  const text = await createPdfText(page);

  expect(text).toMatch(/Mon 14 Dec 2026\s+Amara Okafor\s+08:00\s+13:05\s+5h 5m\s+Ngozi Okafor/);
  expect(text).not.toContain('Mon 11 Jan');
});

test('the accident log PDF has the signature and the correction', async ({ childminder, openDevice }) => {
  const { api } = childminder;
  const { child } = await createFamily(childminder);
  const accident = await api.create('accident', buildAccident(child));
  await api.create('signature', buildSignature('accident', accident));
  const subject = { childId: child.id, date: TODAY, subjectEntity: 'accident', subjectId: accident.id } as const;
  await api.create('correction', {
    id: randomUUID(),
    ...subject,
    text: 'It was the right knee.',
    createdAt: DEFAULT_NOW,
  });
  const { page } = await openDevice({ account: childminder });
  await openReportDialog(page, 'Accident log');

  const text = await createPdfText(page);

  expect(text).toMatch(/Signed by Sam Bell[\s\S]*Correction, 12 Jan 2027[\s\S]*It was the right knee\./);
});

test('the medicine log PDF lists a dose under its permission', async ({ childminder, openDevice }) => {
  const { api } = childminder;
  const { child } = await createFamily(childminder);
  const permission = await api.create('medicinePermission', buildPermission(child));
  await api.create('signature', buildSignature('medicinePermission', permission));
  await api.create('medicineDose', buildDose(permission, DEFAULT_NOW));
  const { page } = await openDevice({ account: childminder });
  await openReportDialog(page, 'Medicine log');

  const text = await createPdfText(page);

  expect(text).toMatch(/Medicine permission[\s\S]*Signed by Sam Bell[\s\S]*Medicine given[\s\S]*Not yet signed/);
});

test('a report beyond the page limit is refused with the limit', async ({ childminder, openDevice }) => {
  const { child } = await createFamily(childminder);
  const longObservations = Array.from({ length: 25 }, () =>
    buildObservation(child, { status: 'shared', note: 'x\n'.repeat(2499) }),
  );
  await childminder.api.createAll('observation', longObservations);
  const { page } = await openDevice({ account: childminder });
  await openReportDialog(page, 'Learning journal');
  await page.getByRole('button', { name: 'Child, Choose a child' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Amara Okafor' }).click();

  await page.getByRole('button', { name: 'Create PDF' }).click();

  await expect(page.getByText('A PDF can hold up to 1,000 pages')).toBeVisible();
});

test('a progress check saves as it is typed, and reaches the family once shared', async ({
  childminder,
  inbox,
  openDevice,
}) => {
  const { child, guardian } = await createFamily(childminder);
  await childminder.api.create('observation', buildObservation(child));
  const parent = await createParent(childminder, guardian, inbox);
  const { page } = await openDevice({ account: childminder });
  const reminder = page.getByRole('button', { name: /^Amara’s two-year check/ });

  await reminder.click();
  await page.getByRole('textbox', { name: 'Communication and language' }).fill('Joins three words.');
  await expect
    .poll(() => childminder.api.list('progressCheck'))
    .toMatchObject([{ communication: 'Joins three words.' }]);
  expect(await parent.api.list('progressCheck')).toEqual([]);
  await page.getByRole('textbox', { name: 'Physical development' }).fill('Runs and climbs.');
  await page.getByRole('textbox', { name: /^Personal, social/ }).fill('Plays beside friends.');
  await page.getByRole('button', { name: 'Share with parents' }).click();

  expect(await createPdfText(page)).toMatch(/Physical development\s+Runs and climbs\./);
  const phone = await openDevice({ account: parent, size: 'phone' });
  await phone.page.getByRole('button', { name: /^Amara’s progress check/ }).click();
  await expect(phone.page.getByText('Plays beside friends.')).toBeVisible();
});

test('entering the next date of a renewal clears its reminder', async ({ childminder, openDevice }) => {
  await createFamily(childminder);
  await childminder.api.create('renewal', { id: randomUUID(), name: 'Insurance', dueDate: '2027-01-24' });
  const { page } = await openDevice({ account: childminder });
  const reminder = page.getByRole('button', { name: /^Renew: Insurance, Due in 12 days/ });

  await reminder.click();
  await page.getByRole('textbox', { name: 'Next due' }).fill('24.1.2028');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('All caught up')).toBeVisible();
});
