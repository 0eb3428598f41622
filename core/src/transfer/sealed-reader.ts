import {
  CHUNK_BYTES,
  KeepsakeError,
  MAX_BATCH,
  chunkCount,
  plainLength,
  splitRun,
  type Route,
  type Run,
  type readFiles,
} from '@keepsake/protocol';
import { ContentHasher } from '../crypto/content-hash.ts';
import type { RunResult } from '../crypto/port.ts';
import type { Host } from '../ports/host.ts';
import type { ByteSource } from '../ports/source.ts';
import type { AccountScope } from '../scope.ts';
import { Batcher } from './batcher.ts';
import { readRange } from './read-range.ts';

/** Wraps each fetch of a stream, for a caller that wants to retry it. */
export type Attempt = <T>(fetch: () => Promise<T>) => Promise<T>;

type RunRequest = Run & { fileId: string };

type Scope = Pick<AccountScope, 'api'> & { host: Pick<Host, 'crypto' | 'capacity'> };

interface SealedFile {
  id: string;
  record: { size: number; contentHash?: string };
}

export interface ReaderOptions<File> {
  route: Route<typeof readFiles.input, typeof readFiles.output>;
  keyOf(file: File): Uint8Array;
  onDamaged?(file: File): Promise<void>;
}

/** A long run has a request to itself, so that its reply can be decrypted without a copy. */
function goesAlone({ count }: Run): boolean {
  return count > 2;
}

/**
 * Downloads and decrypts files. Runs asked for together share requests. Whatever fails to
 * authenticate throws `damaged`.
 */
export class SealedReader<File extends SealedFile> {
  private readonly scope: Scope;
  private readonly options: ReaderOptions<File>;
  private readonly requests: Batcher<RunRequest, Uint8Array | KeepsakeError>;

  constructor(scope: Scope, options: ReaderOptions<File>) {
    this.scope = scope;
    this.options = options;
    const { requestsAtOnce, runChunks } = scope.host.capacity;
    this.requests = new Batcher({
      run: (runs) => this.fetch(runs),
      batchesAtOnce: requestsAtOnce,
      maxJobs: MAX_BATCH,
      maxWeight: () => runChunks * CHUNK_BYTES,
    });
  }

  /** The bytes of a run exactly as the server holds them. */
  async sealedRun(file: File, run: Run): Promise<Uint8Array> {
    const { runChunks } = this.scope.host.capacity;
    const weight = goesAlone(run) ? runChunks * CHUNK_BYTES : plainLength(file.record.size, run);
    const reply = await this.requests.add({ fileId: file.id, ...run }, weight);
    if (!(reply instanceof KeepsakeError)) return reply;
    if (reply.code === 'damaged') await this.options.onDamaged?.(file);
    throw reply;
  }

  /** Decrypts sealed bytes from `sealedRun` or a cache. It may take `bytes` from the caller. */
  async openRun(
    file: File,
    run: Run,
    bytes: Uint8Array,
    hasBufferToItself = false,
  ): Promise<RunResult> {
    const key = this.options.keyOf(file);
    const job = {
      ...run,
      fileId: file.id,
      fileSize: file.record.size,
      key,
      bytes,
      hasBufferToItself,
    };
    return (await this.scope.host.crypto.openRun(job)) ?? this.damaged(file);
  }

  /**
   * The whole file in order, with `ahead` runs fetched in advance. The last piece comes only after
   * the content hash has matched, so a consumer that reaches the end has the exact file.
   */
  async *stream(
    file: File,
    ahead = 3,
    attempt: Attempt = (fetch) => fetch(),
  ): AsyncGenerator<Uint8Array> {
    const { crypto, capacity } = this.scope.host;
    const hasher = new ContentHasher(crypto, file.record.size);
    const runs = splitRun({ first: 0, count: chunkCount(file.record.size) }, capacity.runChunks);
    const started: Promise<RunResult>[] = [];
    let next = 0;
    for (const run of runs) {
      while (next < runs.length && started.length <= ahead) {
        const coming = runs[next++]!;
        const result = attempt(() => this.plainRun(file, coming));
        // It is awaited in its turn, unless the consumer stops first.
        result.catch(() => undefined);
        started.push(result);
      }
      const { bytes, digests } = await started.shift()!;
      hasher.add(run.first, digests);
      const isLast = run === runs.at(-1);
      if (isLast && (await hasher.finish()) !== file.record.contentHash) await this.damaged(file);
      yield bytes;
    }
  }

  /** Random access that fetches only the chunks it needs. Each chunk is authenticated. */
  source(file: File): ByteSource {
    const { runChunks } = this.scope.host.capacity;
    return {
      size: file.record.size,
      read: async (offset, length) => {
        if (offset + length > file.record.size) throw new RangeError('Read past the end');
        return readRange(
          offset,
          length,
          runChunks,
          async (run) => (await this.plainRun(file, run)).bytes,
        );
      },
    };
  }

  private async plainRun(file: File, run: Run): Promise<RunResult> {
    return this.openRun(file, run, await this.sealedRun(file, run), goesAlone(run));
  }

  private async damaged(file: File): Promise<never> {
    await this.options.onDamaged?.(file);
    throw new KeepsakeError('damaged');
  }

  private async fetch(runs: RunRequest[]): Promise<(Uint8Array | KeepsakeError)[]> {
    const { header, content } = await this.scope.api.download(this.options.route, { runs });
    if (header.runs.length !== runs.length) throw new KeepsakeError('bad_reply');
    let offset = 0;
    const isShared = runs.length > 1;
    const replies = header.runs.map(({ state, length }) => {
      if (state !== 'ok') return new KeepsakeError(state);
      offset += length;
      return content[isShared ? 'slice' : 'subarray'](offset - length, offset);
    });
    if (isShared) this.scope.host.crypto.free?.(content);
    return replies;
  }
}
