import { setTimeout as sleep } from 'node:timers/promises';
import { KeepsakeError } from '@keepsake/core';
import type { MediaSource, OpenOptions } from '@keepsake/core/ports/source';
import { tryLock } from '../lock.ts';

/** A file up to this size goes in one request, and leaves no upload to resume. */
const LARGE_BYTES = 8 * 1024 * 1024;
const RETRY_MS = 100;

/**
 * Lets one process of a home at a time have large files open. They share the record of unfinished
 * uploads, so two that met the same video would both send it, and undo each other's upload.
 */
export function takingTurns(source: MediaSource, lockPath: string): MediaSource {
  let unlock: (() => void) | null = null;
  let holders = 0;

  async function enter({ signal, onDownload }: OpenOptions): Promise<void> {
    while (!(unlock ??= tryLock(lockPath))) {
      if (signal.aborted) throw new KeepsakeError('cancelled');
      // The engine then knows that this is a long wait, and not a file that hangs.
      onDownload();
      await sleep(RETRY_MS);
    }
    holders++;
  }

  function leave(): void {
    if (--holders > 0) return;
    unlock?.();
    unlock = null;
  }

  return {
    ...source,
    async open(asset, options) {
      if ((asset.size ?? 0) <= LARGE_BYTES) return source.open(asset, options);
      await enter(options);
      try {
        const opened = await source.open(asset, options);
        let closing: Promise<void> | undefined;
        return { ...opened, close: () => (closing ??= opened.close().finally(leave)) };
      } catch (error) {
        leave();
        throw error;
      }
    },
  };
}
