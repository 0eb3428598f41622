import { noise } from '../../testing/files.ts';
import { press, signUp } from '../support/account.ts';
import { addPhotos, chip, tile } from '../support/gallery.ts';
import { expect, expectAccessible, test } from '../support/index.ts';

test('check 4: a video added offline shows as paused, and completes once online', async ({
  page,
  context,
  server,
}) => {
  await signUp(page);
  await expect(page.getByText('No photos yet')).toBeVisible();

  await context.setOffline(true);
  await addPhotos(page, [
    { name: 'Clip.mp4', mimeType: 'video/mp4', buffer: noise('clip', 3 * 1024 * 1024) },
  ]);
  await expect(tile(page, 'Clip.mp4, waiting for backup')).toBeVisible();
  await chip(page, 'Paused (offline)').click();
  await expect(page.getByText('1 item · 3 MB')).toBeVisible();
  await expectAccessible(page);
  expect(await server.objectFiles()).toEqual([]);

  await context.setOffline(false);
  await press(page, 'Back');
  await expect(tile(page, 'Video Clip.mp4')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('3 MB of 10 GB')).toBeVisible();
  await press(page, /Check my backup/);
  await press(page, 'Start the check');
  await expect(page.getByText('1 item is stored exactly as it was sent.')).toBeVisible();
});
