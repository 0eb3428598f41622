import { expect, type Page } from '@playwright/test';
import { PASSWORD, field, press, signUp } from './account.ts';
import { pickFiles } from './files.ts';
import { chip, photo, tile } from './gallery.ts';

export const PIN = '4827';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** A new account whose gallery holds photos with these file names. */
export async function signUpWithPhotos(page: Page, ...names: string[]): Promise<void> {
  await signUp(page);
  await pickFiles(page, () => press(page, 'Add photos'), await Promise.all(names.map(photo)));
  for (const name of names)
    await expect(tile(page, `Photo ${name}`).locator('img').last()).toBeVisible();
  await expect(chip(page, 'Up to date')).toBeVisible();
}

/** Selects the tiles with these labels, and presses one of the selection's actions. */
export async function actOn(page: Page, labels: string[], action: string): Promise<void> {
  await press(page, 'Select');
  for (const label of labels) await tile(page, label).click();
  await press(page, action);
}

export function agree(page: Page, label: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

export async function givePassword(page: Page, password = PASSWORD): Promise<void> {
  await field(page, 'Account password').fill(password);
  await press(page, 'Open');
}

/** Ends on the app lock's settings. */
export async function turnOnAppLock(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await press(page, /App lock/);
  await givePassword(page);
  await field(page, 'New PIN').fill(PIN);
  await field(page, 'Repeat the PIN').fill(PIN);
  await press(page, 'Turn on app lock');
  await expect(page.getByText('Lock after leaving')).toBeVisible();
}
