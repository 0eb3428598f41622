import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { signUp } from '../support/account.ts';
import { chip, photo, tile, watchFolder } from '../support/gallery.ts';
import { expect, test } from '../support/index.ts';

test('check 2: a new photo in the Camera folder is uploaded by itself, encrypted', async ({
  page,
  server,
}) => {
  await signUp(page);
  const camera = await watchFolder(page, 'Camera');
  await expect(chip(page, 'Up to date')).toBeVisible();

  const { name, buffer } = await photo('IMG_0001.jpg');
  await camera.write(name, buffer);
  await expect(tile(page, `Photo ${name}`)).toBeVisible({ timeout: 120_000 });
  // With the thumbnail there, the preview is among the stored objects too.
  await expect(tile(page, `Photo ${name}`).locator('img')).toBeVisible();

  const objects = await Promise.all((await server.objectFiles()).map((file) => readFile(file)));
  expect(Buffer.concat(objects).length).toBeGreaterThan(buffer.length);
  for (const object of objects) {
    await expect(sharp(object).metadata()).rejects.toThrow();
    expect(object.includes(buffer.subarray(0, 32))).toBe(false);
    expect(object.includes(buffer.subarray(-32))).toBe(false);
  }
});
