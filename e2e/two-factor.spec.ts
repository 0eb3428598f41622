import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { isInstalled, nextCode, wrongCodeAt } from '@keepsake/server/account/testing/authenticator';
import type { StandIn } from '@keepsake/server/testing/stand-in';
import type { Page } from '@playwright/test';
import {
  EMAIL,
  PASSWORD,
  expectSignedIn,
  field,
  press,
  readTiles,
  sendPassword,
  signUp,
} from './support/account.ts';
import { expect, expectAccessible, test } from './support/index.ts';

const codeBoxes = (page: Page) => field(page, '6-digit code');

test.beforeEach(({ server }) => server.clock.set(Date.now()));

async function prove(page: Page, code?: string) {
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Continue');
  if (code) await codeBoxes(page).fill(code);
}

async function readKey(page: Page) {
  return (await page.getByRole('group', { name: 'Set-up key' }).innerText()).replace(/\s/g, '');
}

async function keepBackupCodes(page: Page) {
  const codes = await readTiles(page, 'Backup codes');
  await page.getByRole('checkbox', { name: 'I have saved these codes' }).click();
  await press(page, 'Done');
  return codes;
}

/** From the page with the QR code to the end of set-up. */
async function finishSetup(page: Page, server: StandIn) {
  const secret = await readKey(page);
  const code = () => nextCode(server.clock, secret);
  await press(page, 'Continue');
  await codeBoxes(page).fill(code());
  return { secret, code, backupCodes: await keepBackupCodes(page) };
}

async function turnOn(page: Page, server: StandIn) {
  await page.goto(new URL('/two-factor/setup', page.url()).href);
  await prove(page);
  return finishSetup(page, server);
}

test.describe('in the dark scheme', () => {
  test.use({ colorScheme: 'dark' });

  test('the QR code in a screenshot turns two-factor on @phone', async ({ page, server }) => {
    test.skip(!isInstalled('zbarimg') || !isInstalled('oathtool'), 'needs zbarimg and oathtool');
    await signUp(page);
    await page.goto('/two-factor/setup');
    await prove(page);
    const key = await readKey(page);
    const path = test.info().outputPath('setup.png');
    await page.screenshot({ path });
    await expectAccessible(page);

    const uri = new URL(execFileSync('zbarimg', ['-q', '--raw', '--nodbus', path]).toString());
    expect(decodeURIComponent(uri.href)).toBe(
      `otpauth://totp/Keepsake:${EMAIL}?secret=${key}&issuer=Keepsake`,
    );
    const now = `@${Math.floor(server.clock.now() / 1000)}`;
    const secret = uri.searchParams.get('secret')!;
    await press(page, 'Continue');
    await codeBoxes(page).fill(execFileSync('oathtool', ['--totp', '-b', '-N', now, secret]) + '');
    expect(await readTiles(page, 'Backup codes')).toHaveLength(10);
    await expectAccessible(page);
  });
});

test('log-in takes a pasted code or a backup code, and waits after five wrong ones', async ({
  page,
  server,
  newDevice,
}) => {
  await signUp(page);
  await page.getByRole('tab', { name: /Settings/ }).click();
  await press(page, /^Two-factor authentication.*Off/);
  await prove(page);
  const secret = await readKey(page);
  const wrong = wrongCodeAt(secret, server.clock.now());
  await press(page, 'Continue');
  await page.keyboard.type(wrong);
  await expect(page.getByRole('alert')).toContainText('check the clock');
  await page.keyboard.type(nextCode(server.clock, secret));
  const saving = page.waitForEvent('download');
  await press(page, 'Save');
  const saved = await readFile(await (await saving).path(), 'utf8');
  const backupCodes = await keepBackupCodes(page);
  expect(saved).toContain(backupCodes.join('\n'));
  await expect(page.getByText('10 left')).toBeVisible();

  const other = await newDevice();
  await other.clock.install();
  await sendPassword(other);
  await expect(codeBoxes(other)).toHaveAttribute('autocomplete', 'one-time-code');
  for (let count = 0; count < 5; count++) {
    const refused = other.waitForResponse('**/second-factor');
    await codeBoxes(other).fill(wrong);
    await refused;
    await expect(other.getByRole('alert')).toContainText('not right');
    await expect(codeBoxes(other)).toHaveValue('');
  }
  await expect(other.getByText(/Try again in 0:\d\d/)).toBeVisible();
  await expect(other.getByRole('button', { name: 'Verify' })).toBeDisabled();
  await expectAccessible(other);
  await other.clock.fastForward(30_000);
  await expect(other.getByText(/Try again in/)).toBeHidden();

  server.clock.advance(10 * 60_000);
  await codeBoxes(other).fill(nextCode(server.clock, secret));
  await expect(other.getByRole('alert')).toContainText('That took too long.');
  await press(other, 'Log in');
  await press(other, 'Use a backup code');
  await field(other, 'Backup code').fill(backupCodes[3]!.toLowerCase());
  await press(other, 'Verify');
  await expectSignedIn(other);

  await page.reload();
  await expect(page.getByText('9 left')).toBeVisible();
  await press(page, /^Make new backup codes/);
  await prove(page);
  await expect(codeBoxes(page)).toBeFocused();
  await page.keyboard.insertText(nextCode(server.clock, secret).replace(/.../, '$& '));
  expect(await keepBackupCodes(page)).not.toContain(backupCodes[0]);
  await expect(page.getByText('10 left')).toBeVisible();
});

test('an owner moves to a new authenticator, loses the password, then the authenticator', async ({
  page,
  server,
  newDevice,
}) => {
  const { phrase } = await signUp(page);
  const first = await turnOn(page, server);
  await press(page, /^Move to a new authenticator/);
  await prove(page, first.code());
  const second = await finishSetup(page, server);

  const other = await newDevice();
  await other.goto('/recover');
  await field(other, 'E-mail address').fill(EMAIL);
  await field(other, 'Recovery phrase').fill(phrase);
  await field(other, 'New password').fill(PASSWORD);
  await field(other, 'Repeat password').fill(PASSWORD);
  await press(other, 'Set password');
  await codeBoxes(other).fill(first.code());
  await expect(other.getByRole('alert')).toContainText('not right');
  await codeBoxes(other).fill(second.code());
  await expectSignedIn(other);

  await page.reload();
  await press(page, 'Log in again');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Log in');
  await press(page, 'Lost your authenticator and codes?');
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Recovery phrase').fill(phrase);
  await press(page, 'Turn off two-factor and log in');
  await expect(page.getByText('Two-factor is off. Turn it on again')).toBeVisible();
  await expectSignedIn(page);
});

test('a passkey is added, named, used and removed, and two-factor turned off', async ({
  page,
  server,
}) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'usb', automaticPresenceSimulation: true },
  });
  // WebAuthn takes no IP address.
  await page.goto(server.url.replace('127.0.0.1', 'localhost'));
  await signUp(page);
  const { code } = await turnOn(page, server);
  await press(page, 'Add a passkey');
  await prove(page, code());
  await field(page, 'Passkey name').fill('Blue <b>key</b>');
  await press(page, 'Create passkey');
  await expect(page.getByText('Blue <b>key</b>')).toBeVisible();
  await expectAccessible(page);
  const stored = await server.context.db.selectFrom('passkeys').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain('Blue');

  await server.context.db.deleteFrom('sessions').execute();
  await page.reload();
  await press(page, 'Log in again');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Log in');
  await press(page, 'Use a passkey');
  await expectSignedIn(page);

  await page.goto(new URL('/two-factor', page.url()).href);
  await expect(page.getByText(/^Last used/)).toBeVisible();
  await press(page, 'Remove Blue <b>key</b>');
  await prove(page);
  await press(page, 'Use a passkey');
  await expect(page.getByText('The passkey is removed')).toBeVisible();

  await press(page, 'Turn off two-factor');
  await prove(page);
  await expect(codeBoxes(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use a passkey' })).toBeHidden();
  await codeBoxes(page).fill(code());
  await expect(page.getByRole('button', { name: /^Set up two-factor/ })).toBeVisible();
});
