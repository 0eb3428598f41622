import { KeepsakeError, MAX_FILE_BYTES, type ListedFile } from '@keepsake/protocol';
import { z } from 'zod';
import { mediaFacts } from '../media/facts.ts';
import type { AccountKeys } from './account-keys.ts';
import { open, openJson, orDamaged, seal, sealJson } from './box.ts';
import { context } from './context.ts';
import type { Sodium } from './port.ts';

/** Describes one exact file. It never changes. Unknown fields and roles are kept. */
export const fileRecord = z.looseObject({
  /** `original`, `motion`, `edit`, `sidecar` or `preview`. */
  role: z.string(),
  name: z.string(),
  size: z.int().positive().max(MAX_FILE_BYTES),
  contentHash: z.string(),
  /** The source's modification time. It orders an item's edits, and a sidecar's versions. */
  modifiedAt: z.number(),
  /** For every photo and video. */
  facts: mediaFacts.optional(),
  /** For a preview: the file that it shows. Width and height are that file's, upright. */
  preview: z
    .looseObject({
      of: z.string(),
      /** A damaged preview that this one stands in for. */
      replaces: z.string().optional(),
      mime: z.string(),
      blurhash: z.string(),
      width: z.number(),
      height: z.number(),
    })
    .optional(),
});
export type FileRecord = z.output<typeof fileRecord>;

/** One version of one collection's key. */
export interface CollectionKey {
  collectionId: string;
  version: number;
  key: Uint8Array;
}

/** Names a file together with its sealed record, which `digest` pins. */
export interface FileIdentity {
  id: string;
  itemId: string;
  digest: string;
}

export function libraryKeyOf(keys: AccountKeys): CollectionKey {
  return { collectionId: keys.libraryId, version: 1, key: keys.libraryKey };
}

function identify(sodium: Sodium, itemId: string, id: string, record: string): FileIdentity {
  return { id, itemId, digest: sodium.toBase64(sodium.hash(record)) };
}

function wrapContext(file: FileIdentity, under: CollectionKey): string {
  return context('file-key', under.collectionId, under.version, file.itemId, file.id, file.digest);
}

function authorText(file: FileIdentity): string {
  return context('file-author', file.itemId, file.id, file.digest);
}

export function wrapFileKey(
  sodium: Sodium,
  file: FileIdentity,
  key: Uint8Array,
  under: CollectionKey,
): string {
  return seal(sodium, key, wrapContext(file, under), under.key);
}

export function unwrapFileKey(
  sodium: Sodium,
  file: FileIdentity,
  wrap: string,
  under: CollectionKey,
): Uint8Array {
  return open(sodium, wrap, wrapContext(file, under), under.key);
}

/** Seals and signs a new file's record, and wraps its key for its owner's library. */
export function sealFile(
  sodium: Sodium,
  keys: AccountKeys,
  file: { id: string; itemId: string; key: Uint8Array; record: FileRecord },
): ListedFile & FileIdentity {
  const record = sealJson(sodium, file.record, context('file', file.itemId, file.id), file.key);
  const identity = identify(sodium, file.itemId, file.id, record);
  const library = libraryKeyOf(keys);
  return {
    ...identity,
    record,
    signature: sodium.toBase64(sodium.sign(authorText(identity), keys.signing.privateKey)),
    wrap: wrapFileKey(sodium, identity, file.key, library),
    keyVersion: library.version,
  };
}

/**
 * Opens a listed file's record. A library wrap can only come from the owner and pins the record, so
 * `authorKey` is needed for other people's files alone.
 */
export function openFile(
  sodium: Sodium,
  itemId: string,
  listed: ListedFile,
  under: CollectionKey,
  authorKey?: Uint8Array,
): FileIdentity & { record: FileRecord } {
  const identity = identify(sodium, itemId, listed.id, listed.record);
  if (authorKey) {
    const signed = orDamaged(() =>
      sodium.verify(sodium.fromBase64(listed.signature), authorText(identity), authorKey),
    );
    if (!signed) throw new KeepsakeError('damaged');
  }
  const key = unwrapFileKey(sodium, identity, listed.wrap, under);
  const record = openJson(
    sodium,
    fileRecord,
    listed.record,
    context('file', itemId, listed.id),
    key,
  );
  return { ...identity, record };
}

/**
 * The hash by which the server spots a duplicate. An original is known by its content. The others
 * belong to one item, which must stay whole when another is purged. Besides, some edits render
 * differently on every read, and two devices make different previews of one file.
 */
export function keyedHash(
  sodium: Sodium,
  keys: AccountKeys,
  itemId: string,
  record: FileRecord,
): string {
  const known: Record<string, (string | number)[]> = {
    motion: ['motion', itemId, record.contentHash],
    sidecar: ['sidecar', itemId, record.contentHash, record.modifiedAt],
    edit: ['edit', itemId, record.modifiedAt],
    preview: ['preview', itemId, record.preview?.replaces ?? record.preview?.of ?? ''],
  };
  const parts = known[record.role] ?? ['content', record.contentHash];
  return sodium.toBase64(sodium.hash(context('hash', ...parts), keys.hashKey));
}
