import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';
import { sealedName, secret } from './locks.ts';
import { passkeyCreation, passkeyReply } from './webauthn.ts';

const ticketed = z.object({ ticket: secret });
const backupCodes = z.object({ backupCodes: z.array(z.string().regex(/^[0-9A-Z-]{12,40}$/)) });

/** Nothing changes until `confirmTotp`, so an earlier authenticator keeps working till then. */
export const beginTotp = route({
  method: 'POST',
  path: '/api/account/totp/begin',
  summary: 'Makes a secret for a first or a new authenticator',
  access: 'session',
  input: ticketed,
  output: z.object({ secret: z.string().regex(/^[A-Z2-7]{32}$/) }),
});

export const confirmTotp = route({
  method: 'POST',
  path: '/api/account/totp/confirm',
  summary: 'Turns two-factor on with the new authenticator, and ends the other sessions',
  access: 'session',
  input: z.object({ code: z.string().max(100) }),
  output: backupCodes,
});

export const disableTwoFactor = route({
  method: 'POST',
  path: '/api/account/two-factor/disable',
  summary: 'Removes the authenticator, the backup codes and the passkeys',
  access: 'session',
  input: ticketed,
  output: field.nothing,
});

export const renewBackupCodes = route({
  method: 'POST',
  path: '/api/account/backup-codes/renew',
  summary: 'Replaces all backup codes',
  access: 'session',
  input: ticketed,
  output: backupCodes,
});

export const beginPasskey = route({
  method: 'POST',
  path: '/api/account/passkeys/begin',
  summary: 'Starts to add a passkey',
  access: 'session',
  input: ticketed,
  output: z.object({ options: passkeyCreation }),
});

export const addPasskey = route({
  method: 'POST',
  path: '/api/account/passkeys/add',
  summary: 'Adds the passkey that the browser made',
  access: 'session',
  input: z.object({ id: field.id, name: sealedName, passkey: passkeyReply }),
  output: field.nothing,
});

export const removePasskey = route({
  method: 'POST',
  path: '/api/account/passkeys/remove',
  summary: 'Removes a passkey',
  access: 'session',
  input: ticketed.extend({ id: field.id }),
  output: field.nothing,
});
