import { z } from 'zod';
import * as field from '../fields.ts';

export const SALT_BYTES = 16;

/** Argon2id's cost. It is fixed, so that an account made on any device opens on the weakest. */
export const PASSWORD_COST = { passes: 3, memoryBytes: 256 * 1024 * 1024 } as const;

export const keySettings = z.object({
  salt: field.bytes(SALT_BYTES),
  passes: z
    .int()
    .positive()
    .max(2 ** 31 - 1),
  memoryBytes: z.int().positive(),
});
export type KeySettings = z.output<typeof keySettings>;

/** Weaker settings would make guessing cheap, and absurd ones would hang the device. */
export function isSafeCost({ passes, memoryBytes }: Omit<KeySettings, 'salt'>): boolean {
  return (
    passes >= PASSWORD_COST.passes &&
    passes <= 16 &&
    memoryBytes >= PASSWORD_COST.memoryBytes &&
    memoryBytes <= 4 * PASSWORD_COST.memoryBytes
  );
}

/** A 256-bit value that proves something to the server, which keeps only its hash. */
export const secret = field.bytes(32);

/** All that the server is told about a password. */
export const passwordLock = keySettings
  .extend({ loginKey: secret, wrappedMaster: field.wrappedKey })
  .refine(isSafeCost);
export type PasswordLock = z.output<typeof passwordLock>;

/** All that the server is told about a recovery phrase. */
export const phraseLock = z.object({ recoveryProof: secret, wrappedMaster: field.wrappedKey });
export type PhraseLock = z.output<typeof phraseLock>;

/** Two 32-byte seeds with their nonce and tag. */
export const wrappedSeeds = field.bytes(104);

/** The name of a device or a passkey, sealed under the master key. */
export const sealedName = field.base64(1024);
