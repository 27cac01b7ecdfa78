import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { openTab } from '../support/openTab';
import { PANE_LAYOUTS } from '../support/paneLayouts';
import { createPdf, openReportDialog } from '../support/reportActions';
import { expect, test } from '../support/screenFixtures';
import { openSettingsSection } from '../support/settingsActions';

async function savePdf(page: Page, name: string): Promise<void> {
  await (await createPdf(page)).saveAs(path.join(ROOT_DIRECTORY, 'screenshots', `${name}.pdf`));
}

test('Reports and renewals', async ({ demo, openDevice, capture }) => {
  const { page } = await openDevice({ account: demo.childminder });
  await openTab(page, 'Reports');
  await expect(page.getByText('Progress checks at age two')).toBeVisible();
  await capture(page, 'reports');

  await openReportDialog(page, 'Register');
  await expect(page.getByText('Safeguarding training')).toBeVisible();
  await capture(page, 'report-dialog');
  await savePdf(page, 'report-register');
  await openReportDialog(page, 'Learning journal');
  await page.getByRole('button', { name: 'Child, Choose a child' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Amara Okafor' }).click();
  await savePdf(page, 'report-journal');

  await page.getByRole('button', { name: /^Insurance/ }).click();
  await capture(page, 'renewal-dialog');
});

for (const { name, size, sizes } of PANE_LAYOUTS) {
  test(`Renewal dates in Settings, with ${name}`, async ({ demo, openDevice, capture }) => {
    const { page } = await openDevice({ account: demo.childminder, size });
    await openSettingsSection(page, 'Renewal dates');
    await expect(page.getByText('Safeguarding training')).toBeVisible();
    await capture(page, 'settings-renewals', sizes);
  });
}

test('Reports of a new setting', async ({ childminder, openDevice, capture }) => {
  const { page } = await openDevice({ account: childminder });
  await openTab(page, 'Reports');
  await expect(page.getByText('Safeguarding training')).toBeVisible();
  await capture(page, 'reports-empty');
});

test('Progress check', async ({ demo, openDevice, capture }) => {
  const device = await openDevice({ account: demo.childminder });
  const { page } = device;
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: /^Theo Bell, Shared/ }).click();
  await expect(page.getByText('Curious about how things work')).toBeVisible();
  await capture(page, 'progress-check-shared');
  await savePdf(page, 'report-progress-check');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Amara Okafor, Due/ }).click();
  await device.goOffline();
  await page.getByRole('textbox', { name: 'Communication and language' }).fill('Joins three or four words.');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await capture(page, 'progress-check-editor');
  await page.getByRole('button', { name: 'Share with parents' }).click();
  await expect(page.getByText('Write a line or two').first()).toBeVisible();
  await capture(page, 'progress-check-invalid');
});
