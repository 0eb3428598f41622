// A decryptor for docs/format.md. It imports nothing of the project's and no libsodium, so it opens
// only what that page describes.
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hsalsa, xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { blake2b } from '@noble/hashes/blake2.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const SEALED_CHUNK = 524_328;
const { encode: b64, decode: unb64 } = base64urlnopad;

export interface Listed {
  id: string;
  record: string;
  signature: string;
  wrap: string;
  keyVersion: number;
}

export function ctx(...parts: (string | number)[]): Uint8Array {
  return utf8ToBytes(`keepsake/1/${parts.join('/')}`);
}

export function unbox(key: Uint8Array, context: Uint8Array, box: Uint8Array | string): Uint8Array {
  const bytes = typeof box === 'string' ? unb64(box) : box;
  return xchacha20poly1305(key, bytes.subarray(0, 24), context).decrypt(bytes.subarray(24));
}

function unboxJson(key: Uint8Array, context: Uint8Array, box: string) {
  return JSON.parse(new TextDecoder().decode(unbox(key, context, box)));
}

export function kdf(key: Uint8Array, n: number, label: string): Uint8Array {
  const salt = concatBytes(Uint8Array.of(n), new Uint8Array(15));
  const personalization = concatBytes(utf8ToBytes(label), new Uint8Array(8));
  return blake2b(new Uint8Array(), { dkLen: 32, key, salt, personalization });
}

function unseal(privateKey: Uint8Array, sealed: Uint8Array): Uint8Array {
  const sender = sealed.subarray(0, 32);
  const nonce = blake2b(concatBytes(sender, x25519.getPublicKey(privateKey)), { dkLen: 24 });
  const words = (bytes: Uint8Array) => new Uint32Array(bytes.slice().buffer);
  const shared = x25519.getSharedSecret(privateKey, sender);
  const key = new Uint32Array(8);
  hsalsa(words(utf8ToBytes('expand 32-byte k')), words(shared), new Uint32Array(4), key);
  return xsalsa20poly1305(new Uint8Array(key.buffer), nonce).decrypt(sealed.subarray(32));
}

function checkSignature(signature: string, text: Uint8Array, publicKey: Uint8Array): void {
  if (!ed25519.verify(unb64(signature), text, publicKey)) throw new Error('Bad signature');
}

export function account(accountId: string, master: Uint8Array, wrappedSeeds: string) {
  const hashKey = kdf(master, 1, 'ksmaster');
  const seeds = unbox(master, ctx('key-pairs', accountId), wrappedSeeds);
  const hashed = (text: Uint8Array) => blake2b(text, { dkLen: 32, key: hashKey });
  return {
    accountId,
    master,
    libraryKey: kdf(master, 2, 'ksmaster'),
    libraryId: bytesToHex(hashed(ctx('id', 'library')).subarray(0, 16)),
    sealingSecret: sha512(seeds.subarray(0, 32)).subarray(0, 32),
    signingKey: ed25519.getPublicKey(seeds.subarray(32)),
    duplicateHash: (contentHash: string) => b64(hashed(ctx('hash', 'content', contentHash))),
  };
}
type Account = ReturnType<typeof account>;

export function file(
  collection: { id: string; key: Uint8Array },
  itemId: string,
  listed: Listed,
  authorKey: Uint8Array,
) {
  const { id, keyVersion } = listed;
  const digest = b64(blake2b(utf8ToBytes(listed.record), { dkLen: 32 }));
  checkSignature(listed.signature, ctx('file-author', itemId, id, digest), authorKey);
  const wrapContext = ctx('file-key', collection.id, keyVersion, itemId, id, digest);
  const key = unbox(collection.key, wrapContext, listed.wrap);
  return { id, key, record: unboxJson(key, ctx('file', itemId, id), listed.record) };
}

export function content(
  { id, key, record }: ReturnType<typeof file>,
  sealed: Uint8Array,
): Uint8Array {
  const count = Math.ceil(record.size / 524_288);
  const chunks = Array.from({ length: count }, (_, i) => {
    const chunk = sealed.subarray(i * SEALED_CHUNK, (i + 1) * SEALED_CHUNK);
    return unbox(key, ctx('chunk', id, i, i === count - 1 ? 'last' : 'more'), chunk);
  });
  const hash = b64(sha256(concatBytes(...chunks.map((chunk) => sha256(chunk)))));
  if (hash !== record.contentHash) throw new Error('Wrong content hash');
  return concatBytes(...chunks);
}

export function itemRecord(
  owner: Account,
  kind: 'item' | 'tombstone',
  itemId: string,
  revision: number,
  box: string,
) {
  return unboxJson(owner.libraryKey, ctx(kind, itemId, revision), box);
}

/** `keys[v]` is key version `v`. */
export function collection(
  reader: Account,
  signed: { record: string; signature: string },
  ownerKey: Uint8Array,
) {
  checkSignature(signed.signature, ctx('collection', signed.record), ownerKey);
  const { id, keyVersion, revision, ...record } = JSON.parse(signed.record);
  const member = record.members.find((one: { id: string }) => one.id === reader.accountId);
  const keys: Uint8Array[] = [];
  keys[keyVersion] = member
    ? unseal(reader.sealingSecret, unb64(member.key))
    : unbox(reader.master, ctx('collection-key', id, keyVersion), record.ownerKey);
  for (let v = keyVersion - 1; v > 0; v--) {
    keys[v] = unbox(keys[v + 1]!, ctx('earlier-key', id, v), record.earlierKeys[v - 1]);
  }
  const detailsContext = ctx('collection-details', id, keyVersion, revision);
  return { id, keys, details: unboxJson(keys[keyVersion]!, detailsContext, record.details) };
}
