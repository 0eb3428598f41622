import { PASSWORD, field, press } from '../support/account.ts';
import { expect, expectAccessible, test } from '../support/index.ts';
import { signUpWithPhotos, turnOnAppLock } from '../support/organising.ts';
import { tile } from '../support/gallery.ts';

test('check 9: five wrong PINs bring a 30-second lockout', async ({ page }) => {
  await signUpWithPhotos(page, 'a.jpg');
  await tile(page, 'Photo a.jpg').click();
  await expect(page).toHaveURL(/view/);
  const link = page.url();
  await press(page, 'Back');
  await turnOnAppLock(page);

  await page.goto(link);
  for (let attempt = 1; attempt <= 5; attempt++) {
    await field(page, 'PIN').fill('0000');
    await press(page, 'Unlock');
    if (attempt < 5) await expect(page.getByText('That PIN is wrong.')).toBeVisible();
  }
  await expect(page.getByText(/^Try again in (30|2\d) seconds\.$/)).toBeVisible();
  await expect(field(page, 'PIN')).toBeHidden();
  await expect(page.locator('img')).toHaveCount(0);

  await page.reload();
  await expect(page.getByText('Too many wrong PINs')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Forgot the PIN?');
  await field(page, 'Account password').fill(PASSWORD);
  await press(page, 'Unlock');
  await expect(page.getByLabel('a.jpg, 1 of 1')).toBeVisible();
});
