import { CHUNK_BYTES, KeepsakeError, chunkCount } from '@keepsake/protocol';
import { LRUCache } from 'lru-cache';
import type { StoredFile, StoredItem } from '../library/stored-item.ts';
import { sourceOf } from '../media/bytes.ts';
import { isRaw } from '../media/kinds.ts';
import { rawPreview } from '../media/raw-preview.ts';
import type { ByteSource } from '../ports/source.ts';
import { throwIfCancelled } from './deadline.ts';
import { MAX_PIXELS, MAX_STILL_BYTES } from './limits.ts';
import type { MediaInput, ShowOptions } from './port.ts';
import type { PreviewServices } from './services.ts';

/** Players and parsers come back to the same few chunks again and again. */
const CACHED_CHUNKS = 64;
const PIECE_BYTES = 4 * CHUNK_BYTES;

export interface OpenOriginal extends MediaInput {
  close(): Promise<void>;
}

type Services = Pick<PreviewServices, 'reader' | 'backup'>;

/** Opens an item's files for decoding, from this device if it has them. */
export class Originals {
  private readonly services: Services;
  private readonly chunks = new LRUCache<string, Promise<Uint8Array>>({ max: CACHED_CHUNKS });

  constructor(services: Services) {
    this.services = services;
  }

  async local(item: StoredItem, file: StoredFile): Promise<OpenOriginal | null> {
    const asset = await this.services.backup.localCopy(item).catch(() => null);
    const { size, role, modifiedAt } = file.record;
    const match = asset?.files.find((other) =>
      role === 'edit'
        ? other.role === 'edit' && other.modifiedAt === modifiedAt
        : other.role !== 'edit' && other.size === size,
    );
    if (!asset || !match) return (await asset?.close(), null);
    return { source: match, uri: match.uri, mime: mimeOf(file), close: () => asset.close() };
  }

  /** `beforeFetch` may refuse each download. */
  remote(file: StoredFile, beforeFetch: () => Promise<void> | void): OpenOriginal {
    const { size } = file.record;
    const read = async (offset: number, length: number): Promise<Uint8Array> => {
      if (offset + length > size) throw new RangeError('Read past the end');
      await beforeFetch();
      const first = Math.floor(offset / CHUNK_BYTES);
      const bytes = new Uint8Array(length);
      const parts = Array.from(
        { length: chunkCount(offset + length) - first },
        async (_, index) => {
          const chunk = await this.chunk(file, first + index);
          const at = (first + index) * CHUNK_BYTES - offset;
          bytes.set(chunk.subarray(Math.max(0, -at), length - at), Math.max(0, at));
        },
      );
      await Promise.all(parts);
      return bytes;
    };
    return { source: { size, read }, mime: mimeOf(file), close: async () => undefined };
  }

  forget(): void {
    this.chunks.clear();
  }

  private chunk(file: StoredFile, index: number): Promise<Uint8Array> {
    const key = `${file.digest}/${index}`;
    const known = this.chunks.get(key);
    if (known) return known;
    const start = index * CHUNK_BYTES;
    const length = Math.min(CHUNK_BYTES, file.record.size - start);
    const chunk = this.services.reader.source(file).read(start, length);
    this.chunks.set(key, chunk);
    chunk.catch(() => this.chunks.delete(key));
    return chunk;
  }
}

function mimeOf(file: StoredFile): string {
  return file.record.facts?.mime ?? 'application/octet-stream';
}

/** The whole of a source, a piece at a time, so that it can report progress and be cancelled. */
export async function* piecesOf(
  source: ByteSource,
  { signal, onProgress }: ShowOptions,
): AsyncGenerator<Uint8Array> {
  const pieceAt = (offset: number): Promise<Uint8Array> => {
    const piece = source.read(offset, Math.min(PIECE_BYTES, source.size - offset));
    // It is awaited in its turn, unless the consumer stops first.
    piece.catch(() => undefined);
    return piece;
  };
  let next = pieceAt(0);
  for (let done = 0; done < source.size;) {
    const piece = await next;
    throwIfCancelled(signal);
    done += piece.length;
    if (done < source.size) next = pieceAt(done);
    yield piece;
    onProgress(done);
  }
}

export async function readWhole(source: ByteSource, options: ShowOptions): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.size);
  let offset = 0;
  for await (const piece of piecesOf(source, options)) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
}

/**
 * A still that is ready for a decoder, with any download behind it. A RAW file gives its embedded
 * JPEG, with a short side of `wanted` pixels if it has one. Throws `unsupported` past the limits.
 */
export async function decodableStill(
  file: StoredFile,
  input: MediaInput,
  wanted: number,
  options: ShowOptions,
): Promise<MediaInput> {
  const { source, mime, uri } = input;
  if (isRaw(mime)) {
    const jpeg = await rawPreview(source, mime, wanted);
    if (jpeg) return { source: sourceOf(jpeg), mime: 'image/jpeg' };
    if (!uri) throw new KeepsakeError('unsupported');
  }
  const { width = 0, height = 0 } = file.record.facts ?? {};
  const isTooLarge = source.size > MAX_STILL_BYTES || width * height > MAX_PIXELS;
  // An SVG is a document that can hold scripts and links, so no decoder is ever given one.
  if (isTooLarge || mime === 'image/svg+xml') throw new KeepsakeError('unsupported');
  return uri ? { source, mime, uri } : { source: sourceOf(await readWhole(source, options)), mime };
}
