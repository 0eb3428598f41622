import { noise } from '../../testing/files.ts';
import { press, signUp } from '../support/account.ts';
import { chip, watchFolder } from '../support/gallery.ts';
import { expect, expectAccessible, test } from '../support/index.ts';

test.use({ serverOptions: { settings: { freeQuotaBytes: 150_000 } } });

test('check 12: files past the quota are listed with "Quota exceeded"', async ({
  page,
  server,
}) => {
  const { email } = await signUp(page);
  const camera = await watchFolder(page, 'Camera');
  for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) await camera.write(name, noise(name, 100_000));

  await expect(chip(page, 'Quota full')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'See skipped files');
  await expect(page.getByRole('listitem').filter({ hasText: 'Quota exceeded' })).toHaveCount(2);
  await expectAccessible(page);

  await server.setQuota(email, 1_000_000);
  await press(page, 'Retry all');
  await expect(page.getByText('Nothing was skipped')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^Photo .\.jpg$/ })).toHaveCount(3);
});
