import { z } from 'zod';
import * as field from './fields.ts';
import {
  FORMAT_VERSION,
  MAX_BATCH,
  MAX_COLLECTION_RECORD_CHARS,
  MAX_FILES_PER_ITEM,
  MAX_MEMBERS,
} from './limits.ts';
import { route } from './route.ts';

export const collectionType = z.enum(['library', 'album', 'partner']);
export const memberRole = z.enum(['viewer', 'collaborator']);

export const collectionMember = z.looseObject({
  /** An account, or a link that may view. */
  id: field.id,
  role: memberRole,
  sealingKey: field.publicKey,
  signingKey: field.publicKey,
  /** The collection's current key, sealed to `sealingKey`. */
  key: field.sealedKey,
  link: z.boolean().optional(),
});

/**
 * The addresses of a collection's people. It travels beside the record, which holds its hash, so
 * that a link can be given the record without it.
 */
export const roster = z.looseObject({
  /** Keeps the hash from confirming a guess. */
  salt: z.string(),
  /** By account id. */
  addresses: z.record(field.id, field.email),
  /** Those to whom the owner's device will seal the key, once they can receive it. */
  invited: z.array(z.looseObject({ email: field.email, role: memberRole })).max(MAX_MEMBERS),
});
export type Roster = z.output<typeof roster>;

/** What the owner signs. The server reads it to enforce membership, and cannot change it. */
export const collectionRecord = z.looseObject({
  format: z.literal(FORMAT_VERSION),
  id: field.id,
  ownerId: field.id,
  type: collectionType,
  revision: field.revision,
  keyVersion: field.revision,
  /** The current key, wrapped by the owner's master key. */
  ownerKey: field.wrappedKey,
  /** Entry `n` is key version `n + 1`, wrapped by the version after it. */
  earlierKeys: z.array(field.wrappedKey),
  /** The name and other details, sealed under the current key. */
  details: field.base64(MAX_COLLECTION_RECORD_CHARS),
  members: z.array(collectionMember).max(MAX_MEMBERS),
  /** Collaborators who have since left or become viewers. What they added stays genuine. */
  formerAuthors: z.array(z.looseObject({ id: field.id, signingKey: field.publicKey })).optional(),
  rosterHash: field.bytes(32).optional(),
  deleted: z.boolean(),
});
export type CollectionRecord = z.output<typeof collectionRecord>;

/** `record` is the JSON text of a `collectionRecord`, kept to the letter for its signature. */
export const signedCollection = z.object({
  record: z.string().max(MAX_COLLECTION_RECORD_CHARS),
  signature: field.signature,
  /** The JSON text of a `roster`. */
  roster: z.string().max(MAX_COLLECTION_RECORD_CHARS).optional(),
});
export type SignedCollection = z.output<typeof signedCollection>;

/**
 * A write must carry a revision above the stored one, and name the stored one as `replaces` (0 for
 * a new collection); otherwise `conflict`. Repeating the stored write succeeds. An account has one
 * library, which is never shared or deleted. Deleting a collection drops its entries.
 */
export const putCollection = route({
  method: 'POST',
  path: '/api/collections/put',
  summary: 'Creates, changes or deletes a collection',
  access: 'session',
  input: signedCollection.extend({ replaces: field.count }),
  output: field.nothing,
});

export const fileWrap = z.object({ fileId: field.id, wrap: field.wrappedKey });

/**
 * Each entry sets the item's wraps in this collection to exactly those given. Items and files that
 * are gone or not the caller's are left out and named in `missing`. Never for the library. A viewer
 * may only `refresh`.
 */
export const putEntries = route({
  method: 'POST',
  path: '/api/collections/add',
  summary: "Adds the caller's items to a collection",
  access: 'session',
  input: z.object({
    collectionId: field.id,
    /** Anything but the collection's current version is refused with `stale_key`. */
    keyVersion: field.revision,
    /** Leaves out items that are not in the collection, so that none comes back after a removal. */
    refresh: z.boolean().optional(),
    entries: z
      .array(
        z.object({ itemId: field.id, wraps: z.array(fileWrap).min(1).max(MAX_FILES_PER_ITEM) }),
      )
      .max(MAX_BATCH),
  }),
  output: z.object({ missing: z.array(field.id) }),
});

/** The owner can remove any item, and a member only their own. */
export const removeEntries = route({
  method: 'POST',
  path: '/api/collections/remove',
  summary: 'Takes items out of a collection other than the library',
  access: 'session',
  input: z.object({ collectionId: field.id, itemIds: z.array(field.id).max(MAX_BATCH) }),
  output: field.nothing,
});
