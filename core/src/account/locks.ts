import {
  KeepsakeError,
  PASSWORD_COST,
  SALT_BYTES,
  isSafeCost,
  type KeySettings,
  type PasswordLock,
  type PhraseLock,
} from '@keepsake/protocol';
import { open, orDamaged, seal } from '../crypto/box.ts';
import { context } from '../crypto/context.ts';
import type { CryptoPort, Sodium } from '../crypto/port.ts';

/** What a password or a phrase gives: one half for the server, and one that it never sees. */
export interface Opener {
  kind: 'password' | 'phrase';
  wrappingKey: Uint8Array;
  proof: string;
}

export type PasswordOpener = Opener & { settings: KeySettings };

interface Owner {
  accountId: string;
  master: Uint8Array;
}

const KDF_CONTEXTS = { password: 'kspasswd', phrase: 'ksphrase' } as const;

function split(sodium: Sodium, kind: Opener['kind'], secret: Uint8Array): Opener {
  return {
    kind,
    wrappingKey: sodium.deriveKey(secret, 1, KDF_CONTEXTS[kind]),
    proof: sodium.toBase64(sodium.deriveKey(secret, 2, KDF_CONTEXTS[kind])),
  };
}

export function newKeySettings(sodium: Sodium): KeySettings {
  return { salt: sodium.toBase64(sodium.random(SALT_BYTES)), ...PASSWORD_COST };
}

export async function passwordOpener(
  crypto: Pick<CryptoPort, 'sodium' | 'stretchPassword'>,
  password: string,
  { salt, passes, memoryBytes }: KeySettings,
): Promise<PasswordOpener> {
  const cost = { passes, memoryBytes };
  if (!isSafeCost(cost)) throw new KeepsakeError('unsafe_key_settings');
  const secret = await crypto.stretchPassword(
    new TextEncoder().encode(password.normalize('NFC')),
    orDamaged(() => crypto.sodium.fromBase64(salt)),
    cost,
  );
  return { ...split(crypto.sodium, 'password', secret), settings: { salt, ...cost } };
}

/** A phrase is 256 random bits, so it needs no stretching. */
export function phraseOpener(sodium: Sodium, entropy: Uint8Array): Opener {
  return split(sodium, 'phrase', entropy);
}

export function wrapMaster(sodium: Sodium, opener: Opener, { accountId, master }: Owner): string {
  return seal(sodium, master, context('master-key', opener.kind, accountId), opener.wrappingKey);
}

export function unwrapMaster(
  sodium: Sodium,
  opener: Opener,
  { accountId, wrappedMaster }: { accountId: string; wrappedMaster: string },
): Uint8Array {
  const purpose = context('master-key', opener.kind, accountId);
  return open(sodium, wrappedMaster, purpose, opener.wrappingKey);
}

export function passwordLock(sodium: Sodium, opener: PasswordOpener, owner: Owner): PasswordLock {
  const wrappedMaster = wrapMaster(sodium, opener, owner);
  return { ...opener.settings, loginKey: opener.proof, wrappedMaster };
}

export function phraseLock(sodium: Sodium, entropy: Uint8Array, owner: Owner): PhraseLock {
  const opener = phraseOpener(sodium, entropy);
  return { recoveryProof: opener.proof, wrappedMaster: wrapMaster(sodium, opener, owner) };
}
