import { SALT_BYTES } from '@keepsake/protocol';
import { context } from '../crypto/context.ts';
import type { CryptoPort, KeyPair, Sodium } from '../crypto/port.ts';
import type { LinkAddress } from './address.ts';

const KDF_CONTEXT = 'kslinkey';
/** Lighter than an account's, for any guest's phone. Guessing needs the link as well as the server. */
const LINK_PASSWORD_COST = { passes: 2, memoryBytes: 64 * 1024 * 1024 };

type Holder = Pick<LinkAddress, 'id' | 'uploadKey'>;

/** From the link's seed, which only the owner has. */
export function uploadKeys(sodium: Sodium, seed: Uint8Array): KeyPair {
  return sodium.sealingKeyPair(sodium.deriveKey(seed, 1, KDF_CONTEXT));
}

/** Separate from the upload keys, so that a guest who may view cannot open what still waits. */
export function viewSeed(sodium: Sodium, seed: Uint8Array): Uint8Array {
  return sodium.deriveKey(seed, 2, KDF_CONTEXT);
}

export function memberKeys(
  sodium: Sodium,
  view: Uint8Array,
): { sealing: KeyPair; signing: KeyPair } {
  return {
    sealing: sodium.sealingKeyPair(sodium.deriveKey(view, 3, KDF_CONTEXT)),
    signing: sodium.signingKeyPair(sodium.deriveKey(view, 4, KDF_CONTEXT)),
  };
}

/** The server gets this in place of the upload key, so that it cannot put photos in an album. */
export function linkProof(sodium: Sodium, { id, uploadKey }: Holder): string {
  return sodium.toBase64(sodium.hash(context('link-proof', id), uploadKey));
}

/** Spaces around a password are dropped, since it is usually pasted from a message. */
export async function passwordProof(
  crypto: Pick<CryptoPort, 'sodium' | 'stretchPassword'>,
  { id, uploadKey }: Holder,
  password: string,
): Promise<string> {
  const { sodium } = crypto;
  const salt = sodium.hash(context('link-salt', id), uploadKey).slice(0, SALT_BYTES);
  const typed = new TextEncoder().encode(password.normalize('NFC').trim());
  return sodium.toBase64(await crypto.stretchPassword(typed, salt, LINK_PASSWORD_COST));
}
