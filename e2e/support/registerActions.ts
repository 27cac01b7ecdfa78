import type { Locator, Page } from '@playwright/test';
import type { LocalTime } from '@/types/api';

export function getRegisterCard(page: Page, firstName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^Check (in|out) ${firstName} `) });
}

export function getHeadCount(page: Page): Locator {
  return page.getByRole('img', { name: /^Head count/ });
}

/** Taps the child's card on Today and confirms, at the default time unless time is given. */
export async function checkInOrOut(page: Page, firstName: string, time?: LocalTime): Promise<void> {
  await getRegisterCard(page, firstName).click();
  const dialog = page.getByRole('dialog');
  if (time) {
    await dialog.getByRole('textbox', { name: /time$/ }).fill(time);
  }
  await dialog.getByRole('button', { name: /^Check (in|out) at/ }).click();
}
