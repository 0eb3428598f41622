import { KeepsakeError } from '@keepsake/core';
import type { HostTools } from '../host-tools';

/** Without a service worker a download is gathered in memory, which phones run out of early. */
const MAX_BLOB_BYTES = 500 * 1024 * 1024;
/** The browser may still be writing the last pieces after it has taken them. */
const KEEP_URL_MS = 60_000;

export interface Download {
  name: string;
  mime: string;
  size: number | null;
  content: AsyncIterable<Uint8Array>;
}

async function saveBlob(tools: HostTools, file: Download): Promise<void> {
  const parts: Blob[] = [];
  let size = 0;
  for await (const piece of file.content) {
    size += piece.length;
    if ((file.size ?? size) > MAX_BLOB_BYTES) throw new KeepsakeError('download_blocked');
    parts.push(new Blob([piece as Uint8Array<ArrayBuffer>]));
  }
  // Its real type could make the URL open as a document of our own origin.
  const url = URL.createObjectURL(new Blob(parts, { type: 'application/octet-stream' }));
  await tools.page.download(url, file.name);
  setTimeout(() => URL.revokeObjectURL(url), KEEP_URL_MS);
}

/**
 * Streams content into the browser's downloads, as fast as the browser takes it. If the content
 * throws, the download fails, so the browser never keeps a short file.
 */
export async function saveStream(
  tools: HostTools,
  file: Download,
  signal: AbortSignal,
): Promise<void> {
  let settle: (error?: unknown) => void = () => undefined;
  const taken = new Promise<unknown>((resolve) => (settle = resolve));
  const cancel = (): void => settle(new KeepsakeError('cancelled'));
  let started = false;

  async function* stream(): AsyncGenerator<Uint8Array> {
    // The browser's own "retry" would otherwise save the rest of the content as the whole.
    if (started) throw new KeepsakeError('cancelled');
    started = true;
    try {
      yield* file.content;
      settle();
    } catch (error) {
      settle(error);
      throw error;
    } finally {
      cancel();
    }
  }

  const { name, mime, size } = file;
  const served = await tools.files.serve({ name, mime, size, stream });
  if (!served) return saveBlob(tools, file);
  signal.addEventListener('abort', cancel);
  try {
    if (signal.aborted) cancel();
    else await tools.page.download(served.url, name);
    const error = await taken;
    if (error) throw error;
    setTimeout(() => served.revoke(), KEEP_URL_MS);
  } catch (error) {
    served.revoke();
    throw error;
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}
