import { crc32 } from 'node:zlib';
import {
  KeepsakeError,
  MAX_CONTENT_BYTES,
  MAX_FILE_BYTES,
  SEAL_OVERHEAD,
  chunkCount,
  type UploadRun,
} from '@keepsake/protocol';
import type { BodyReader } from '../http/body-reader.ts';
import type { Draft } from '../storage/objects.ts';
import { SEALED_CHUNK_BYTES, encodeChecksums } from '../storage/pieces.ts';
import type { PieceRow } from '../storage/schema.ts';
import type { ObjectWriter } from '../storage/writer.ts';

const KIB = 1024;
/** Shared out among the requests under way: a few get large writes, and a crowd stays small. */
const BUFFER_BYTES = 16 * 1024 * KIB;
const MIN_BATCH_BYTES = 64 * KIB;
const MAX_BATCH_BYTES = 1024 * KIB;

export interface Received {
  draft: Draft;
  /** One for each run. */
  pieces: PieceRow[];
}

function chunkLengths({ first, count, length }: UploadRun): number[] {
  const last = length - (count - 1) * SEALED_CHUNK_BYTES;
  if (last <= SEAL_OVERHEAD || last > SEALED_CHUNK_BYTES || first >= chunkCount(MAX_FILE_BYTES)) {
    throw new KeepsakeError('bad_request', { field: 'runs' });
  }
  return [...Array<number>(count - 1).fill(SEALED_CHUNK_BYTES), last];
}

/** Streams a request's content into one object, and notes each chunk's checksum on the way. */
export class Intake {
  private readonly writer: ObjectWriter;
  private active = 0;

  constructor(writer: ObjectWriter) {
    this.writer = writer;
  }

  /** Resolves once the content is durable in one location. Null if there is none. */
  async receive(accountId: string, runs: UploadRun[], body: BodyReader): Promise<Received | null> {
    const size = runs.reduce((sum, run) => sum + run.length, 0);
    if (size > MAX_CONTENT_BYTES) throw new KeepsakeError('request_too_large');
    const lengths = runs.flatMap(chunkLengths);
    if (size === 0) {
      await body.expectEnd();
      return null;
    }

    const checksums: number[] = [];
    this.active++;
    const draft = await this.writer
      .write(accountId, size, this.batches(body, lengths, checksums))
      .finally(() => this.active--);

    let offset = 0;
    const pieces = runs.map(({ id, first, count, length }): PieceRow => {
      const sums = encodeChecksums(checksums.splice(0, count));
      const piece = { file_id: id, first, count, object_id: draft.id, offset, length };
      offset += length;
      return { ...piece, checksums: sums };
    });
    return { draft, pieces };
  }

  private async *batches(
    body: BodyReader,
    lengths: number[],
    checksums: number[],
  ): AsyncGenerator<Buffer[]> {
    let batch: Buffer[] = [];
    let room = this.batchBytes();
    for (const length of lengths) {
      let checksum = 0;
      for (let left = length; left > 0;) {
        if (room === 0) {
          yield batch;
          batch = [];
          room = this.batchBytes();
        }
        const wanted = Math.min(left, room);
        for (const part of await body.take(wanted)) {
          checksum = crc32(part, checksum);
          batch.push(part);
        }
        left -= wanted;
        room -= wanted;
      }
      checksums.push(checksum);
    }
    await body.expectEnd();
    yield batch;
  }

  private batchBytes(): number {
    const share = Math.floor(BUFFER_BYTES / this.active);
    return Math.max(MIN_BATCH_BYTES, Math.min(MAX_BATCH_BYTES, share));
  }
}
