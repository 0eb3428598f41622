import type { KeyPair, Sodium } from '@keepsake/core/crypto/port';
import * as native from 'react-native-libsodium';

const TAG_BYTES = 16;
const SEALED_BOX_OVERHEAD = 48;

/**
 * The library copies a view with `slice()`. On a `Buffer` that does not copy, and it would then use
 * the whole backing buffer.
 */
export function plain(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  return new Uint8Array(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
}

function pair({ publicKey, privateKey }: KeyPair): KeyPair {
  return { publicKey, privateKey };
}

/** The native calls throw on anything that does not authenticate. */
function orNull<T>(open: () => T): T | null {
  try {
    return open();
  } catch {
    return null;
  }
}

// The native side subtracts overheads from unsigned lengths unchecked, so lengths are checked here.
export const sodium: Sodium = {
  random: (length) => native.randombytes_buf(length),
  encrypt(out, message, context, nonce, key) {
    out.set(
      native.crypto_aead_xchacha20poly1305_ietf_encrypt(
        plain(message),
        context,
        null,
        plain(nonce),
        plain(key),
      ),
    );
  },
  decrypt(out, cipher, context, nonce, key) {
    if (cipher.length !== out.length + TAG_BYTES) return false;
    const message = orNull(() =>
      native.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        plain(cipher),
        context,
        plain(nonce),
        plain(key),
      ),
    );
    if (message) out.set(message);
    return message !== null;
  },
  deriveKey: (key, subkeyId, context) =>
    native.crypto_kdf_derive_from_key(32, subkeyId, context, plain(key)),
  hash: (text, key) => native.crypto_generichash(32, text, key ? plain(key) : null),
  sealingKeyPair: (seed) => pair(native.crypto_box_seed_keypair(plain(seed))),
  sealTo: (message, publicKey) => native.crypto_box_seal(plain(message), plain(publicKey)),
  openSealed(sealed, { publicKey, privateKey }) {
    if (sealed.length < SEALED_BOX_OVERHEAD) return null;
    return orNull(() =>
      native.crypto_box_seal_open(plain(sealed), plain(publicKey), plain(privateKey)),
    );
  },
  signingKeyPair: (seed) => pair(native.crypto_sign_seed_keypair(plain(seed))),
  sign: (text, privateKey) => native.crypto_sign_detached(text, plain(privateKey)),
  verify: (signature, text, publicKey) =>
    signature.length === 64 &&
    publicKey.length === 32 &&
    native.crypto_sign_verify_detached(plain(signature), text, plain(publicKey)),
  toBase64: (bytes) => native.to_base64(plain(bytes)),
  fromBase64: (text) => native.from_base64(text),
};
