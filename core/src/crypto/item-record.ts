import type { ItemState } from '@keepsake/protocol';
import { z } from 'zod';
import type { AccountKeys } from './account-keys.ts';
import { openJson, sealJson } from './box.ts';
import { context } from './context.ts';
import type { Sodium } from './port.ts';

/** What only the owner knows about an item, and can change. Unknown fields are kept. */
export const itemRecord = z.looseObject({
  hidden: z.boolean().optional(),
  /** Milliseconds since 1970, while the item is in the trash. */
  trashedAt: z.number().optional(),
  favourite: z.boolean().optional(),
  caption: z.string().optional(),
  /** Where the file lay, below the folder that was backed up. */
  folder: z.string().optional(),
  /** The partner collection that was open when it was backed up. Nothing else sends it there. */
  partner: z.string().optional(),
  /** Device assets that are wholly stored in this item. They spare a reinstall from reading them. */
  assetTokens: z.array(z.string()).optional(),
  /** The collect link through which a guest sent it. */
  linkId: z.string().optional(),
  /** Marks of the last few actions that changed it, so that none is applied twice. */
  lastActions: z.array(z.string()).optional(),
  /** Files that failed to open, so that any device which still has one sends it again. */
  damagedFiles: z.array(z.string()).optional(),
});
export type ItemRecord = z.output<typeof itemRecord>;

/** What automatic backup needs in order to leave a deleted item alone. */
export const tombstone = z.looseObject({
  files: z.array(z.looseObject({ contentHash: z.string(), size: z.int() })),
  assetTokens: z.array(z.string()),
});
export type Tombstone = z.output<typeof tombstone>;

export interface ItemRevision {
  id: string;
  revision: number;
}

export function sealItem(
  sodium: Sodium,
  keys: AccountKeys,
  { id, revision }: ItemRevision,
  record: ItemRecord,
  files: Tombstone['files'],
): ItemState {
  const remains: Tombstone = { files, assetTokens: record.assetTokens ?? [] };
  return {
    revision,
    record: sealJson(sodium, record, context('item', id, revision), keys.libraryKey),
    hidden: record.hidden ?? false,
    tombstone:
      record.trashedAt === undefined
        ? null
        : sealJson(sodium, remains, context('tombstone', id, revision), keys.libraryKey),
  };
}

export function openItem(
  sodium: Sodium,
  keys: AccountKeys,
  { id, revision }: ItemRevision,
  sealed: string,
): ItemRecord {
  return openJson(sodium, itemRecord, sealed, context('item', id, revision), keys.libraryKey);
}

export function openTombstone(
  sodium: Sodium,
  keys: AccountKeys,
  { id, revision }: ItemRevision,
  sealed: string,
): Tombstone {
  return openJson(sodium, tombstone, sealed, context('tombstone', id, revision), keys.libraryKey);
}
