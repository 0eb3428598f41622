import { signUp } from '../support/account.ts';
import { expect, expectAccessible, test } from '../support/index.ts';

test('check 1: a new account has an empty gallery and 0 of 10 GB @both', async ({ page }) => {
  await signUp(page);
  await expect(page.getByText('No photos yet — choose folders to back up')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('0 of 10 GB', { exact: true })).toBeVisible();
  await expectAccessible(page);
});
