import { CHUNK_BYTES, SEAL_OVERHEAD } from '@keepsake/protocol';
import { fails, same, type Check } from '../../ports/testing/check.ts';
import { newWrappedSeeds, openAccountKeys, type AccountKeys } from '../account-keys.ts';
import { openChunks, sealChunks, type ChunkTools } from '../chunks.ts';
import { openCollection } from '../collection-record.ts';
import { ContentHasher } from '../content-hash.ts';
import { fileRecord, keyedHash, libraryKeyOf, openFile, sealFile } from '../file-record.ts';
import { openItem, sealItem } from '../item-record.ts';
import type { CryptoPort, Sodium } from '../port.ts';
import { ACCOUNT_ID, FILE_ID, FILE_KEY, FILE_SIZE, ITEM_ID, MASTER_KEY } from './samples.ts';
import { MEMBER_ID, MEMBER_MASTER_KEY, pattern, predictable, wholeFile } from './samples.ts';
import vectors from './vectors.json' with { type: 'json' };

function ownerKeys(sodium: Sodium): AccountKeys {
  return openAccountKeys(sodium, ACCOUNT_ID, MASTER_KEY, vectors.account.wrappedSeeds);
}

function toolsOf(crypto: CryptoPort): ChunkTools {
  return {
    sodium: predictable(crypto.sodium),
    sha256: (bytes) => crypto.sha256(bytes),
    allocate: (length) => new Uint8Array(length),
  };
}

async function sealedSample(crypto: CryptoPort): Promise<Uint8Array> {
  return (await sealChunks(toolsOf(crypto), wholeFile(pattern(FILE_SIZE)))).bytes;
}

async function contentHash(crypto: CryptoPort, digests: Uint8Array): Promise<string> {
  const hasher = new ContentHasher(crypto, FILE_SIZE);
  hasher.add(0, digests);
  return hasher.finish();
}

/** The same bytes, in the middle of a larger buffer. */
function asView(bytes: Uint8Array): Uint8Array {
  const larger = new Uint8Array(bytes.length + 10).fill(7);
  larger.set(bytes, 3);
  return larger.subarray(3, 3 + bytes.length);
}

/** Holds a host's crypto to the stored format. The vectors never change. */
export const cryptoChecks: Check<CryptoPort>[] = [
  {
    name: 'stretches a password to the known secret',
    async run(crypto) {
      const { text, salt, stretched, passes, memoryBytes } = vectors.password;
      const password = asView(new TextEncoder().encode(text));
      const cost = { passes, memoryBytes };
      const secret = await crypto.stretchPassword(password, crypto.sodium.fromBase64(salt), cost);
      same(crypto.sodium.toBase64(secret), stretched);
    },
  },
  {
    name: 'derives the known keys of an account',
    async run({ sodium }) {
      const keys = ownerKeys(sodium);
      const found = {
        wrappedSeeds: newWrappedSeeds(predictable(sodium), ACCOUNT_ID, MASTER_KEY),
        sealingKey: sodium.toBase64(keys.sealing.publicKey),
        signingKey: sodium.toBase64(keys.signing.publicKey),
        hashKey: sodium.toBase64(keys.hashKey),
        libraryKey: sodium.toBase64(keys.libraryKey),
        libraryId: keys.libraryId,
      };
      same(found, vectors.account);
    },
  },
  {
    name: 'seals, signs, wraps and opens the known file record',
    async run({ sodium }) {
      const keys = ownerKeys(sodium);
      const record = fileRecord.parse(vectors.file.plain);
      // Sealed from the vector itself, whose order of fields is part of the expected bytes.
      const file = {
        id: FILE_ID,
        itemId: ITEM_ID,
        key: FILE_KEY,
        record: vectors.file.plain as typeof record,
      };
      same(sealFile(predictable(sodium), keys, file), vectors.file.sealed);
      same(keyedHash(sodium, keys, ITEM_ID, record), vectors.file.keyedHash);
      const author = keys.signing.publicKey;
      same(
        openFile(sodium, ITEM_ID, vectors.file.sealed, libraryKeyOf(keys), author).record,
        record,
      );
    },
  },
  {
    name: 'seals and opens the known item record and tombstone',
    async run({ sodium }) {
      const keys = ownerKeys(sodium);
      const { plain, sealed } = vectors.item;
      const revision = { id: ITEM_ID, revision: sealed.revision };
      const files = [{ contentHash: vectors.content.contentHash, size: FILE_SIZE }];
      same(sealItem(predictable(sodium), keys, revision, plain, files), sealed);
      same(openItem(sodium, keys, revision, sealed.record), plain);
    },
  },
  {
    name: 'opens the known album, as its owner and as a member',
    async run({ sodium }) {
      const { signed, memberSeeds, name } = vectors.album;
      const owner = ownerKeys(sodium);
      const member = openAccountKeys(sodium, MEMBER_ID, MEMBER_MASTER_KEY, memberSeeds);
      for (const reader of [owner, member]) {
        const { keys, details } = openCollection(sodium, reader, signed, owner.signing.publicKey);
        same([details.name, keys.map((key) => sodium.toBase64(key))], [name, vectors.album.keys]);
      }
      await fails(
        () => openCollection(sodium, member, signed, member.signing.publicKey),
        'a forgery',
      );
    },
  },
  {
    name: 'opens a sealed box for its recipient only',
    async run({ sodium }) {
      const [ours, theirs] = [
        sodium.sealingKeyPair(pattern(32)),
        sodium.sealingKeyPair(pattern(32, 1)),
      ];
      const box = sodium.sealTo(asView(FILE_KEY), asView(ours.publicKey));
      same(sodium.openSealed(asView(box), ours), FILE_KEY);
      same(
        [sodium.openSealed(box, theirs), sodium.openSealed(box.slice(0, 9), ours)],
        [null, null],
      );
    },
  },
  {
    name: 'writes base64url without padding, and gives fresh randomness',
    async run({ sodium }) {
      same(sodium.toBase64(asView(Uint8Array.of(251, 255, 254, 1))), '-__-AQ');
      same(sodium.fromBase64('-__-AQ'), Uint8Array.of(251, 255, 254, 1));
      same(new Set([1, 2, 3].map(() => sodium.toBase64(sodium.random(24)))).size, 3);
    },
  },
  {
    name: 'seals and opens the known chunks',
    async run(crypto) {
      const { sodium } = crypto;
      const sealed = await sealedSample(crypto);
      same(sodium.toBase64(await crypto.sha256(asView(sealed))), vectors.content.sealedSha256);
      const opened = await crypto.openRun(wholeFile(sealed));
      same(opened?.bytes, pattern(FILE_SIZE));
      same(await contentHash(crypto, opened!.digests), vectors.content.contentHash);
      const tiny = wholeFile(sodium.fromBase64(vectors.content.fiveBytesSealed), 5);
      same((await crypto.openRun(tiny))?.bytes, pattern(5));
    },
  },
  {
    name: 'hashes a run and gives its bytes back',
    async run(crypto) {
      const { bytes, digests } = await crypto.digestRun(pattern(FILE_SIZE));
      same(bytes, pattern(FILE_SIZE));
      same(await contentHash(crypto, digests), vectors.content.contentHash);
    },
  },
  {
    name: 'seals runs at once, each under fresh nonces',
    async run(crypto) {
      const runs = await Promise.all(
        [1, 2, 3].map(() => crypto.sealRun(wholeFile(pattern(FILE_SIZE)))),
      );
      const nonces = new Set<string>();
      for (const { bytes, digests } of runs) {
        for (const at of [0, CHUNK_BYTES + SEAL_OVERHEAD])
          nonces.add(bytes.subarray(at, at + 24).join());
        same(await contentHash(crypto, digests), vectors.content.contentHash);
        same((await openChunks(toolsOf(crypto), wholeFile(bytes)))?.bytes, pattern(FILE_SIZE));
      }
      same(nonces.size, 6, 'the number of different nonces');
    },
  },
  {
    name: 'reads only the bytes of a view, and leaves it intact',
    async run(crypto) {
      const [plain, key] = [asView(pattern(FILE_SIZE)), asView(FILE_KEY)];
      same(
        await contentHash(crypto, (await crypto.digestRun(plain)).digests),
        vectors.content.contentHash,
      );
      const sealed = asView((await crypto.sealRun({ ...wholeFile(plain), key })).bytes);
      same((await crypto.openRun(wholeFile(sealed)))?.bytes, pattern(FILE_SIZE));
      same(
        [plain, key, sealed.length],
        [pattern(FILE_SIZE), FILE_KEY, FILE_SIZE + 2 * SEAL_OVERHEAD],
      );
    },
  },
  {
    name: 'refuses a run that is changed, cut, moved or another file’s',
    async run(crypto) {
      const sealed = await sealedSample(crypto);
      const firstChunk = (): Uint8Array => sealed.slice(0, CHUNK_BYTES + SEAL_OVERHEAD);
      const flipped = sealed.slice();
      flipped[sealed.length - 30]! ^= 1;
      const jobs = [
        wholeFile(flipped),
        wholeFile(sealed.slice(0, -1)),
        wholeFile(sealed.slice(0, 10)),
        wholeFile(firstChunk(), CHUNK_BYTES),
        { ...wholeFile(firstChunk(), 3 * CHUNK_BYTES), first: 1, count: 1 },
        { ...wholeFile(sealed.slice()), fileId: ITEM_ID },
      ];
      for (const [n, job] of jobs.entries()) same(await crypto.openRun(job), null, `run ${n}`);
    },
  },
  {
    name: 'fails a run whose bytes do not fill it, and works on afterwards',
    async run(crypto) {
      await fails(() => crypto.sealRun(wholeFile(pattern(FILE_SIZE - 1))), 'a short run');
      same((await crypto.sealRun(wholeFile(pattern(FILE_SIZE)))).digests.length, 64);
    },
  },
];
