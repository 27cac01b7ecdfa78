import type { Page } from '@playwright/test';
import { getPicture, type PictureName } from '../../dev/pictures/pictures';
import { openTab } from './openTab';

export async function openObservationsTab(page: Page, firstName: string): Promise<void> {
  await openTab(page, 'Children');
  await page.getByRole('button', { name: new RegExp(`^${firstName}`) }).click();
  await page.getByRole('tab', { name: 'Observations' }).click();
}

export async function openNewObservation(page: Page, firstName: string): Promise<void> {
  await openObservationsTab(page, firstName);
  await page.getByRole('button', { name: 'New observation' }).click();
}

export async function writeNote(page: Page, note: string, areaName = 'Mathematics'): Promise<void> {
  await page.getByRole('textbox', { name: 'What did you see?' }).fill(note);
  await page.getByRole('checkbox', { name: areaName, exact: true }).click();
}

export async function chooseFiles(page: Page, firstName: string, contents: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `Library: choose photos of ${firstName}` }).click();
  const files = contents.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer }));
  await (await fileChooser).setFiles(files);
}

export function choosePictures(page: Page, firstName: string, pictureNames: PictureName[]): Promise<void> {
  return chooseFiles(page, firstName, pictureNames.map(getPicture));
}

/** Returns the paths of the photo files that the browser's stand-in for the file system holds. */
export function listStoredPhotoPaths(page: Page): Promise<string[]> {
  return page.evaluate(async (databaseName) => {
    // Opening the database before the app has would create it without its object store.
    if (!(await indexedDB.databases()).some(({ name }) => name === databaseName)) {
      return [];
    }
    return new Promise<string[]>((resolve) => {
      const opening = indexedDB.open(databaseName);
      opening.onsuccess = () => {
        const listing = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
        listing.onsuccess = () => resolve(listing.result.map(String).filter((path) => path.includes('/photos/')));
      };
    });
  }, 'keyval-store');
}
