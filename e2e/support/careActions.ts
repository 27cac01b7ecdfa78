import type { Page } from '@playwright/test';

/** Draws a zigzag on the open signature pad. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature box' });
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = await pad.evaluate(
    (element) => element.getBoundingClientRect().toJSON() as { x: number; y: number },
  );
  await page.mouse.down();
  for (let index = 1; index <= 8; index++) {
    await page.mouse.move(x + 40 + index * 28, y + (index % 2 === 0 ? 95 : 45));
  }
  await page.mouse.up();
}

/** Fills in the open accident form with a graze on the left knee. */
export async function fillAccidentForm(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Where it happened' }).fill('Back garden');
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Tripped on the path.');
  await page.getByRole('checkbox', { name: 'Graze' }).click();
  await page.getByRole('checkbox', { name: 'Plaster' }).click();
  await page
    .getByRole('img', { name: /^Body map/ })
    .getByText('Front')
    .locator('../..')
    .click({ position: { x: 82, y: 192 } });
}
