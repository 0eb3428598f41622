import { fstatSync, type Stats } from 'node:fs';
import { constants, open, type FileHandle } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { KeepsakeError } from '@keepsake/core';
import type { OpenAsset, SourceAsset, SourceFile } from '@keepsake/core/ports/source';
import { allocate } from '../buffers.ts';
import { errnoOf } from '../errno.ts';
import { stampOf, systemPath, versionOf, type Locator } from './places.ts';

/** A file that was swapped for a pipe since the scan would otherwise block for ever. */
const FLAGS = constants.O_RDONLY | (constants.O_NONBLOCK ?? 0);

function sourceError(cause: unknown): KeepsakeError {
  if (cause instanceof KeepsakeError) return cause;
  const code = errnoOf(cause);
  if (code === 'ABORT_ERR') return new KeepsakeError('cancelled');
  // These say nothing about the file, so it is tried again rather than skipped.
  if (['EMFILE', 'ENFILE', 'EBUSY'].includes(code))
    return new KeepsakeError('internal', {}, { cause });
  const isGone = code === 'ENOENT' || code === 'ENOTDIR';
  return new KeepsakeError(isGone ? 'source_missing' : 'source_unreadable', {}, { cause });
}

async function readExactly(
  handle: FileHandle,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = allocate(length);
  try {
    for (let done = 0; done < length;) {
      const { bytesRead } = await handle.read(bytes, done, length - done, offset + done);
      if (bytesRead === 0) throw new KeepsakeError('source_changed');
      done += bytesRead;
    }
  } catch (cause) {
    throw sourceError(cause);
  }
  return bytes;
}

/** Opens an asset's files once they have been left alone for `settleMs`. */
export async function openAsset(
  asset: SourceAsset,
  settleMs: number,
  signal: AbortSignal,
): Promise<OpenAsset> {
  const { sidecars = [], unreadable } = (asset.locator ?? {}) as Locator;
  if (unreadable) throw new KeepsakeError('source_unreadable');
  const parts = [{ place: asset.id, name: asset.name }, ...sidecars];
  const handles: FileHandle[] = [];

  // An open file's attributes are in memory, so a trip to the thread pool would only add to the cost.
  const look = (): Stats[] => handles.map(({ fd }) => fstatSync(fd));
  const isAsScanned = (stats: Stats[]): boolean => versionOf(stats.map(stampOf)) === asset.version;
  const close = async (): Promise<void> =>
    void (await Promise.allSettled(handles.map((handle) => handle.close())));

  try {
    for (const { place } of parts) handles.push(await open(systemPath(place), FLAGS));
    let stats = look();
    const quietMs = Date.now() - Math.max(...stats.map(({ ctimeMs }) => ctimeMs));
    // A time far ahead comes from a wrong clock, such as a camera's, and says nothing.
    if (isAsScanned(stats) && Math.abs(quietMs) < settleMs) {
      await sleep(settleMs - Math.max(0, quietMs), undefined, { signal });
      stats = look();
    }
    if (!isAsScanned(stats)) throw new KeepsakeError('source_changed');

    const files = stats.map(({ size, mtimeMs }, index): SourceFile => ({
      role: index === 0 ? 'original' : 'sidecar',
      name: parts[index]!.name,
      size,
      modifiedAt: Math.floor(mtimeMs),
      read: (offset, length) => readExactly(handles[index]!, offset, length),
    }));
    return { files, isUnchanged: async () => isAsScanned(look()), close };
  } catch (cause) {
    await close();
    const error = sourceError(cause);
    const lostSidecar = error.code === 'source_missing' && handles.length > 0;
    throw lostSidecar ? new KeepsakeError('source_changed') : error;
  }
}
