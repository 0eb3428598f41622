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

  get possible(): boolean {
    return this.kept !== null || !this.started;
  }

  async *batches(): AsyncGenerator<Uint8Array[]> {
    this.started = true;
    for (let index = 0; ; index++) {
      const next = this.kept ? (this.kept[index] ??= this.source.next()) : this.source.next();
      const { done, value } = await next.catch((error) => {
        this.failure = error;
        throw error;
      });
      if (done) return;
      yield value;
    }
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
    try {
      const replay = new Replay(source, release !== null);
      return { id, size, holders: [await this.writeToOne(candidates, id, size, replay)] };
    } catch (error) {
      await abandonObject(this.context.db, id);
      throw error;
    } finally {
      release?.();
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
        await location.create(objectKey(id), { size, batches: replay.batches() });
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
