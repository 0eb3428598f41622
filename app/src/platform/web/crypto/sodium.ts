import type { ChunkTools } from '@keepsake/core/crypto/chunks';
import type { Sha256, Sodium } from '@keepsake/core/crypto/port';
import lib from 'libsodium-wrappers-sumo';
import { directCalls } from './direct';

const KEY_BYTES = 32;
/** The most that `getRandomValues` gives at once. */
const RANDOM_BYTES = 65_536;

const sha256: Sha256 = async (bytes) =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>));

/** The wrappers throw where libsodium returns a refusal. */
function orNull<Result>(call: () => Result): Result | null {
  try {
    return call();
  } catch {
    return null;
  }
}

interface NativeBase64 {
  toBase64?(options: object): string;
  fromBase64?(text: string, options: object): Uint8Array;
}
const BASE64URL = { alphabet: 'base64url', omitPadding: true };

const sodium: Sodium = {
  random(length) {
    const bytes = new Uint8Array(length);
    for (let at = 0; at < length; at += RANDOM_BYTES) {
      crypto.getRandomValues(bytes.subarray(at, at + RANDOM_BYTES));
    }
    return bytes;
  },
  ...directCalls,
  deriveKey: (key, subkeyId, context) =>
    lib.crypto_kdf_derive_from_key(KEY_BYTES, subkeyId, context, key),
  sealingKeyPair: (seed) => lib.crypto_box_seed_keypair(seed),
  sealTo: (plain, publicKey) => lib.crypto_box_seal(plain, publicKey),
  openSealed: (sealed, pair) =>
    orNull(() => lib.crypto_box_seal_open(sealed, pair.publicKey, pair.privateKey)),
  signingKeyPair: (seed) => lib.crypto_sign_seed_keypair(seed),
  sign: (text, privateKey) => lib.crypto_sign_detached(text, privateKey),
  verify: (signature, text, publicKey) =>
    orNull(() => lib.crypto_sign_verify_detached(signature, text, publicKey)) === true,
  // Syncing decodes several records an item, so the browser's own codec is used where it has one.
  toBase64: (bytes) => (bytes as NativeBase64).toBase64?.(BASE64URL) ?? lib.to_base64(bytes),
  fromBase64: (text) =>
    (Uint8Array as NativeBase64).fromBase64?.(text, BASE64URL) ?? lib.from_base64(text),
};

export async function loadTools(): Promise<ChunkTools> {
  await lib.ready;
  return { sodium, sha256, allocate: (length) => new Uint8Array(length) };
}
