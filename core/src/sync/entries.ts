import { KeepsakeError, codeOf, type Entry, type ListedFile } from '@keepsake/protocol';
import type { AccountKeys } from '../crypto/account-keys.ts';
import { openFile } from '../crypto/file-record.ts';
import { openItem, openTombstone } from '../crypto/item-record.ts';
import type { Sodium } from '../crypto/port.ts';
import type { Collections } from '../library/collections.ts';
import type { PurgedItem } from '../library/item-rows.ts';
import type { ItemNews } from '../library/store.ts';
import type { StoredFile } from '../library/stored-item.ts';
import type { Write } from '../ports/database.ts';

export interface EntryOpener {
  sodium: Sodium;
  keys: AccountKeys;
  collections: Pick<Collections, 'key'>;
}

/** What a page of changes means for the local database. */
export interface OpenedPage {
  news: ItemNews[];
  purged: PurgedItem[];
  writes: Write[];
}

/** Authenticates a page of one collection's changes. A record that fails never stops the others. */
export function openEntries(
  opener: EntryOpener,
  collectionId: string,
  entries: Entry[],
): OpenedPage {
  const { sodium, keys, collections } = opener;
  const isLibrary = collectionId === keys.libraryId;
  const news: ItemNews[] = [];
  const purged: PurgedItem[] = [];
  const members: string[][] = [];
  const removed: string[][] = [];
  const unreadable = new Set<string>();

  function attempt<T>(itemId: string, open: () => T): T[] {
    try {
      return [open()];
    } catch (error) {
      if (codeOf(error) !== 'damaged') throw error;
      unreadable.add(itemId);
      return [];
    }
  }

  function storedFile(itemId: string, listed: ListedFile): StoredFile {
    const under = collections.key(collectionId, listed.keyVersion);
    const opened = openFile(sodium, itemId, listed, under);
    return { ...opened, collectionId, keyVersion: under.version, wrap: listed.wrap };
  }

  for (const entry of entries) {
    const id = entry.itemId;
    if (entry.state === 'removed') {
      if (!isLibrary) removed.push([collectionId, id]);
    } else if (entry.state === 'purged') {
      const item = { id, revision: entry.revision };
      const open = (): PurgedItem => ({
        ...item,
        tombstone: openTombstone(sodium, keys, item, entry.tombstone),
      });
      purged.push(...attempt(id, open));
    } else {
      const files = entry.files.flatMap((listed) => attempt(id, () => storedFile(id, listed)));
      if (files.length === 0) unreadable.add(id);
      else if (!isLibrary)
        members.push([collectionId, id, JSON.stringify(files.map((file) => file.id))]);
      else {
        const open = (): ItemNews => {
          if (!entry.item) throw new KeepsakeError('damaged');
          const { revision } = entry.item;
          const record = openItem(sodium, keys, { id, revision }, entry.item.record);
          return { id, owned: true, revision, record, files };
        };
        // Without its private record the item is still the owner's only way to those files. It
        // might have been hidden, so that is where it goes.
        const [item] = attempt(id, open);
        news.push(item ?? { id, owned: true, revision: 0, record: { hidden: true }, files });
      }
    }
  }

  const ids = JSON.stringify(entries.map(({ itemId }) => itemId));
  const writes: Write[] = [
    { sql: 'INSERT OR REPLACE INTO entries VALUES (?, ?, ?)', rows: members },
    { sql: 'DELETE FROM entries WHERE collection_id = ? AND item_id = ?', rows: removed },
    {
      sql: `DELETE FROM unreadable_entries
        WHERE collection_id = ? AND item_id IN (SELECT value FROM json_each(?))`,
      rows: [[collectionId, ids]],
    },
    {
      sql: 'INSERT INTO unreadable_entries VALUES (?, ?)',
      rows: [...unreadable].map((id) => [collectionId, id]),
    },
    {
      sql: 'DELETE FROM lost_items WHERE id IN (SELECT value FROM json_each(?))',
      rows: isLibrary ? [[ids]] : [],
    },
  ];
  return { news, purged, writes };
}
