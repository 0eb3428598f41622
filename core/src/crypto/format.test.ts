import { describe, expect, it } from 'vitest';
import { createCrypto } from '../../../desktop/src/host/crypto/index.ts';
import * as samples from './testing/samples.ts';
import * as stranger from './testing/stranger.ts';
import vectors from './testing/vectors.json' with { type: 'json' };

const { ACCOUNT_ID, FILE_SIZE, ITEM_ID, MASTER_KEY, MEMBER_ID, MEMBER_MASTER_KEY } = samples;

describe('a decryptor that knows only the documented format', () => {
  const owner = stranger.account(ACCOUNT_ID, MASTER_KEY, vectors.account.wrappedSeeds);
  const library = { id: owner.libraryId, key: owner.libraryKey };
  const file = stranger.file(library, ITEM_ID, vectors.file.sealed, owner.signingKey);

  it('reads a file’s record, and works out the hash that the server sees', () => {
    expect(file.record).toEqual(vectors.file.plain);
    expect(owner.duplicateHash(file.record.contentHash)).toBe(vectors.file.keyedHash);
  });

  it('gets back the bytes of a file that was just sealed', async () => {
    const sealed = await createCrypto().sealRun(samples.wholeFile(samples.pattern(FILE_SIZE)));
    expect(Buffer.compare(stranger.content(file, sealed.bytes), samples.pattern(FILE_SIZE))).toBe(
      0,
    );
  });

  it('reads an item’s record and its tombstone', () => {
    const { revision, record, tombstone } = vectors.item.sealed;
    expect(stranger.itemRecord(owner, 'item', ITEM_ID, revision, record)).toEqual(
      vectors.item.plain,
    );
    expect(stranger.itemRecord(owner, 'tombstone', ITEM_ID, revision, tombstone)).toEqual({
      files: [{ contentHash: vectors.content.contentHash, size: FILE_SIZE }],
      assetTokens: [],
    });
  });

  it('opens a file under an album’s earlier key, as the owner and as a member', () => {
    const member = stranger.account(MEMBER_ID, MEMBER_MASTER_KEY, vectors.album.memberSeeds);
    for (const reader of [owner, member]) {
      const { id, keys, details } = stranger.collection(
        reader,
        vectors.album.signed,
        owner.signingKey,
      );
      const listed = { ...vectors.file.sealed, wrap: vectors.album.fileWrap };
      expect(details.name).toBe(vectors.album.name);
      expect(stranger.file({ id, key: keys[1]! }, ITEM_ID, listed, owner.signingKey)).toEqual(file);
    }
  });
});
