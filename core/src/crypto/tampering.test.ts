import { CHUNK_BYTES, SEAL_OVERHEAD, chunkCount, splitRun } from '@keepsake/protocol';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCrypto } from '../../../desktop/src/host/crypto/index.ts';
import { openAccountKeys } from './account-keys.ts';
import { openCollection } from './collection-record.ts';
import { ContentHasher } from './content-hash.ts';
import { fileRecord, libraryKeyOf, openFile, sealFile } from './file-record.ts';
import { openItem, openTombstone } from './item-record.ts';
import { ACCOUNT_ID, ALBUM_ID, FILE_ID, FILE_KEY, ITEM_ID, MASTER_KEY } from './testing/samples.ts';
import { pattern, wholeFile } from './testing/samples.ts';
import vectors from './testing/vectors.json' with { type: 'json' };

const SEALED_CHUNK = CHUNK_BYTES + SEAL_OVERHEAD;
const OTHER_ID = '0d'.repeat(16);
const DAMAGED = expect.objectContaining({ code: 'damaged' });
const FEW = { seed: 20_270_106, numRuns: 60 };
const MANY = { ...FEW, numRuns: 300 };

const crypto = createCrypto({ bytesBeforeThreads: Infinity });
const { sodium } = crypto;
const keys = openAccountKeys(sodium, ACCOUNT_ID, MASTER_KEY, vectors.account.wrappedSeeds);
const library = libraryKeyOf(keys);
const source = pattern(4 * CHUNK_BYTES);

/** Sizes at and around the edges of chunks, and between them. */
const fileSize = fc.oneof(
  fc.integer({ min: 1, max: source.length }),
  fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: -1, max: 1 }))
    .map(([chunks, off]) => chunks * CHUNK_BYTES + off),
);

async function sealed(size: number, fileId: string = FILE_ID): Promise<Uint8Array> {
  return (await crypto.sealRun({ ...wholeFile(source.slice(0, size), size), fileId })).bytes;
}

function chunksOf(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / SEALED_CHUNK) }, (_, n) =>
    bytes.subarray(n * SEALED_CHUNK, (n + 1) * SEALED_CHUNK),
  );
}

/** Whether the chunks open as a file of the very size that they would make up. */
async function opens(chunks: Uint8Array[]): Promise<boolean> {
  const bytes = new Uint8Array(Buffer.concat(chunks));
  const size = Math.max(1, bytes.length - chunks.length * SEAL_OVERHEAD);
  return (await crypto.openRun(wholeFile(bytes, size))) !== null;
}

function flip(bytes: Uint8Array, bit: number): Uint8Array {
  bytes[(bit >>> 3) % bytes.length]! ^= 1 << (bit & 7);
  return bytes;
}

/** Flips a bit of base64url text, cuts it short or lengthens it. */
const harm = fc.oneof(
  fc.nat().map((bit) => (text: string) => sodium.toBase64(flip(sodium.fromBase64(text), bit))),
  fc.nat().map((at) => (text: string) => text.slice(0, at % text.length)),
  fc.string({ minLength: 1 }).map((more) => (text: string) => text + more),
);

describe('a file’s content', () => {
  it('comes back whole and with one hash, however it is split into runs', () =>
    fc.assert(
      fc.asyncProperty(fileSize, fc.integer({ min: 1, max: 3 }), async (size, most) => {
        const hashers = [new ContentHasher(crypto, size), new ContentHasher(crypto, size)] as const;
        const pieces: Uint8Array[] = [];
        for (const run of splitRun({ first: 0, count: chunkCount(size) }, most).reverse()) {
          const end = Math.min(size, (run.first + run.count) * CHUNK_BYTES);
          const plain = source.slice(run.first * CHUNK_BYTES, end);
          const { bytes, digests } = await crypto.sealRun({ ...wholeFile(plain, size), ...run });
          hashers[0].add(run.first, digests);
          pieces.unshift(bytes);
        }
        const opened = await crypto.openRun(wholeFile(Buffer.concat(pieces), size));
        hashers[1].add(0, opened!.digests);
        expect(Buffer.compare(opened!.bytes, source.subarray(0, size))).toBe(0);
        expect(await hashers[0].finish()).toBe(await hashers[1].finish());
        expect(await opens(chunksOf(Buffer.concat(pieces)))).toBe(true);
      }),
      FEW,
    ));

  it('does not open with any bit flipped', () =>
    fc.assert(
      fc.asyncProperty(fileSize, fc.nat(), async (size, bit) => {
        return !(await opens(chunksOf(flip(await sealed(size), bit))));
      }),
      FEW,
    ));

  it('does not open as a shorter file when it is cut', () =>
    fc.assert(
      fc.asyncProperty(fileSize, fc.nat(), async (size, at) => {
        const bytes = await sealed(size);
        return !(await opens(chunksOf(bytes.subarray(0, at % bytes.length))));
      }),
      FEW,
    ));

  it('does not open with chunks reordered, repeated, dropped or added', async () => {
    const chunks = chunksOf(await sealed(3 * CHUNK_BYTES));
    const order = fc.oneof(
      fc.array(fc.nat(2), { minLength: 1, maxLength: 4 }),
      fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
    );
    await fc.assert(
      fc.asyncProperty(order, async (picked) => {
        return (await opens(picked.map((n) => chunks[n]!))) === (picked.join() === '0,1,2');
      }),
      { ...FEW, examples: [[[0, 1, 2]], [[0, 1]], [[1, 0, 2]], [[0, 1, 2, 2]]] },
    );
  });

  it('does not open with a chunk of another file, even one with the same key and bytes', () =>
    fc.assert(
      fc.asyncProperty(fileSize, fc.nat(), async (size, at) => {
        const chunks = chunksOf(await sealed(size));
        chunks[at % chunks.length] = chunksOf(await sealed(size, OTHER_ID))[at % chunks.length]!;
        return !(await opens(chunks));
      }),
      FEW,
    ));
});

describe('records and wraps', () => {
  const listed = vectors.file.sealed;
  const record = fileRecord.parse(vectors.file.plain);
  const author = keys.signing.publicKey;
  const parts = ['record', 'wrap', 'signature'] as const;

  it('of a file count as damaged when flipped, cut or lengthened', () =>
    fc.assert(
      fc.property(fc.constantFrom(...parts), harm, (part, change) => {
        const changed = { ...listed, [part]: change(listed[part]) };
        expect(() => openFile(sodium, ITEM_ID, changed, library, author)).toThrow(DAMAGED);
      }),
      MANY,
    ));

  it('of one file cannot be swapped with another’s, even under the same file key', () =>
    fc.assert(
      fc.property(
        fc.constantFrom(FILE_ID, OTHER_ID),
        fc.constantFrom(ITEM_ID, OTHER_ID),
        fc.subarray(['record', 'wrap'] as ('record' | 'wrap')[], { minLength: 1 }),
        (id, itemId, swapped) => {
          fc.pre(id !== FILE_ID || itemId !== ITEM_ID || swapped.length < 2);
          const other = sealFile(sodium, keys, { id, itemId, key: FILE_KEY, record });
          const mixed = {
            ...listed,
            ...Object.fromEntries(swapped.map((part) => [part, other[part]])),
          };
          expect(() => openFile(sodium, ITEM_ID, mixed, library)).toThrow(DAMAGED);
        },
      ),
      FEW,
    ));

  it('do not open for another collection, key version or author', () => {
    expect(openFile(sodium, ITEM_ID, listed, library, author).record).toEqual(record);
    for (const under of [
      { ...library, collectionId: ALBUM_ID },
      { ...library, version: 2 },
    ]) {
      expect(() => openFile(sodium, ITEM_ID, listed, under)).toThrow(DAMAGED);
    }
    const stranger = sodium.signingKeyPair(pattern(32)).publicKey;
    expect(() => openFile(sodium, ITEM_ID, listed, library, stranger)).toThrow(DAMAGED);
  });

  it('of an item cannot be changed, replayed, moved or passed off as its tombstone', async () => {
    const { revision, record: box } = vectors.item.sealed;
    const item = { id: ITEM_ID, revision };
    await fc.assert(
      fc.property(harm, (change) => {
        expect(() => openItem(sodium, keys, item, change(box))).toThrow(DAMAGED);
      }),
      MANY,
    );
    expect(() => openItem(sodium, keys, { ...item, revision: revision + 1 }, box)).toThrow(DAMAGED);
    expect(() => openItem(sodium, keys, { ...item, id: OTHER_ID }, box)).toThrow(DAMAGED);
    expect(() => openItem(sodium, keys, item, vectors.item.sealed.tombstone)).toThrow(DAMAGED);
    expect(() => openTombstone(sodium, keys, item, box)).toThrow(DAMAGED);
  });

  it('of an album count as damaged when any character changes', () =>
    fc.assert(
      fc.property(fc.nat(), (bit) => {
        const { record: text, signature } = vectors.album.signed;
        const changed = new TextDecoder().decode(flip(new TextEncoder().encode(text), bit));
        const signed = { record: changed, signature };
        expect(() => openCollection(sodium, keys, signed, author)).toThrow(DAMAGED);
      }),
      MANY,
    ));
});
