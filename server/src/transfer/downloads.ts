import {
  KeepsakeError,
  MAX_CONTENT_BYTES,
  chunkCount,
  sealedLength,
  splitRun,
  type InputOf,
  type OutputOf,
  type readFiles,
} from '@keepsake/protocol';
import pLimit from 'p-limit';
import { byId, forIds } from '../database/batches.ts';
import type { Db } from '../database/tables.ts';
import { freeBuffers } from '../free-buffers.ts';
import type { Download } from '../http/router.ts';
import { readableFiles } from '../library/access.ts';
import { Allowance } from '../storage/allowance.ts';
import type { StorageContext } from '../storage/objects.ts';
import { chunksOf, clip, piecesNear, type Chunk } from '../storage/pieces.ts';
import { readChunks } from '../storage/reader.ts';

const MIB = 1024 * 1024;
/** Replies that wait in memory for their devices. */
const WAITING_BYTES = 64 * MIB;
const LARGE_READS_AT_ONCE = 4;
const SMALL_READS_AT_ONCE = 16;

type FileRun = InputOf<typeof readFiles>['runs'][number];
type Reply = Download<OutputOf<typeof readFiles>>;

/** Guests' finished uploads, which their owner must check before they become files. */
async function deliveredTo(
  db: Db,
  accountId: string,
  ids: string[],
): Promise<Map<string, { size: number }>> {
  const uploads = await forIds(ids, (batch) =>
    db
      .selectFrom('deliveries')
      .innerJoin('uploads', 'uploads.id', 'deliveries.id')
      .select(['uploads.id', 'uploads.owner_id', 'uploads.size'])
      .where('deliveries.id', 'in', batch),
  );
  return byId(uploads.filter((upload) => upload.owner_id === accountId));
}

export class Downloads {
  private readonly context: StorageContext;
  private readonly waiting = new Allowance(WAITING_BYTES);
  // Apart, so that previews never queue behind videos.
  private readonly largeReads = pLimit(LARGE_READS_AT_ONCE);
  private readonly smallReads = pLimit(SMALL_READS_AT_ONCE);

  constructor(context: StorageContext) {
    this.context = context;
  }

  /** The reader is an account, or a link that may view. `sent` resolves once the reply has left. */
  async read(readerId: string, runs: FileRun[], sent: Promise<void>): Promise<Reply> {
    const lengths = await this.lengthsOf(readerId, runs);
    const total = lengths.reduce((sum, length) => sum + length, 0);
    if (total > MAX_CONTENT_BYTES) throw new KeepsakeError('request_too_large');

    const found = runs.filter((_, index) => lengths[index]);
    const turn = total > MIB ? this.largeReads : this.smallReads;
    const intact = await turn(() => this.readRuns(found));
    const states = runs.map((run, index) => {
      if (intact.has(run)) return { state: 'ok' as const, length: lengths[index]! };
      return { state: lengths[index] ? ('damaged' as const) : ('not_found' as const), length: 0 };
    });

    const good = found.filter((run) => intact.has(run));
    const release = this.waiting.take(total);
    const parts = good.flatMap((run) => intact.get(run)!);
    if (release) void sent.then(() => (release(), freeBuffers(parts)));
    else freeBuffers(parts);
    return {
      header: { runs: states },
      length: states.reduce((sum, run) => sum + run.length, 0),
      // Slow devices must not fill the memory. Past the allowance, each chunk is read again.
      content: release ? parts : this.trickle(good),
    };
  }

  /** Zero for a run that the caller cannot have. */
  private async lengthsOf(readerId: string, runs: FileRun[]): Promise<number[]> {
    const ids = runs.map((run) => run.fileId);
    const { db } = this.context;
    const files = await readableFiles(db, readerId, ids);
    const delivered = await deliveredTo(
      db,
      readerId,
      ids.filter((id) => !files.has(id)),
    );
    return runs.map((run) => {
      const size = (files.get(run.fileId) ?? delivered.get(run.fileId))?.size ?? 0;
      return run.first + run.count <= chunkCount(size) ? sealedLength(size, run) : 0;
    });
  }

  private async readRuns(runs: FileRun[]): Promise<Map<FileRun, Buffer[]>> {
    const intact = await this.attempt(runs).catch(() => new Map<FileRun, Buffer[]>());
    // A rewrite may have moved the bytes between our look-up and our read.
    const again = await this.attempt(runs.filter((run) => !intact.has(run)));
    return new Map([...intact, ...again]);
  }

  private async attempt(runs: FileRun[]): Promise<Map<FileRun, Buffer[]>> {
    const pieces = await piecesNear(this.context.db, runs);
    const places = runs.map((run): Chunk[] =>
      (pieces.get(run.fileId) ?? []).flatMap((piece) => clip(piece, run) ?? []).flatMap(chunksOf),
    );
    const bytes = await readChunks(this.context, places.flat());
    const intact = new Map<FileRun, Buffer[]>();
    runs.forEach((run, index) => {
      const parts = places[index]!.flatMap((chunk) => bytes.get(chunk) ?? []);
      if (parts.length === run.count) intact.set(run, parts);
    });
    return intact;
  }

  private async *trickle(runs: FileRun[]): AsyncGenerator<Buffer> {
    for (const { fileId, ...run } of runs) {
      for (const chunk of splitRun(run, 1)) {
        const [parts] = (await this.readRuns([{ fileId, ...chunk }])).values();
        if (!parts) throw new KeepsakeError('storage_unavailable');
        yield* parts;
      }
    }
  }
}
