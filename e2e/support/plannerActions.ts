import type { Page } from '@playwright/test';
import { pressButton } from './settingsActions';

/** From the Planner, enters an enquiry for 08:00–17:00 on each of days, which are short weekday names. */
export async function enterEnquiry(page: Page, dob: string, days: readonly string[]): Promise<void> {
  await pressButton(page, 'Can I take this child?');
  await page.getByRole('textbox', { name: 'Date of birth or due date' }).fill(dob);
  for (const day of days) {
    await page.getByRole('checkbox', { name: day, exact: true }).click();
  }
}

export async function openAddDialog(
  page: Page,
  kind: 'Absence' | 'Extra day' | 'Closure' | 'Term dates',
): Promise<void> {
  await pressButton(page, 'Add to Planner');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${kind}`) })
    .click();
}
