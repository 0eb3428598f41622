import { KeepsakeError } from '@keepsake/core';
import { clear, createStore, entries, get, set, type UseStore } from 'idb-keyval';

let store: UseStore | undefined;

/** A folder is chosen on the page and written by the engine's worker. Its handle crosses here. */
function handles(): UseStore {
  return (store ??= createStore('keepsake-export-folders', 'handles'));
}

/** The same folder keeps its id, so that exports to it take turns. */
export async function rememberFolder(handle: FileSystemDirectoryHandle): Promise<string> {
  let id: string = crypto.randomUUID();
  for (const [key, known] of await entries<string, FileSystemDirectoryHandle>(handles())) {
    if (await known.isSameEntry(handle).catch(() => false)) id = key;
  }
  await set(id, handle, handles());
  return id;
}

export async function recallFolder(id: string): Promise<FileSystemDirectoryHandle> {
  const handle = await get<FileSystemDirectoryHandle>(id, handles());
  if (!handle) throw new KeepsakeError('source_unavailable');
  return handle;
}

export function forgetFolders(): Promise<void> {
  return clear(handles());
}
