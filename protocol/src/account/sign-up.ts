import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';
import { passwordLock, phraseLock, secret, wrappedSeeds } from './locks.ts';

const applicant = z.object({ email: field.email, invitation: z.string().max(100).optional() });
export type Applicant = z.output<typeof applicant>;

/**
 * Gives any refusal that `signUp` would, before the user has written down a phrase. Where sign-up
 * is open to proved addresses, a call without an invitation mails one and gives `address_unproved`.
 */
export const checkSignUp = route({
  method: 'POST',
  path: '/api/account/check-sign-up',
  summary: 'Says whether this address may sign up',
  access: 'public',
  input: applicant,
  output: field.nothing,
});

/** Repeating a sign-up whose reply was lost succeeds. */
export const signUp = route({
  method: 'POST',
  path: '/api/account/sign-up',
  summary: 'Creates an account and its first session',
  access: 'public',
  input: applicant.extend({
    accountId: field.id,
    password: passwordLock,
    phrase: phraseLock,
    wrappedSeeds,
    sealingKey: field.publicKey,
    signingKey: field.publicKey,
  }),
  output: z.object({ sessionId: field.id, token: secret }),
});
