import { isMarkedAsUntransferable } from 'node:worker_threads';

/**
 * Frees the whole buffers behind spent bytes now. Left to the collector, a fast transfer would keep
 * it busy for a third of the time. Node's shared pool is left alone.
 */
export function freeBuffers(spent: Uint8Array[]): void {
  for (const buffer of new Set(spent.map((bytes) => bytes.buffer as ArrayBuffer))) {
    if (!isMarkedAsUntransferable(buffer)) buffer.transfer(0);
  }
}
