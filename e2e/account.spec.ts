import { firstAccountLink } from '@keepsake/server/account/index';
import {
  EMAIL,
  PASSWORD,
  copyPhrase,
  expectSignedIn,
  field,
  fillSignUp,
  press,
  readTiles,
  signUp,
} from './support/account.ts';
import { expect, expectAccessible, test } from './support/index.ts';

const NEW_PASSWORD = 'seven herons folded the map';

test('sign-up guides past each mistake, and a reload leaves no account @phone', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
  await expect(field(page, 'Custom server')).toBeHidden();
  await expectAccessible(page);
  await press(page, 'Use your own server');
  await field(page, 'Custom server').fill('http://photos.example.com');
  await press(page, 'Sign up');
  await expect(page.getByText('The address must start with https://.')).toBeVisible();
  await field(page, 'Custom server').fill(` ${server.url}/ `);
  await press(page, 'Connect');
  await expect(page.getByText(`Connected to ${new URL(server.url).host}`)).toBeVisible();

  await press(page, 'Sign up');
  await fillSignUp(page, { password: 'password123' });
  await expect(page.getByText('Too easy to guess', { exact: true })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('four or more unrelated words');
  await expectAccessible(page);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('The two passwords differ.');
  await fillSignUp(page);
  const unseen = await readTiles(page, 'Recovery phrase');
  expect(unseen).toHaveLength(24);
  await expectAccessible(page);

  await page.reload();
  await fillSignUp(page);
  const phrase = await copyPhrase(page);
  expect(phrase).not.toBe(unseen.join(' '));
  await field(page, /^Word \d+$/)
    .last()
    .fill('wrongly');
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('Check word');
  await press(page, 'Show the phrase again');
  expect(await copyPhrase(page)).toBe(phrase);
  await press(page, 'Create account');
  await expectSignedIn(page);
});

test('a public server takes its first account only from the link', async ({ page, server }) => {
  await server.restart({ publicUrl: server.url });
  await page.goto((await firstAccountLink(server.context))!);
  await expect(page.getByText('You have an invitation')).toBeVisible();
  await press(page, 'Sign up');
  const invitation = field(page, 'Invitation code');
  await expect(invitation).toHaveValue(/^[\w-]{24}$/);
  const code = await invitation.inputValue();
  await invitation.clear();
  await fillSignUp(page);
  await expect(page.getByRole('alert')).toContainText('by invitation only');

  await invitation.fill(code);
  await press(page, 'Continue');
  await copyPhrase(page);
  await press(page, 'Create account');
  await expectSignedIn(page);
  expect(server.requests.filter(({ url }) => url.includes(code))).toEqual([]);
});

test('the password and the phrase are replaced, and devices signed out', async ({
  page,
  newDevice,
}) => {
  const { phrase: oldPhrase } = await signUp(page);
  await page.goto('/security');
  await press(page, 'Change password');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Continue');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await field(page, 'Repeat password').fill(NEW_PASSWORD);
  await press(page, 'Change password');
  await expect(page.getByText('Your password is changed')).toBeVisible();

  await press(page, /^Replace recovery phrase/);
  await press(page, 'Forgot your password?');
  await field(page, 'Recovery phrase').fill(oldPhrase);
  await press(page, 'Continue');
  const phrase = await copyPhrase(page);
  await press(page, 'Replace phrase');
  await expect(page.getByText('Recovery phrase replaced')).toBeVisible();

  const other = await newDevice();
  await other.goto('/log-in');
  await field(other, 'E-mail address').fill(EMAIL.toUpperCase());
  await field(other, 'Password').fill(PASSWORD);
  await press(other, 'Log in');
  await expect(other.getByRole('alert')).toContainText('Wrong e-mail address or password.');
  await press(other, 'Forgot your password?');
  await field(other, 'Recovery phrase').fill(phrase.replace(/ \w+/, ' abandun'));
  await press(other, 'Set password');
  await expect(other.getByRole('alert')).toContainText('Word 2, “abandun”');
  await expectAccessible(other);
  const numbered = phrase.split(' ').map((word, index) => `${index + 1}.  ${word.toUpperCase()}`);
  await field(other, 'Recovery phrase').fill(numbered.join('\n'));
  await field(other, 'New password').fill(PASSWORD);
  await field(other, 'Repeat password').fill(PASSWORD);
  await press(other, 'Set password');
  await expectSignedIn(other);

  await page.reload();
  await press(page, 'Log in again');
  await expect(field(page, 'E-mail address')).toHaveValue(EMAIL);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Log in');
  await expectSignedIn(page);

  await page.goto('/security');
  await expect(page.getByText('Logged in with the recovery phrase')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Sign out ./);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Device signed out')).toBeVisible();
  await other.goto('/security');
  await expect(other.getByRole('button', { name: 'Log in again' })).toBeVisible();
});
