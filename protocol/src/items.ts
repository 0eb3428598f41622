import { z } from 'zod';
import * as field from './fields.ts';
import { MAX_BATCH, MAX_RECORD_CHARS } from './limits.ts';
import { route } from './route.ts';

export const sealedRecord = field.base64(MAX_RECORD_CHARS);

/** One revision of an item's private record, with the two facts that the server must act on. */
export const itemState = z.object({
  revision: field.revision,
  record: sealedRecord,
  hidden: z.boolean(),
  /**
   * Present exactly while the item is in the trash. It is all that outlives a purge, and is the
   * owner's proof to their other devices that the deletion was theirs.
   */
  tombstone: sealedRecord.nullable(),
});
export type ItemState = z.output<typeof itemState>;

/**
 * Compare-and-swap: a write lands if the stored revision is `replaces` and its own is higher.
 * Repeating the stored write succeeds. The 30 days start when a tombstone first arrives.
 */
export const updateItems = route({
  method: 'POST',
  path: '/api/items/update',
  summary: "Writes items' private records: hide, trash, restore, favourite, caption",
  access: 'session',
  input: z.object({
    items: z.array(itemState.extend({ id: field.id, replaces: field.revision })).max(MAX_BATCH),
  }),
  output: z.object({ conflicts: z.array(field.id), missing: z.array(field.id) }),
});

/** Only an item that is in the trash at the given revision is purged. Repeating it succeeds. */
export const purgeItems = route({
  method: 'POST',
  path: '/api/items/purge',
  summary: 'Deletes trashed items for ever',
  access: 'session',
  input: z.object({
    items: z.array(z.object({ id: field.id, revision: field.revision })).max(MAX_BATCH),
  }),
  output: z.object({ conflicts: z.array(field.id), missing: z.array(field.id) }),
});
