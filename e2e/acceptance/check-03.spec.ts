import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { hasMedia, samples, sha256 } from '../../testing/media.ts';
import { noise } from '../../testing/files.ts';
import { logIn, press, signUp } from '../support/account.ts';
import { addPhotos, tile } from '../support/gallery.ts';
import { expect, test } from '../support/index.ts';

/** A phone's own HEIC where the sample files are at hand, and otherwise one that only starts as one. */
async function heic(): Promise<{ name: string; buffer: Buffer }> {
  const start = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  if (!hasMedia) return { name: 'IMG_0001.HEIC', buffer: Buffer.concat([start, noise(3, 1e6)]) };
  const { file } = samples('formats').find(({ mime, lat }) => mime === 'image/heic' && lat)!;
  return { name: basename(file), buffer: await readFile(file) };
}

test('check 3: an exported HEIC file has the SHA-256 of the original', async ({
  page,
  newDevice,
}) => {
  const { name, buffer } = await heic();
  await signUp(page);
  await addPhotos(page, [{ name, buffer, mimeType: 'image/heic' }]);
  await expect(page.getByText('1 item backed up')).toBeVisible();

  // This device has never seen the file, so it can only come from the server.
  const other = await newDevice();
  await logIn(other);
  await tile(other, `Photo ${name}`).click();
  const [download] = await Promise.all([other.waitForEvent('download'), press(other, 'Download')]);
  expect(download.suggestedFilename()).toBe(name);
  expect(sha256(await readFile(await download.path()))).toBe(sha256(buffer));
});
