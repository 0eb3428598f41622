import { KeepsakeError, MAX_COMMENT_LENGTH, type ListedComment } from '@keepsake/protocol';
import { z } from 'zod';
import type { AccountKeys } from './account-keys.ts';
import { openJson, orDamaged, sealJson } from './box.ts';
import { context } from './context.ts';
import type { CollectionKey } from './file-record.ts';
import type { Sodium } from './port.ts';

/** The last instant that a `Date` can hold. */
const END_OF_TIME = 8.64e15;

const commentRecord = z.looseObject({
  // A character can take two UTF-16 units.
  text: z.string().max(2 * MAX_COMMENT_LENGTH),
  createdAt: z.number().min(0).max(END_OF_TIME),
});
export type CommentRecord = z.output<typeof commentRecord>;

function placeOf(under: CollectionKey, itemId: string, id: string, authorId: string): string {
  return [under.collectionId, under.version, itemId, id, authorId].join('/');
}

export function sealComment(
  sodium: Sodium,
  author: AccountKeys,
  { id, itemId, text, createdAt }: { id: string; itemId: string; text: string; createdAt: number },
  under: CollectionKey,
): ListedComment {
  const place = placeOf(under, itemId, id, author.accountId);
  const record = sealJson(sodium, { text, createdAt }, context('comment', place), under.key);
  const signature = sodium.sign(
    context('comment-author', place, record),
    author.signing.privateKey,
  );
  const by = { authorId: author.accountId, signature: sodium.toBase64(signature) };
  return { id, keyVersion: under.version, record, ...by };
}

/** Throws `damaged` unless `authorKey` signed it for this item in this collection. */
export function openComment(
  sodium: Sodium,
  itemId: string,
  { id, authorId, record, signature }: ListedComment,
  under: CollectionKey,
  authorKey: Uint8Array,
): CommentRecord {
  const place = placeOf(under, itemId, id, authorId);
  const genuine = orDamaged(() =>
    sodium.verify(
      sodium.fromBase64(signature),
      context('comment-author', place, record),
      authorKey,
    ),
  );
  if (!genuine) throw new KeepsakeError('damaged');
  return openJson(sodium, commentRecord, record, context('comment', place), under.key);
}
