import { KeepsakeError } from '@keepsake/core';
import {
  STATE_DIRECTORY,
  type ExportFolder,
  type FolderEntry,
  type OpenFile,
  type OutgoingFile,
} from '@keepsake/core/export/port';

type Content = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
type Directory = FileSystemDirectoryHandle;
type MovableFile = FileSystemFileHandle & { move?(to: Directory, name: string): Promise<void> };

const PARTIAL_PREFIX = 'browser-partial-';
/** One tab runs the engine, so any other such directory is left from a run that died. */
const partialsInUse = new Set<string>();

function nameOf(error: unknown): string | null {
  return error instanceof DOMException ? error.name : null;
}

async function inFolder<T>(work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    if (cause instanceof KeepsakeError) throw cause;
    const code = nameOf(cause) === 'QuotaExceededError' ? 'disk_full' : 'no_access';
    throw new KeepsakeError(code, {}, { cause });
  }
}

function unlessMissing<T>(work: Promise<T>): Promise<T | null> {
  return work.catch((error: unknown) =>
    nameOf(error) === 'NotFoundError' ? null : Promise.reject(error),
  );
}

function childrenOf(directory: Directory): AsyncIterable<Directory | FileSystemFileHandle> {
  return (directory as unknown as { values(): AsyncIterable<Directory> }).values();
}

async function entryOf(handle: Directory | FileSystemFileHandle): Promise<FolderEntry> {
  const file = handle.kind === 'file' ? await handle.getFile() : null;
  return {
    name: handle.name,
    size: file?.size ?? null,
    stamp: `${file?.size}:${file?.lastModified}`,
  };
}

/** The browser writes to a swap file, which replaces the real one only on closing. */
async function fill(handle: FileSystemFileHandle, content: Content | Blob[]): Promise<void> {
  const stream = await handle.createWritable();
  try {
    for await (const piece of content) await stream.write(piece as Blob);
    await stream.close();
  } catch (error) {
    await stream.abort().catch(() => undefined);
    throw error;
  }
}

async function giveName(partial: MovableFile, directory: Directory, name: string): Promise<void> {
  const isTaken = await directory.getFileHandle(name).then(
    () => true,
    (error: unknown) => nameOf(error) !== 'NotFoundError',
  );
  if (isTaken) throw new KeepsakeError('name_taken');
  // Some versions have `move` and refuse it outside their private storage.
  const moved = await partial.move?.(directory, name).then(
    () => true,
    () => false,
  );
  if (moved) return;
  const target = await directory.getFileHandle(name, { create: true });
  try {
    await fill(target, [await partial.getFile()]);
  } catch (error) {
    await directory.removeEntry(name);
    throw error;
  }
}

/** A folder from `showDirectoryPicker`. A browser can neither set file times nor ask for a sync. */
class HandleFolder implements ExportFolder {
  readonly filesAtOnce = 64;
  private readonly root: Directory;
  private readonly partials: Directory;
  private readonly made = new Map<string, Promise<Directory>>();
  private count = 0;

  constructor(root: Directory, partials: Directory) {
    this.root = root;
    this.partials = partials;
  }

  list(path: string): Promise<FolderEntry[]> {
    return inFolder(async () => {
      const directory = await unlessMissing(this.walk(path.split('/'), false));
      const entries: FolderEntry[] = [];
      for await (const child of directory ? childrenOf(directory) : []) {
        const entry = await unlessMissing(entryOf(child));
        if (entry) entries.push(entry);
      }
      return entries;
    });
  }

  open(path: string): Promise<OpenFile | null> {
    return inFolder(async () => {
      const names = path.split('/');
      const name = names.pop()!;
      const handle = await unlessMissing(
        this.walk(names, false).then((d) => d.getFileHandle(name)),
      );
      if (!handle) return null;
      const file = await handle.getFile();
      return {
        size: file.size,
        read: (offset, length) =>
          inFolder(
            async () => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
          ),
        close: async () => undefined,
      };
    });
  }

  create(path: string, file: OutgoingFile): Promise<string> {
    return inFolder(async () => {
      const partialName = String(this.count++);
      const partial = await this.partials.getFileHandle(partialName, { create: true });
      try {
        await fill(partial, file.content);
        const [directory, name] = await this.parentOf(path);
        await giveName(partial, directory, name);
        return (await entryOf(await directory.getFileHandle(name))).stamp;
      } finally {
        await this.partials.removeEntry(partialName).catch(() => undefined);
      }
    });
  }

  replace(path: string, content: Content): Promise<void> {
    return inFolder(async () => {
      const [directory, name] = await this.parentOf(path);
      await fill(await directory.getFileHandle(name, { create: true }), content);
    });
  }

  async flush(): Promise<void> {}

  async close(): Promise<void> {
    partialsInUse.delete(this.partials.name);
    // The next run removes what is left.
    await this.walk([STATE_DIRECTORY], false)
      .then(removeUnusedPartials)
      .catch(() => undefined);
  }

  private async walk(names: string[], create: boolean): Promise<Directory> {
    let directory = this.root;
    for (const name of names.filter(Boolean)) {
      directory = await directory.getDirectoryHandle(name, { create });
    }
    return directory;
  }

  private async parentOf(path: string): Promise<[Directory, string]> {
    const names = path.split('/');
    const name = names.pop()!;
    const key = names.join('/');
    const making = this.made.get(key) ?? this.walk(names, true);
    this.made.set(key, making);
    return [await making, name];
  }
}

async function removeUnusedPartials(state: Directory): Promise<void> {
  for await (const { name } of childrenOf(state)) {
    if (name.startsWith(PARTIAL_PREFIX) && !partialsInUse.has(name)) {
      await state.removeEntry(name, { recursive: true });
    }
  }
}

export function openHandleFolder(root: Directory): Promise<ExportFolder> {
  return inFolder(async () => {
    const state = await root.getDirectoryHandle(STATE_DIRECTORY, { create: true });
    await removeUnusedPartials(state);
    const name = PARTIAL_PREFIX + crypto.randomUUID();
    partialsInUse.add(name);
    return new HandleFolder(root, await state.getDirectoryHandle(name, { create: true }));
  });
}
