import { field, press } from '../support/account.ts';
import { tile } from '../support/gallery.ts';
import { expect, expectAccessible, test } from '../support/index.ts';
import { actOn, agree, openTab, signUpWithPhotos } from '../support/organising.ts';

test('check 11: a photo restored from the trash returns to its album', async ({ page }) => {
  await signUpWithPhotos(page, 'a.jpg', 'b.jpg');
  await openTab(page, 'Albums');
  await press(page, 'Create album');
  await field(page, 'Album name').fill('Rome');
  await press(page, 'Create');
  await press(page, 'Add items');
  await press(page, 'Select all');
  await expect(page.getByText('2 selected')).toBeVisible();
  await press(page, 'Add to album');

  await actOn(page, ['Photo a.jpg'], 'Delete');
  await agree(page, 'Delete');
  await expect(tile(page, 'Photo a.jpg')).toBeHidden();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Rome, 1 item' })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Trash');
  await actOn(page, ['Photo a.jpg, 30 days left'], 'Restore');
  await expect(page.getByText('The trash is empty')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Rome, 2 items');
  await expect(tile(page, 'Photo a.jpg')).toBeVisible();
});
