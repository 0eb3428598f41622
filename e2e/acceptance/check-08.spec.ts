import { field, press } from '../support/account.ts';
import { tile } from '../support/gallery.ts';
import { expect, expectAccessible, test } from '../support/index.ts';
import { actOn, givePassword, openTab, signUpWithPhotos } from '../support/organising.ts';

test('check 8: a hidden photo leaves the gallery and search, and the vault needs the password', async ({
  page,
}) => {
  await signUpWithPhotos(page, 'garden plain.jpg', 'garden secret.jpg');
  const plain = tile(page, 'Photo garden plain.jpg');
  const secret = tile(page, 'Photo garden secret.jpg');
  await openTab(page, 'Search');
  await field(page, 'Search your photos').fill('garden');
  await expect(secret).toBeVisible();

  await openTab(page, 'Photos');
  await actOn(page, ['Photo garden secret.jpg'], 'Hide');
  await expect(secret).toBeHidden();
  await openTab(page, 'Search');
  await expect(plain).toBeVisible();
  await expect(secret).toBeHidden();

  await openTab(page, 'Albums');
  await press(page, 'Hidden');
  await givePassword(page, 'not the password');
  await expect(page.getByRole('alert').filter({ hasText: /password/ })).toBeVisible();
  await expect(secret).toBeHidden();
  await expectAccessible(page);
  await givePassword(page);
  await secret.click();
  await expect(page.getByRole('button', { name: 'Unhide' })).toBeVisible();

  await press(page, 'Back');
  await expect(secret).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Hidden');
  await expect(field(page, 'Account password')).toBeVisible();
  await expect(secret).toBeHidden();
});
