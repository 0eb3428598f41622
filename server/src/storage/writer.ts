import { KeepsakeError } from '@keepsake/protocol';
import { Allowance } from './allowance.ts';
import type { Location } from './location.ts';
import {
  abandonObject,
  beginObject,
  objectKey,
  type Draft,
  type StorageContext,
} from './objects.ts';

const REPLAY_BYTES = 64 * 1024 * 1024;

/** Content that arrives once, and can be gone through again for as long as it is kept. */
class Replay {
  /** What went wrong with the content itself, as opposed to a location. */
  failure: unknown;
  private readonly source: AsyncIterator<Uint8Array[]>;
  private readonly kept: Promise<IteratorResult<Uint8Array[]>>[] | null;
  private started = false;

  constructor(source: AsyncIterable<Uint8Array[]>, keep: boolean) {
    this.source = source[Symbol.asyncIterator]();
    this.kept = keep ? [] : null;
  }

  get isKept(): boolean {
    return this.kept !== null;
  }

  get possible(): boolean {
    return this.kept !== null || !this.started;
  }

  /** A location may answer as soon as it has every byte, before the source has checked its end. */
  async finish(): Promise<void> {
    await this.source.next();
    if (this.failure) throw this.failure;
  }

  /** Not awaited, since the source may be waiting for a device that has gone silent. */
  close(): void {
    this.source.return?.().catch(() => undefined);
  }

  async *batches(): AsyncGenerator<Uint8Array[]> {
    this.started = true;
    for (let index = 0; ; index++) {
      const next = this.kept ? (this.kept[index] ??= this.nextCopy()) : this.source.next();
      const { done, value } = await next.catch((error) => {
        this.failure = error;
        throw error;
      });
      if (done) return;
      yield value;
    }
  }

  /** The source may empty a batch once it is asked for the next. */
  private async nextCopy(): Promise<IteratorResult<Uint8Array[]>> {
    const next = await this.source.next();
    return next.done ? next : { value: [...next.value] };
  }
}

/** Streams new objects to the first location that takes them. */
export class ObjectWriter {
  private readonly context: StorageContext;
  private readonly replays = new Allowance(REPLAY_BYTES);

  constructor(context: StorageContext) {
    this.context = context;
  }

  async write(ownerId: string, size: number, source: AsyncIterable<Uint8Array[]>): Promise<Draft> {
    const candidates = this.context.locations.inOrder();
    const id = await beginObject(this.context, { ownerId, size });
    // Without room to keep the content, a failure midway costs a retry, which goes elsewhere.
    const release = candidates.length > 1 ? this.replays.take(size) : null;
    const replay = new Replay(source, release !== null);
    try {
      const holder = await this.writeToOne(candidates, id, size, replay);
      await replay.finish();
      return { id, size, holders: [holder] };
    } catch (error) {
      await abandonObject(this.context.db, id);
      throw error;
    } finally {
      release?.();
      replay.close();
    }
  }

  private async writeToOne(
    candidates: Location[],
    id: string,
    size: number,
    replay: Replay,
  ): Promise<Location> {
    let cause: unknown;
    for (const location of candidates) {
      if (!replay.possible) break;
      try {
        await location.requireRoom?.(size);
        await location.create(objectKey(id), {
          size,
          batches: replay.batches(),
          readOnce: !replay.isKept,
        });
        return location;
      } catch (error) {
        if (replay.failure) throw replay.failure;
        this.context.locations.failed(location, error);
        cause = error;
      }
    }
    throw new KeepsakeError('storage_unavailable', {}, { cause });
  }
}
