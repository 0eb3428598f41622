import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { errnoOf } from '../errno.ts';

/** Written data is sent on to the disk this often, so that the last sync has little left to do. */
const SYNC_EVERY_BYTES = 64 * 1024 * 1024;

const PREFIX = `partial-${createHash('sha256').update(hostname()).digest('hex').slice(0, 8)}-`;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return errnoOf(error) === 'EPERM';
  }
}

/**
 * Makes this run's directory for unfinished files, and removes those of runs that died. The name
 * holds the machine and the process, so that two exports to one folder leave each other alone.
 */
export async function makePartialDirectory(state: string): Promise<string> {
  for (const name of await fs.readdir(state)) {
    if (name.startsWith(PREFIX) && !isRunning(parseInt(name.slice(PREFIX.length), 10))) {
      await fs.rm(join(state, name), { recursive: true, force: true });
    }
  }
  return fs.mkdtemp(join(state, `${PREFIX}${process.pid}-`));
}

/** Resolves once all of `content` is on disk. */
export async function writeDurably(
  path: string,
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  modifiedAt?: number,
): Promise<void> {
  const file = await fs.open(path, 'wx');
  let syncing = Promise.resolve();
  let unsynced = 0;
  try {
    for await (const piece of content) {
      for (let done = 0; done < piece.length;) done += (await file.write(piece, done)).bytesWritten;
      unsynced += piece.length;
      if (unsynced < SYNC_EVERY_BYTES) continue;
      unsynced = 0;
      // The system reports a write fault to one sync only, so each outcome is awaited below.
      syncing = syncing.then(() => file.datasync());
      syncing.catch(() => undefined);
    }
    await syncing;
    if (modifiedAt !== undefined) {
      const time = new Date(modifiedAt);
      // A drive that keeps no times still keeps the bytes.
      await file.utimes(time, time).catch(() => undefined);
    }
    await file.sync();
  } finally {
    await syncing.catch(() => undefined);
    await file.close();
  }
}

export async function syncDirectory(path: string): Promise<void> {
  try {
    const directory = await fs.open(path, 'r');
    await directory.sync().finally(() => directory.close());
  } catch (error) {
    // Windows and some network drives cannot sync a directory.
    if (!['EPERM', 'EISDIR', 'EINVAL', 'ENOTSUP'].includes(errnoOf(error))) throw error;
  }
}
