import fs from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { FolderEntry } from '@keepsake/core/export/port';
import { release } from '../buffers.ts';
import { errnoOf } from '../errno.ts';

// This runs on a thread of its own, where blocking calls cost a fraction of the asynchronous ones.
// It imports nothing of the engine, so that the thread starts quickly.

/** From this many files on, one sync of the whole file system beats a sync of each. */
const SHARED_SYNC_FILES = 32;
const SYNCS_AT_ONCE = 16;

export interface Placement {
  partial: string;
  target: string;
  modifiedAt: number;
  /** Null if `partial` is already on disk. */
  pieces: Uint8Array[] | null;
}

export type Placed = { stamp: string } | { errno: string };

/** Programs can put a file's modification time back, but not its change time. */
function stampOf(stats: fs.Stats): string {
  return `${stats.size}:${Math.round(stats.mtimeMs)}:${stats.ctimeMs}`;
}

async function syncFile(path: string): Promise<void> {
  const descriptor = fs.openSync(path, 'r+');
  try {
    await promisify(fs.fsync)(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** A hard link fails if the name is taken, where a rename would replace the file. */
function giveName({ partial, target }: Placement): void {
  try {
    fs.linkSync(partial, target);
  } catch (error) {
    if (fs.lstatSync(target, { throwIfNoEntry: false })) {
      throw Object.assign(error as Error, { code: 'EEXIST' });
    }
    // FAT, exFAT and many network drives have no hard links.
    return fs.renameSync(partial, target);
  }
  discard(partial);
}

function discard(partial: string): void {
  try {
    fs.unlinkSync(partial);
  } catch {
    // It goes with its directory when the export ends.
  }
}

/** Writes a batch of files, waits until all are on disk, and only then names them. */
export async function place(
  placements: Placement[],
  syncFileSystem: () => Promise<boolean>,
): Promise<Placed[]> {
  const errnos = new Map<Placement, string>();
  const unsynced = placements.filter(({ pieces }) => pieces !== null);
  for (const file of unsynced) {
    try {
      const pieces = file.pieces!;
      fs.writeFileSync(file.partial, pieces.length === 1 ? pieces[0]! : Buffer.concat(pieces));
      pieces.forEach(release);
      const time = new Date(file.modifiedAt);
      fs.utimesSync(file.partial, time, time);
    } catch (error) {
      const { syscall } = error as NodeJS.ErrnoException;
      // A drive that keeps no times still keeps the bytes.
      if (syscall !== 'utime') errnos.set(file, errnoOf(error));
    }
  }

  const shared = unsynced.length >= SHARED_SYNC_FILES;
  if (!shared || !(await syncFileSystem())) {
    const queue = unsynced.filter((file) => !errnos.has(file));
    const syncQueued = async (): Promise<void> => {
      for (let file; (file = queue.pop());) {
        try {
          await syncFile(file.partial);
        } catch (error) {
          errnos.set(file, errnoOf(error));
        }
      }
    };
    await Promise.all(Array.from({ length: SYNCS_AT_ONCE }, syncQueued));
  }

  return placements.map((file) => {
    const errno = errnos.get(file);
    if (errno) return { errno };
    try {
      giveName(file);
      return { stamp: stampOf(fs.lstatSync(file.target)) };
    } catch (error) {
      return { errno: errnoOf(error) };
    }
  });
}

export function list(directory: string): FolderEntry[] | { errno: string } {
  try {
    return fs.readdirSync(directory).flatMap((name) => {
      const stats = fs.lstatSync(join(directory, name), { throwIfNoEntry: false });
      return stats
        ? [{ name, size: stats.isFile() ? stats.size : null, stamp: stampOf(stats) }]
        : [];
    });
  } catch (error) {
    return errnoOf(error) === 'ENOENT' ? [] : { errno: errnoOf(error) };
  }
}
