import { Worker } from 'node:worker_threads';
import type { FolderEntry } from '@keepsake/core/export/port';
import { Batcher } from '@keepsake/core/transfer/batcher';
import { copyOf, spansItsBuffer } from '../buffers.ts';
import type { Placed, Placement } from './disk-batches.ts';
import { diskError } from './disk-errors.ts';
import type { DiskRequest } from './disk.worker.ts';

const BATCH_FILES = 1000;
const BATCH_BYTES = 16 * 1024 * 1024;

function lengthOf(pieces: Uint8Array[] | null): number {
  return pieces?.reduce((sum, piece) => sum + piece.length, 0) ?? 0;
}

/** Does the many small calls of an export in batches, away from the thread that decrypts. */
export class DiskThread {
  private readonly worker: Worker;
  private readonly calls = new Map<number, PromiseWithResolvers<unknown>>();
  private readonly batches = new Batcher<Placement, Placed>({
    run: (files) => this.placeBatch(files),
    batchesAtOnce: 3,
    maxJobs: BATCH_FILES,
    maxWeight: () => BATCH_BYTES,
  });
  private lastId = 0;
  private crash: unknown = null;

  /** `partials` is the directory for unfinished files. */
  constructor(partials: string) {
    this.worker = new Worker(new URL('./disk.worker.ts', import.meta.url), {
      workerData: partials,
      resourceLimits: { maxYoungGenerationSizeMb: 4 },
    });
    this.worker.on('message', ({ id, result }: { id: number; result: unknown }) => {
      this.calls.get(id)?.resolve(result);
      this.calls.delete(id);
    });
    this.worker.on('error', (error) => {
      this.crash = error;
      for (const call of this.calls.values()) call.reject(error);
    });
  }

  async list(directory: string): Promise<FolderEntry[]> {
    const entries = (await this.call({ kind: 'list', directory })) as
      FolderEntry[] | { errno: string };
    if ('errno' in entries) throw diskError(entries.errno);
    return entries;
  }

  /** Resolves with the file's stamp. */
  async place(file: Placement): Promise<string> {
    const placed = await this.batches.add(file, lengthOf(file.pieces));
    if ('errno' in placed) throw diskError(placed.errno);
    return placed.stamp;
  }

  async close(): Promise<void> {
    await this.call({ kind: 'close' }).catch(() => undefined);
    await this.worker.terminate();
  }

  private placeBatch(files: Placement[]): Promise<Placed[]> {
    // Posting a view would clone the whole buffer behind it.
    const own = (piece: Uint8Array): Uint8Array => (spansItsBuffer(piece) ? piece : copyOf(piece));
    const placements = files.map((file) => ({ ...file, pieces: file.pieces?.map(own) ?? null }));
    const moved = placements.flatMap(
      ({ pieces }) => pieces?.map(({ buffer }) => buffer as ArrayBuffer) ?? [],
    );
    return this.call({ kind: 'place', placements }, moved) as Promise<Placed[]>;
  }

  private call(request: DiskRequest, transfer: ArrayBuffer[] = []): Promise<unknown> {
    if (this.crash) return Promise.reject(this.crash);
    const call = Promise.withResolvers<unknown>();
    this.calls.set(++this.lastId, call);
    this.worker.postMessage({ id: this.lastId, request }, transfer);
    return call.promise;
  }
}
