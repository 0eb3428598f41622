import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';

export const MAX_COMMENT_LENGTH = 1000;
/** A sealed comment, as base64url text. */
export const MAX_COMMENT_CHARS = 9 * 1024;
/** On one item in one collection. */
export const MAX_COMMENTS_PER_ITEM = 200;
export const MAX_COMMENTS_PER_AUTHOR = 20_000;

export const listedComment = z.object({
  id: field.id,
  authorId: field.id,
  keyVersion: field.revision,
  record: z.string(),
  signature: z.string(),
});
export type ListedComment = z.output<typeof listedComment>;

/** For the owner and collaborators. Repeating it succeeds. It travels with the item's entry. */
export const addComment = route({
  method: 'POST',
  path: '/api/comments/add',
  summary: 'Comments on an item in one collection',
  access: 'session',
  input: z.object({
    id: field.id,
    collectionId: field.id,
    itemId: field.id,
    /** Anything but the collection's current version is refused with `stale_key`. */
    keyVersion: field.revision,
    record: field.base64(MAX_COMMENT_CHARS),
    signature: field.signature,
  }),
  output: field.nothing,
});

/** Changes nothing unless the comment is the caller's. */
export const deleteComment = route({
  method: 'POST',
  path: '/api/comments/delete',
  summary: "Deletes one of the caller's comments",
  access: 'session',
  input: z.object({ id: field.id }),
  output: field.nothing,
});
