import { joinFamily, readFamily } from '@keepsake/protocol';
import { RawDevice } from '@keepsake/server/testing/raw-device';
import { field, press, signUp } from '../support/account.ts';
import { expect, expectAccessible, test } from '../support/index.ts';

test('check 7: with 5 members on a paid plan, a 6th invitation is refused', async ({
  page,
  server,
  newDevice,
}) => {
  async function invite(email: string): Promise<void> {
    await field(page, 'Their e-mail address').fill(email);
    await press(page, 'Invite');
  }

  await signUp(page);
  await page.getByRole('tab', { name: /Settings/ }).click();
  await press(page, 'Upgrade');
  await expect(page.getByText('No payment is taken.')).toBeVisible();
  await expectAccessible(page);
  await press(page, '200 GB');
  await press(page, 'Switch');
  await expect(page.getByText('Your plan is now 200 GB')).toBeVisible();
  await press(page, 'Back');
  await press(page, /^Family/);

  // One member signs up after the invitation, in a browser of their own.
  await invite(' Kin@Example.com');
  await expect(page.getByText('1 of 5 places taken')).toBeVisible();
  const kin = await newDevice();
  await signUp(kin, { email: 'kin@example.com' });
  await kin.getByRole('tab', { name: /Settings/ }).click();
  await press(kin, /ada@example.com invites you/);
  await press(kin, 'Accept');
  await expect(kin.getByRole('button', { name: 'Leave family' })).toBeVisible();
  await press(kin, 'Back');
  await expect(kin.getByText('0 of 200 GB')).toBeVisible();

  for (const place of [2, 3, 4, 5]) {
    const member = await RawDevice.signUp(server.url);
    await invite(member.email);
    await expect(page.getByText(`${place} of 5 places taken`)).toBeVisible();
    const [invitation] = (await member.call(readFamily, {})).invitations;
    await member.call(joinFamily, { id: invitation!.id });
  }

  await invite('sixth@example.com');
  await expect(page.getByText('Family limit reached: at most 5 members')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(5);
  await expect(page.getByRole('button', { name: /^Withdraw / })).toHaveCount(0);
  await expectAccessible(page);
});
