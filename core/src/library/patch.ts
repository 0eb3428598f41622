import type { ItemRecord } from '../crypto/item-record.ts';
import type { StoredItem } from './stored-item.ts';

/** A change that the user made to an item. Null takes it out of the trash. */
export interface ItemPatch {
  hidden?: boolean;
  favourite?: boolean;
  trashedAt?: number | null;
  /** Deleted for ever, once the server has heard. It is never part of a stored record. */
  purging?: true;
}

export function patched(record: ItemRecord, { trashedAt, ...flags }: ItemPatch): ItemRecord {
  const { trashedAt: since, ...rest } = record;
  const next = trashedAt === null ? undefined : (since ?? trashedAt);
  return { ...rest, ...flags, ...(next === undefined ? {} : { trashedAt: next }) };
}

/** The item as the server has it, without what waits to be sent. */
export function confirmed({ confirmedRecord, ...item }: StoredItem): StoredItem {
  return { ...item, record: confirmedRecord ?? item.record };
}

export function withPatch(item: StoredItem, patch: ItemPatch | undefined): StoredItem {
  const base = confirmed(item);
  return patch
    ? { ...base, record: patched(base.record, patch), confirmedRecord: base.record }
    : base;
}
