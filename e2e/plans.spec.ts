import { setPlan } from '@keepsake/server/admin/plans';
import { noise } from '../testing/files.ts';
import { PASSWORD, field, press, sendPassword, signUp } from './support/account.ts';
import { chip, watchFolder } from './support/gallery.ts';
import { expect, expectAccessible, test } from './support/index.ts';

const settings = { freeQuotaBytes: 150_000, supportEmail: 'help@example.org' };
test.use({ serverOptions: { settings } });

test('from a full quota through an upgrade, grace and support to deletion @phone', async ({
  page,
  server,
}) => {
  const { email } = await signUp(page);
  const camera = await watchFolder(page, 'Camera');
  for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) await camera.write(name, noise(name, 100_000));
  await expect(chip(page, 'Quota full')).toBeVisible();
  await press(page, 'Upgrade');
  await press(page, '50 GB');
  await press(page, 'Switch');
  await press(page, 'Back');
  await expect(chip(page, 'Up to date')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo .\.jpg$/ })).toHaveCount(3);

  await setPlan(server.context, email, { planId: '50GB', status: 'grace' });
  await page.reload();
  await expect(page.getByText('Your plan has ended')).toBeVisible();

  await page.getByRole('tab', { name: /Settings/ }).click();
  // The test machine has no mail app, so the draft is caught where the page asks for it.
  await page.evaluate('window.open = (url) => void (window.draft = url)');
  await press(page, /Contact support.*help@example.org/);
  await expect.poll(() => page.evaluate('window.draft')).toMatch(/^mailto:help@example\.org\?/);
  expect(decodeURIComponent(await page.evaluate('window.draft'))).not.toContain(email);

  await press(page, 'Delete account');
  await expectAccessible(page);
  await press(page, 'Export my originals first');
  await expect(page).toHaveURL(/export/);
  await press(page, 'Back');
  await press(page, 'Continue to delete');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Continue');
  await press(page, 'Delete forever');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await sendPassword(page);
  await expect(page.getByRole('alert').filter({ hasText: /password/ })).toBeVisible();
  await server.runJobs();
  expect(await server.objectFiles()).toEqual([]);
});
