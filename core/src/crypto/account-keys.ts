import { open, seal } from './box.ts';
import { context } from './context.ts';
import { derivedId } from './ids.ts';
import type { KeyPair, Sodium } from './port.ts';

export const KEY_BYTES = 32;

/** Everything that follows from an account's master key. */
export interface AccountKeys {
  accountId: string;
  master: Uint8Array;
  sealing: KeyPair;
  signing: KeyPair;
  /** Keys the hashes and derived ids that the server sees. */
  hashKey: Uint8Array;
  libraryId: string;
  /** Derived, so that no lost or replaced record can lock the owner out of their files. */
  libraryKey: Uint8Array;
}

/** Makes the seeds of both key pairs, wrapped by the master key for the server to keep. */
export function newWrappedSeeds(sodium: Sodium, accountId: string, master: Uint8Array): string {
  return seal(sodium, sodium.random(2 * KEY_BYTES), context('key-pairs', accountId), master);
}

export function openAccountKeys(
  sodium: Sodium,
  accountId: string,
  master: Uint8Array,
  wrappedSeeds: string,
): AccountKeys {
  const seeds = open(sodium, wrappedSeeds, context('key-pairs', accountId), master);
  const hashKey = sodium.deriveKey(master, 1, 'ksmaster');
  return {
    accountId,
    master,
    sealing: sodium.sealingKeyPair(seeds.slice(0, KEY_BYTES)),
    signing: sodium.signingKeyPair(seeds.slice(KEY_BYTES)),
    hashKey,
    libraryId: derivedId(sodium, hashKey, 'library'),
    libraryKey: sodium.deriveKey(master, 2, 'ksmaster'),
  };
}
