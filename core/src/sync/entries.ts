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
import { IN_LIST } from '../store/state.ts';
import { pageWrites } from './album-entries.ts';

export interface EntryOpener {
  sodium: Sodium;
  keys: AccountKeys;
  collections: Pick<Collections, 'get' | 'key' | 'authorKey'>;
}

/** What a page of changes means for the local database. */
export interface OpenedPage {
  news: ItemNews[];
  purged: PurgedItem[];
  writes: Write[];
}

/** Authenticates a page of the library's changes. A record that fails never stops the others. */
export function openLibraryEntries(opener: EntryOpener, entries: Entry[]): OpenedPage {
  const { sodium, keys, collections } = opener;
  const collectionId = keys.libraryId;
  const news: ItemNews[] = [];
  const purged: PurgedItem[] = [];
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
    if (entry.state === 'purged') {
      const item = { id, revision: entry.revision };
      const open = (): PurgedItem => ({
        ...item,
        tombstone: openTombstone(sodium, keys, item, entry.tombstone),
      });
      purged.push(...attempt(id, open));
    } else if (entry.state === 'present') {
      const files = entry.files.flatMap((listed) => attempt(id, () => storedFile(id, listed)));
      if (files.length === 0) unreadable.add(id);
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

  const found = {
    sql: `DELETE FROM lost_items WHERE id ${IN_LIST}`,
    rows: [[JSON.stringify(entries.map(({ itemId }) => itemId))]],
  };
  return {
    news,
    purged,
    writes: [...pageWrites(opener, collectionId, entries, unreadable), found],
  };
}
