import type { MediaSource } from '@keepsake/core/ports/source';
import { DIRECTORY_PREFIX, type Directories } from './directories';
import { openInDirectory } from './open-in-directory';
import { PickedFiles } from './picked-files';
import { scanDirectory, type Locator } from './scan-directory';
import { watchDirectory } from './watch-directory';

const BATCH = 500;

interface SourceParts {
  picked: PickedFiles;
  directories: Directories;
  /** Only a page can show the browser's question, and only just after a click. */
  askToRead(handles: FileSystemDirectoryHandle[]): Promise<void>;
  /** A file counts as still being written until it has been left alone for this long. */
  settleMs?: number;
}

/** Picked or dropped files, and folders that the browser lets the page keep reading. */
export function createSource(parts: SourceParts): MediaSource {
  const { picked, directories, askToRead, settleMs = 1000 } = parts;
  const watchers = new Set<{ folderId: string; onChange(): void }>();

  return {
    // Permission is per folder: one that has lapsed is unavailable, and holds up no other.
    async access(ask) {
      const lapsed = ask ? await directories.lapsed([...watchers].map((one) => one.folderId)) : [];
      if (lapsed.length > 0) {
        await askToRead(lapsed);
        for (const watcher of watchers) watcher.onChange();
      }
      return 'granted';
    },
    folders: async () => [],
    async *scan(folderId, signal) {
      if (folderId.startsWith(DIRECTORY_PREFIX)) {
        return yield* scanDirectory(folderId, await directories.get(folderId), signal);
      }
      const assets = picked.assets(folderId);
      for (let at = 0; at < assets.length; at += BATCH) yield assets.slice(at, at + BATCH);
    },
    async open(asset) {
      if (PickedFiles.holds(asset)) return picked.open(asset);
      const root = await directories.get((asset.locator as Locator).directoryId);
      return openInDirectory(root, asset, settleMs);
    },
    watch(folderId, onChange) {
      if (!folderId.startsWith(DIRECTORY_PREFIX)) return () => undefined;
      const watcher = { folderId, onChange };
      watchers.add(watcher);
      const stop = watchDirectory(() => directories.get(folderId), onChange);
      return () => {
        watchers.delete(watcher);
        stop();
      };
    },
  };
}
