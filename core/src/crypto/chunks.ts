import {
  CHUNK_BYTES,
  SEAL_OVERHEAD,
  chunkCount,
  plainLength,
  sealedLength,
} from '@keepsake/protocol';
import { openInto, sealInto } from './box.ts';
import { context } from './context.ts';
import type { RunJob, RunResult, Sha256, Sodium } from './port.ts';

export const DIGEST_BYTES = 32;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + SEAL_OVERHEAD;

/** What a host lends to the chunk format. */
export interface ChunkTools {
  sodium: Sodium;
  /** Awaited once per chunk, so a host that works on the interface's thread yields here. */
  sha256: Sha256;
  /** A buffer that will be filled whole, so it need not start zeroed. */
  allocate(length: number): Uint8Array;
}

function chunkContext(job: RunJob, offset: number): string {
  const index = job.first + offset;
  const isLast = index === chunkCount(job.fileSize) - 1;
  return context('chunk', job.fileId, index, isLast ? 'last' : 'more');
}

function nth(bytes: Uint8Array, index: number, size: number): Uint8Array {
  return bytes.subarray(index * size, (index + 1) * size);
}

export async function digestChunks(sha256: Sha256, bytes: Uint8Array): Promise<RunResult> {
  const count = chunkCount(bytes.length);
  const digests = new Uint8Array(count * DIGEST_BYTES);
  for (let index = 0; index < count; index++) {
    digests.set(await sha256(nth(bytes, index, CHUNK_BYTES)), index * DIGEST_BYTES);
  }
  return { bytes, digests };
}

export async function sealChunks(tools: ChunkTools, job: RunJob): Promise<RunResult> {
  if (job.bytes.length !== plainLength(job.fileSize, job)) {
    throw new RangeError('The bytes do not fill the run');
  }
  const bytes = tools.allocate(sealedLength(job.fileSize, job));
  const digests = new Uint8Array(job.count * DIGEST_BYTES);
  for (let index = 0; index < job.count; index++) {
    const plain = nth(job.bytes, index, CHUNK_BYTES);
    const sealed = nth(bytes, index, SEALED_CHUNK_BYTES);
    sealInto(tools.sodium, sealed, plain, chunkContext(job, index), job.key);
    digests.set(await tools.sha256(plain), index * DIGEST_BYTES);
  }
  return { bytes, digests };
}

export async function openChunks(tools: ChunkTools, job: RunJob): Promise<RunResult | null> {
  const inFile = job.first + job.count <= chunkCount(job.fileSize);
  if (!inFile || job.bytes.length !== sealedLength(job.fileSize, job)) return null;
  const bytes = tools.allocate(plainLength(job.fileSize, job));
  const digests = new Uint8Array(job.count * DIGEST_BYTES);
  for (let index = 0; index < job.count; index++) {
    const plain = nth(bytes, index, CHUNK_BYTES);
    const sealed = nth(job.bytes, index, SEALED_CHUNK_BYTES);
    if (!openInto(tools.sodium, plain, sealed, chunkContext(job, index), job.key)) return null;
    digests.set(await tools.sha256(plain), index * DIGEST_BYTES);
  }
  return { bytes, digests };
}
