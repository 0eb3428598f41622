import { CHUNK_BYTES } from '@keepsake/protocol';
import { DIGEST_BYTES } from '../crypto/chunks.ts';
import type { CryptoPort } from '../crypto/port.ts';
import type { ExportFolder } from './port.ts';

const READ_BYTES = 8 * CHUNK_BYTES;

export type Hashing = Pick<CryptoPort, 'sodium' | 'sha256'>;

/** The content hash of bytes that come in pieces of any size. */
export async function hashContent(
  crypto: Hashing,
  content: AsyncIterable<Uint8Array>,
): Promise<string> {
  const digests: Uint8Array[] = [];
  let chunk: Uint8Array[] = [];
  let filled = 0;
  async function endChunk(): Promise<void> {
    digests.push(await crypto.sha256(joined(chunk, filled)));
    chunk = [];
    filled = 0;
  }
  for await (const piece of content) {
    for (let offset = 0; offset < piece.length;) {
      const part = piece.subarray(offset, offset + CHUNK_BYTES - filled);
      chunk.push(part);
      offset += part.length;
      filled += part.length;
      if (filled === CHUNK_BYTES) await endChunk();
    }
  }
  if (filled > 0) await endChunk();
  const all = joined(digests, digests.length * DIGEST_BYTES);
  return crypto.sodium.toBase64(await crypto.sha256(all));
}

function joined(pieces: Uint8Array[], length: number): Uint8Array {
  if (pieces.length === 1) return pieces[0]!;
  const all = new Uint8Array(length);
  let offset = 0;
  for (const piece of pieces) {
    all.set(piece, offset);
    offset += piece.length;
  }
  return all;
}

/** Nothing, if there is no such file. */
export async function* readPieces(folder: ExportFolder, path: string): AsyncGenerator<Uint8Array> {
  const file = await folder.open(path);
  if (!file) return;
  try {
    for (let offset = 0; offset < file.size; offset += READ_BYTES) {
      yield await file.read(offset, Math.min(READ_BYTES, file.size - offset));
    }
  } finally {
    await file.close();
  }
}

export async function readWhole(folder: ExportFolder, path: string): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let length = 0;
  for await (const piece of readPieces(folder, path)) {
    pieces.push(piece);
    length += piece.length;
  }
  return joined(pieces, length);
}
