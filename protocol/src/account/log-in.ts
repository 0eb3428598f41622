import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';
import { keySettings, secret, wrappedSeeds } from './locks.ts';
import { passkeyReply, passkeyRequest } from './webauthn.ts';

/** An address without an account gets settings that look the same and never change. */
export const fetchSalt = route({
  method: 'POST',
  path: '/api/account/salt',
  summary: "Gives the salt and cost for an address's password",
  access: 'public',
  input: z.object({ email: field.email }),
  output: keySettings,
});

/** The password, the phrase, or both. Every one that is given must be right. */
const knowledge = z.object({ loginKey: secret.optional(), recoveryProof: secret.optional() });
export type Knowledge = z.output<typeof knowledge>;

function givesAny({ loginKey, recoveryProof }: Knowledge): boolean {
  return loginKey !== undefined || recoveryProof !== undefined;
}

const secondFactor = z.union([
  /** An authenticator's code or a backup code. */
  z.object({ code: z.string().max(100) }),
  z.object({ passkey: passkeyReply }),
]);
export type SecondFactor = z.output<typeof secondFactor>;

const challenged = z.object({
  state: z.literal('challenged'),
  /** Good for one second factor, for a few minutes, and for nothing else. */
  challenge: secret,
  /** Above zero while codes are refused after too many wrong ones. */
  retryAfterSeconds: field.count,
  passkey: passkeyRequest.nullable(),
});
export type Challenged = z.output<typeof challenged>;

const answer = z.object({ challenge: secret, factor: secondFactor });

const admitted = z.object({
  state: z.literal('admitted'),
  accountId: field.id,
  sessionId: field.id,
  token: secret,
  /** Under the password's key if the password was given, and otherwise under the phrase's. */
  wrappedMaster: field.wrappedKey,
  wrappedSeeds,
  /** Fresh proof with which to set a password, for someone who came in without one. */
  ticket: secret.nullable(),
});
export type Admitted = z.output<typeof admitted>;

/** The password and the phrase together need no second factor, and turn two-factor off. */
export const logIn = route({
  method: 'POST',
  path: '/api/account/log-in',
  summary: 'Logs in, or asks for the second factor',
  access: 'public',
  input: knowledge.extend({ email: field.email }).refine(givesAny),
  output: z.discriminatedUnion('state', [admitted, challenged]),
});

export const finishLogIn = route({
  method: 'POST',
  path: '/api/account/log-in/second-factor',
  summary: 'Answers a log-in challenge',
  access: 'public',
  input: answer,
  output: admitted,
});

/** A ticket pays for one sensitive change, by the session that earned it, within a few minutes. */
const proved = z.object({ state: z.literal('proved'), ticket: secret });
export type Proved = z.output<typeof proved>;

export const prove = route({
  method: 'POST',
  path: '/api/account/prove',
  summary: 'Gives fresh proof, or asks for the second factor',
  access: 'session',
  input: knowledge.refine(givesAny),
  output: z.discriminatedUnion('state', [proved, challenged]),
});

export const finishProof = route({
  method: 'POST',
  path: '/api/account/prove/second-factor',
  summary: 'Answers the challenge of a fresh proof',
  access: 'session',
  input: answer,
  output: proved,
});

export const logOut = route({
  method: 'POST',
  path: '/api/account/log-out',
  summary: "Ends the caller's session",
  access: 'session',
  input: field.nothing,
  output: field.nothing,
});
