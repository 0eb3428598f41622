import { execFileSync } from 'node:child_process';
import { Secret } from 'otpauth';
import { expect, test } from 'vitest';
import { DAY } from '../clock.ts';
import { WRONG_CODES, waitAfter } from './attempts.ts';
import { networkOf } from './network.ts';
import { isInstalled } from './testing/authenticator.ts';
import { Person, serverForTest } from './testing/person.ts';
import { stepOfCode } from './totp.ts';

// Appendix B gives eight digits. A six-digit code is the same number modulo a million.
test.each([
  [59, '94287082'],
  [1111111109, '07081804'],
  [1111111111, '14050471'],
  [1234567890, '89005924'],
  [2000000000, '69279037'],
  [20000000000, '65353130'],
])("RFC 6238's SHA-1 vector for second %i is accepted", (seconds, code) => {
  const secret = Secret.fromUTF8('12345678901234567890').base32;
  expect(stepOfCode(secret, code.slice(2), seconds * 1000)).toBe(Math.floor(seconds / 30));
  expect(stepOfCode(secret, code.slice(2), (seconds + 60) * 1000)).toBeNull();
});

test.skipIf(!isInstalled('oathtool'))("oathtool's codes log in", async () => {
  const server = await serverForTest();
  const ada = await Person.withTwoFactor(server);
  for (let round = 0; round < 5; round++) {
    server.clock.advance(47_000);
    const now = `@${Math.floor(server.clock.now() / 1000)}`;
    const code = execFileSync('oathtool', ['--totp', '-b', '-N', now, ada.secret]).toString();
    expect(await ada.logInWithCode(code)).toMatchObject({ state: 'admitted' });
  }
});

test('the wait starts at the fifth wrong code, doubles, and never passes a day', () => {
  const waits = [4, 5, 6, 7, 17, 5000].map((failures) => waitAfter(failures, WRONG_CODES));
  expect(waits).toEqual([0, 30_000, 60_000, 120_000, DAY, DAY]);
});

test('an IPv6 client counts as one across its /64, and a mapped address as its IPv4 one', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:DB8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
  expect(networkOf('192.0.2.1')).not.toBe(networkOf('192.0.2.2'));
});
