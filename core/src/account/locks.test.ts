import { createCrypto } from '@keepsake/desktop/host/crypto/index';
import { afterAll, expect, test } from 'vitest';
import { passwordOpener, phraseOpener, unwrapMaster, type Opener } from './locks.ts';
import { parsePhrase } from './phrase.ts';
import vectors from './testing/vectors.json' with { type: 'json' };

// The vectors come from other implementations: OpenSSL's Argon2id and Python's BLAKE2b.

const crypto = createCrypto();
const { sodium } = crypto;
const { accountId } = vectors;
const hex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');
afterAll(() => crypto.close());

function expectVector(opener: Opener): void {
  const { wrappingKey, proof, wrappedMaster } = vectors[opener.kind];
  expect([hex(opener.wrappingKey), opener.proof]).toEqual([wrappingKey, proof]);
  expect(hex(unwrapMaster(sodium, opener, { accountId, wrappedMaster }))).toBe(vectors.master);
}

test('a password gives the fixed keys however its accents are encoded, spaces and all', async () => {
  const decomposed = vectors.password.text.normalize('NFD');
  expect(decomposed).not.toBe(vectors.password.text);
  expectVector(await passwordOpener(crypto, decomposed, vectors.password));
});

test('a phrase gives the fixed keys', () => {
  expectVector(phraseOpener(sodium, parsePhrase(vectors.phrase.text)));
});

test('a wrap opens for no other account and no other purpose', () => {
  const opener = phraseOpener(sodium, parsePhrase(vectors.phrase.text));
  const { wrappedMaster } = vectors.phrase;
  expect(() => unwrapMaster(sodium, opener, { accountId: '0'.repeat(32), wrappedMaster })).toThrow(
    'damaged',
  );
  expect(() =>
    unwrapMaster(sodium, { ...opener, kind: 'password' }, { accountId, wrappedMaster }),
  ).toThrow('damaged');
});

test.each([{ passes: 2 }, { passes: 1000 }, { memoryBytes: 2 ** 27 }, { memoryBytes: 2 ** 36 }])(
  'a server that asks for %o is refused',
  async (cost) => {
    const opening = passwordOpener(crypto, 'secret', { ...vectors.password, ...cost });
    await expect(opening).rejects.toThrow('unsafe_key_settings');
  },
);
