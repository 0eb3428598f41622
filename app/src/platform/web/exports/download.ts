import { KeepsakeError } from '@keepsake/core';
import type { Parcel, ParcelOptions } from '@keepsake/core/export/port';
import { ZipWriter, configure } from '@zip.js/zip.js/lib/zip-core-custom.js';
import type { HostTools } from '../host-tools';
import { saveStream } from './save-stream';

/** Each piece costs a trip to the service worker, so headers and small files travel together. */
const PIECE_BYTES = 1024 * 1024;

configure({ useWebWorkers: false, chunkSize: PIECE_BYTES });

function readableOf(content: AsyncIterable<Uint8Array>): ReadableStream<Uint8Array> {
  const pieces = content[Symbol.asyncIterator]();
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await pieces.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
  });
}

async function* gathered(reader: ReadableStreamDefaultReader): AsyncGenerator<Uint8Array> {
  let buffer = new Uint8Array(PIECE_BYTES);
  let used = 0;
  for (let read; !(read = await reader.read()).done;) {
    for (let rest = read.value as Uint8Array; rest.length > 0;) {
      const part = rest.subarray(0, PIECE_BYTES - used);
      buffer.set(part, used);
      used += part.length;
      rest = rest.subarray(part.length);
      if (used < PIECE_BYTES) continue;
      yield buffer;
      buffer = new Uint8Array(PIECE_BYTES);
      used = 0;
    }
  }
  if (used > 0) yield buffer.slice(0, used);
}

/** A file that fails part-way is left out of the archive's directory, so nothing extracts it. */
function zipParcel(tools: HostTools, name: string, signal: AbortSignal): Parcel {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  const reader = readable.getReader();
  const zip = new ZipWriter(writable, { level: 0 });
  const stop = new AbortController();
  signal.addEventListener('abort', () => stop.abort());
  let saving: Promise<void> | undefined;
  let failure: unknown;

  /** The download starts with the first file, and its failure ends every write that waits on it. */
  function save(): Promise<void> {
    const archive = { name, mime: 'application/zip', size: null, content: gathered(reader) };
    return (saving ??= saveStream(tools, archive, stop.signal).catch((error: unknown) => {
      failure = error;
      return reader.cancel(error);
    }));
  }

  async function writing(work: Promise<unknown>): Promise<void> {
    await work.catch((error: unknown) => Promise.reject(failure ?? error));
    if (failure) throw failure;
  }

  return {
    async add(path, { size, modifiedAt, content }) {
      if (signal.aborted) throw new KeepsakeError('cancelled');
      void save();
      const source = { readable: readableOf(content), size };
      await writing(zip.add(path, source, { lastModDate: new Date(modifiedAt) }));
    },
    send: () => writing(zip.close().then(save)),
    async discard() {
      stop.abort();
      await saving;
    },
  };
}

export function openDownload(tools: HostTools, { archiveName, signal }: ParcelOptions): Parcel {
  if (archiveName !== null) return zipParcel(tools, archiveName, signal);
  return {
    add: (name, file) => saveStream(tools, { ...file, name }, signal),
    send: async () => undefined,
    discard: async () => undefined,
  };
}
