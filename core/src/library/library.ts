import { FREE_QUOTA_BYTES, type Usage } from '@keepsake/protocol';
import { coalesce } from '../flow/coalesce.ts';
import { throttle } from '../flow/throttle.ts';
import type { AccountScope } from '../scope.ts';
import { migrate } from '../store/migrate.ts';
import { readState, stateWrite } from '../store/state.ts';
import { syncOnce } from '../sync/sync.ts';
import { Albums } from './albums.ts';
import { Collections } from './collections.ts';
import { ItemChanges } from './item-changes.ts';
import { librarySchema } from './schema.ts';
import { LibraryStore } from './store.ts';

const CHANGE_EVENT_MS = 400;

/** The account's library on this device, for the engine's other features. */
export class Library {
  readonly store: LibraryStore;
  readonly collections: Collections;
  readonly items: ItemChanges;
  readonly albums: Albums;
  /** Fetches what has changed on the server since before this call. */
  readonly sync: () => Promise<void>;
  /** Announces a change in the local database. */
  readonly changed: () => void;
  /** As the server last gave it. */
  usage: Usage = { usedBytes: 0, reservedBytes: 0, quotaBytes: FREE_QUOTA_BYTES };
  private readonly scope: AccountScope;

  private constructor(scope: AccountScope) {
    const { host, signal, events } = scope;
    this.scope = scope;
    this.changed = throttle(host.clock, signal, CHANGE_EVENT_MS, () =>
      events.emit('library', null),
    );
    this.store = new LibraryStore(scope.db, this.changed);
    this.collections = new Collections(scope, this.changed);
    this.items = new ItemChanges(scope, this);
    this.albums = new Albums(scope, this);
    this.sync = coalesce(() => syncOnce(scope, this));
  }

  static async open(scope: AccountScope): Promise<Library> {
    await migrate(scope.db, librarySchema);
    const library = new Library(scope);
    await library.collections.load();
    library.usage = (await readState<Usage>(scope.db, 'usage')) ?? library.usage;
    return library;
  }

  get freeBytes(): number {
    const { quotaBytes, usedBytes, reservedBytes } = this.usage;
    return Math.max(0, quotaBytes - usedBytes - reservedBytes);
  }

  setUsage(usage: Usage): void {
    const isNew =
      usage.usedBytes !== this.usage.usedBytes || usage.quotaBytes !== this.usage.quotaBytes;
    this.usage = usage;
    if (isNew) this.changed();
  }

  /** Waits for a sync under way, which the scope's signal has cut short. */
  async close(): Promise<void> {
    await this.sync().catch(() => undefined);
    await this.scope.db.write([stateWrite('usage', this.usage)]);
  }
}
