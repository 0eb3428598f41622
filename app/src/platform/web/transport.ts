import { KeepsakeError } from '@keepsake/core';
import type { HttpReply, HttpRequest, Transport } from '@keepsake/core/ports/transport';

const STALL_MS = 60_000;
/** A browser hides a redirect's own status. */
const REDIRECTED: HttpReply = { status: 307, body: new Uint8Array() };

type Send = (request: HttpRequest, signal: AbortSignal, moved: () => void) => Promise<HttpReply>;

function joined(pieces: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
}

const sendByFetch: Send = async ({ url, method, headers, body }, signal, moved) => {
  const response = await fetch(url, {
    method,
    headers,
    body: body && joined(body),
    signal,
    redirect: 'manual',
    credentials: 'omit',
    cache: 'no-store',
  });
  if (response.type === 'opaqueredirect') return REDIRECTED;
  const pieces: Uint8Array[] = [];
  const reader = response.body?.getReader();
  while (reader) {
    moved();
    const { done, value } = await reader.read();
    if (done) break;
    pieces.push(value);
  }
  return { status: response.status, body: joined(pieces) };
};

/**
 * `fetch` reports nothing while it sends, so it cannot tell a slow link from a dead one. This can,
 * but it cannot refuse a redirect either. So it carries only sealed content, and believes only a
 * reply from the address that it asked.
 */
const sendByXhr: Send = ({ url, method, headers, body }, signal, moved) =>
  new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    xhr.responseType = 'arraybuffer';
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = xhr.onprogress = moved;
    xhr.onerror = xhr.onabort = reject;
    xhr.onload = () =>
      resolve(
        xhr.responseURL === new URL(url).href
          ? { status: xhr.status, body: new Uint8Array(xhr.response as ArrayBuffer) }
          : REDIRECTED,
      );
    signal.addEventListener('abort', () => xhr.abort());
    // A buffer would be copied several times on its way to the network, and a Blob is streamed.
    xhr.send(new Blob(body as BlobPart[]));
  });

/** A browser does not say why a connection failed, so a refused certificate is `offline` too. */
export function createTransport(stallMs = STALL_MS): Transport {
  return async (request) => {
    const stop = new AbortController();
    const abort = () => stop.abort();
    let timer = setTimeout(abort, stallMs);
    const moved = () => {
      clearTimeout(timer);
      timer = setTimeout(abort, stallMs);
    };
    request.signal?.addEventListener('abort', abort);
    try {
      request.signal?.throwIfAborted();
      const send = request.content?.direction === 'up' ? sendByXhr : sendByFetch;
      return await send(request, stop.signal, moved);
    } catch (cause) {
      throw new KeepsakeError(request.signal?.aborted ? 'cancelled' : 'offline', {}, { cause });
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abort);
    }
  };
}
