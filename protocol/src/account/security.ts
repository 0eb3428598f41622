import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';
import { passwordLock, phraseLock, sealedName, secret } from './locks.ts';

export const securityEventKinds = [
  'signed_up',
  'logged_in',
  'logged_in_with_phrase',
  'wrong_codes',
  'backup_code_used',
  'password_changed',
  'phrase_replaced',
  'two_factor_on',
  'two_factor_off',
  'two_factor_reset',
  'two_factor_reset_by_operator',
  'authenticator_replaced',
  'backup_codes_renewed',
  'passkey_added',
  'passkey_removed',
  'device_signed_out',
] as const;
export type SecurityEventKind = (typeof securityEventKinds)[number];

export const readSecurity = route({
  method: 'GET',
  path: '/api/account/security',
  summary: "Lists the account's second factors, devices and recent security events",
  access: 'session',
  input: field.nothing,
  output: z.object({
    twoFactor: z.boolean(),
    backupCodesLeft: field.count,
    /** The host name at which a browser must open the app for passkeys to work. */
    passkeyHost: z.string(),
    passkeys: z.array(
      z.object({
        id: field.id,
        name: sealedName,
        createdAt: field.instant,
        lastUsedAt: field.instant.nullable(),
      }),
    ),
    devices: z.array(
      z.object({
        id: field.id,
        name: sealedName.nullable(),
        isCurrent: z.boolean(),
        createdAt: field.instant,
        lastSeenAt: field.instant,
      }),
    ),
    /** Newest first. A newer server may know kinds that this client does not. */
    events: z.array(
      z.object({ kind: z.string(), at: field.instant, address: z.string().nullable() }),
    ),
  }),
});

export const changePassword = route({
  method: 'POST',
  path: '/api/account/password',
  summary: 'Sets a new password, and ends the other sessions',
  access: 'session',
  input: z.object({ ticket: secret, password: passwordLock }),
  output: field.nothing,
});

export const replacePhrase = route({
  method: 'POST',
  path: '/api/account/phrase',
  summary: 'Sets a new recovery phrase',
  access: 'session',
  input: z.object({ ticket: secret, phrase: phraseLock }),
  output: field.nothing,
});

export const nameDevice = route({
  method: 'POST',
  path: '/api/account/devices/name',
  summary: "Stores the encrypted name of the caller's device",
  access: 'session',
  input: z.object({ name: sealedName }),
  output: field.nothing,
});

export const signOutDevice = route({
  method: 'POST',
  path: '/api/account/devices/sign-out',
  summary: "Ends one of the account's sessions",
  access: 'session',
  input: z.object({ id: field.id }),
  output: field.nothing,
});
