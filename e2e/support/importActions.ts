import type { Page } from '@playwright/test';
import type { Childminder } from '../../dev/api/accounts';
import { createSentInvoice } from '../../dev/factories/invoices';
import { buildChild, buildGuardian, buildGuardianLink } from '../../dev/factories/records';
import { openTab } from './openTab';

const FAMILIES = [
  { parentName: 'Ngozi Okafor', lastName: 'Okafor', paymentReference: '', totalPenceByName: { Amara: 53_500 } },
  { parentName: 'Sam Bell', lastName: 'Bell', paymentReference: '', totalPenceByName: { Theo: 31_200, Isla: 14_400 } },
  {
    parentName: 'Ciara O’Neil',
    lastName: 'O’Neil',
    paymentReference: "AO'N12345TFC",
    totalPenceByName: { Aoife: 42_000 },
  },
];

/** Sends, on 2 January: INV-0001 for Amara, INV-0002 and INV-0003 for the Bell siblings, and INV-0004 for Aoife. */
export async function createInvoicedFamilies({ api }: Childminder): Promise<void> {
  for (const { parentName, lastName, paymentReference, totalPenceByName } of FAMILIES) {
    const guardian = await api.create('guardian', buildGuardian({ name: parentName }));
    for (const [firstName, totalPence] of Object.entries(totalPenceByName)) {
      const child = await api.create('child', buildChild({ firstName, lastName }));
      await api.create('guardianLink', buildGuardianLink(child, guardian, { paymentReference }));
      await createSentInvoice(api.withTime('2027-01-02T10:00:00Z'), child, totalPence);
    }
  }
}

export async function openStatementImport(page: Page): Promise<void> {
  await openTab(page, 'Invoices');
  await page.getByRole('button', { name: 'Match a bank statement' }).click();
}

export async function chooseFile(page: Page, buffer: Buffer, name = 'January.csv'): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a CSV|another) file$/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
