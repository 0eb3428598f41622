import { KeepsakeError } from '@keepsake/core';
import type { HttpReply, HttpRequest, Transport } from '@keepsake/core/ports/transport';
import { REDIRECTED, joined, untilStalled } from './exchange';
import { createUploads } from './uploads';

const STALL_MS = 60_000;

async function send(
  { url, method, headers, body }: HttpRequest,
  signal: AbortSignal,
  moved: () => void,
): Promise<HttpReply> {
  const response = await fetch(url, {
    method,
    headers,
    body: body && joined(body),
    signal,
    redirect: 'manual',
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
}

/** A browser does not say why a connection failed, so a refused certificate is `offline` too. */
export function createTransport(stallMs = STALL_MS): Transport {
  const upload = createUploads(stallMs);
  return async (request) => {
    try {
      request.signal?.throwIfAborted();
      if (request.content?.direction === 'up') return await upload(request);
      return await untilStalled(stallMs, request.signal, (...watch) => send(request, ...watch));
    } catch (cause) {
      throw new KeepsakeError(request.signal?.aborted ? 'cancelled' : 'offline', {}, { cause });
    }
  };
}
