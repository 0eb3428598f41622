import { KeepsakeError } from '@keepsake/core';
import { clear, createStore, entries, set } from 'idb-keyval';

export const DIRECTORY_PREFIX = 'directory:';

async function mayRead(handle: FileSystemDirectoryHandle): Promise<boolean> {
  return (await handle.queryPermission({ mode: 'read' })) === 'granted';
}

/** The folders that the user has let this page read. Their handles last across restarts. */
export class Directories {
  private readonly store = createStore('keepsake-folders', 'handles');
  private loaded: Promise<Map<string, FileSystemDirectoryHandle>> | undefined;

  /** A folder picked twice keeps its id, so its files are not read again. */
  async add(handle: FileSystemDirectoryHandle): Promise<string> {
    const known = await this.all();
    let id = DIRECTORY_PREFIX + crypto.randomUUID();
    for (const [knownId, other] of known) {
      if (await other.isSameEntry(handle).catch(() => false)) id = knownId;
    }
    await set(id, handle, this.store);
    known.set(id, handle);
    return id;
  }

  /** Throws `source_unavailable` while the browser's permission has lapsed. */
  async get(id: string): Promise<FileSystemDirectoryHandle> {
    const handle = (await this.all()).get(id);
    if (!handle || !(await mayRead(handle))) throw new KeepsakeError('source_unavailable');
    return handle;
  }

  /** Those among `ids` that need the user's permission again. */
  async lapsed(ids: Iterable<string>): Promise<FileSystemDirectoryHandle[]> {
    const known = await this.all();
    const handles = [...ids].flatMap((id) => known.get(id) ?? []);
    const allowed = await Promise.all(handles.map(mayRead));
    return handles.filter((_, index) => !allowed[index]);
  }

  async clear(): Promise<void> {
    await clear(this.store);
    this.loaded = undefined;
  }

  private all(): Promise<Map<string, FileSystemDirectoryHandle>> {
    this.loaded ??= entries<string, FileSystemDirectoryHandle>(this.store).then(
      (stored) => new Map(stored),
    );
    return this.loaded;
  }
}
