import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { noise } from '../../testing/files.ts';
import { press } from './account.ts';
import { folderDialog, pickFiles, type BrowserFolder } from './files.ts';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A real JPEG whose picture follows from its name. */
export async function photo(name: string): Promise<PickedFile> {
  const raw = { width: 4, height: 3, channels: 3 } as const;
  const buffer = await sharp(noise(name, 36), { raw }).resize(320, 240).jpeg().toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

export function addPhotos(page: Page, files: PickedFile[] | string[]): Promise<void> {
  return pickFiles(page, () => press(page, 'Add photos'), files);
}

/** From the empty gallery, switches backup on for a new folder and returns to the gallery. */
export async function watchFolder(page: Page, name: string): Promise<BrowserFolder> {
  const folder = await folderDialog(page, name);
  await press(page, 'Choose folders');
  await press(page, 'Add a folder');
  await press(page, 'Done');
  return folder;
}

export function chip(page: Page, status: string): Locator {
  return page.getByRole('button', { name: `Backup: ${status}`, exact: true });
}

/** A stored item's square, by a label such as "Photo IMG_1.jpg". */
export function tile(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}
