import { setMaxListeners } from 'node:events';
import { KeepsakeError } from '@keepsake/core';
import type { HttpReply, HttpRequest, Transport } from '@keepsake/core/ports/transport';
import type { Dispatcher } from 'undici';
import { allocate, release, releaseAll } from './buffers.ts';
import { errnoOf } from './errno.ts';

const CONNECT_MS = 15_000;
const STALL_MS = 90_000;
/** Each slice that leaves restarts the stall timer, so a slow link is not taken for a dead one. */
const SLICE_BYTES = 1024 * 1024;
/** Far more than any route gives. It stops a hostile server from filling our memory. */
const MOST_REPLY_BYTES = 256 * 1024 * 1024;
const SOCKET_BUFFER_BYTES = 64 * 1024;
const UNTRUSTED = /CERT|SELF_SIGNED|UNABLE_TO_(GET|VERIFY)|INVALID_(CA|PURPOSE)|HOSTNAME_MISMATCH/;

export interface TransportOptions {
  /** PEM certificates to trust beside Node's, the system's and `NODE_EXTRA_CA_CERTS`. */
  authorities?: string[];
  /** How long a connection may move nothing before it counts as dropped. */
  stallMs?: number;
}

async function createAgent(secure: boolean, options: TransportOptions): Promise<Dispatcher> {
  const { Agent } = await import('undici');
  const { authorities = [], stallMs = STALL_MS } = options;
  // Reading the system's certificates is slow, and a server on loopback needs none.
  const tls = secure ? await import('node:tls') : undefined;
  const secureContext = tls?.createSecureContext({
    ca: [...tls.getCACertificates('default'), ...tls.getCACertificates('system'), ...authorities],
  });
  return new Agent({
    connect: { timeout: CONNECT_MS, secureContext },
    headersTimeout: stallMs,
    bodyTimeout: stallMs,
    // Several connections fill a long link, where HTTP/2's one flow-control window would not.
    allowH2: false,
  });
}

/**
 * undici asks for the next slice only when a long one has left the socket, but a short one may still
 * be there when the reply comes. Those are copied, so that after `onRead` no piece is in use.
 */
function* slices(pieces: Uint8Array[], onRead: () => void): Generator<Uint8Array> {
  for (const piece of pieces) {
    for (let at = 0; at < piece.length; at += SLICE_BYTES) {
      const slice = piece.subarray(at, at + SLICE_BYTES);
      yield slice.length > SOCKET_BUFFER_BYTES ? slice : Buffer.from(slice);
    }
  }
  onRead();
}

function failure(cause: unknown, signal?: AbortSignal): KeepsakeError {
  if (signal?.aborted) return new KeepsakeError('cancelled');
  if (cause instanceof KeepsakeError) return cause;
  return new KeepsakeError(
    UNTRUSTED.test(errnoOf(cause)) ? 'certificate' : 'offline',
    {},
    { cause },
  );
}

/** Gathers a reply into one buffer, which is allocated once if the length was announced. */
class ReplyBody {
  private bytes: Uint8Array = new Uint8Array();
  private length = 0;
  private last: Uint8Array | undefined;

  reserve(length: number): void {
    if (length > MOST_REPLY_BYTES) throw new KeepsakeError('bad_reply');
    if (length <= this.bytes.length) return;
    const larger = allocate(Math.max(length, 2 * this.bytes.length));
    larger.set(this.bytes.subarray(0, this.length));
    this.bytes = larger;
  }

  add(piece: Uint8Array): void {
    this.reserve(this.length + piece.length);
    this.bytes.set(piece, this.length);
    this.length += piece.length;
    // The parser has finished with one read from the socket when it hands over a part of the next.
    if (this.last && this.last.buffer !== piece.buffer) releaseAll(this.last);
    this.last = piece;
  }

  whole(): Uint8Array {
    return this.length === this.bytes.length ? this.bytes : this.bytes.slice(0, this.length);
  }
}

function exchange(agent: Dispatcher, url: URL, request: HttpRequest): Promise<HttpReply> {
  const { method, signal, body } = request;
  const { promise, resolve, reject } = Promise.withResolvers<HttpReply>();
  const length = body?.reduce((sum, piece) => sum + piece.length, 0);
  const reply = new ReplyBody();
  let status = 0;
  let isRead = false;
  let call: Dispatcher.DispatchController | undefined;

  function cancel(): void {
    call?.abort(new KeepsakeError('cancelled'));
    reject(new KeepsakeError('cancelled'));
  }
  signal?.addEventListener('abort', cancel);

  agent.dispatch(
    {
      origin: url.origin,
      path: url.pathname + url.search,
      method,
      headers: length ? { ...request.headers, 'content-length': String(length) } : request.headers,
      // undici takes any iterable, though its types leave that out.
      body: body && length ? (slices(body, () => (isRead = true)) as unknown as Uint8Array) : null,
    },
    {
      onRequestStart(controller) {
        call = controller;
        if (signal?.aborted) cancel();
      },
      onResponseStart(_, statusCode, headers) {
        status = statusCode;
        reply.reserve(Number(headers['content-length']) || 0);
      },
      onResponseData: (_, piece) => reply.add(piece),
      onResponseEnd() {
        if (status === 200 && isRead && request.content?.direction === 'up') body?.forEach(release);
        resolve({ status, body: reply.whole() });
      },
      onResponseError: (_, error) => reject(failure(error, signal)),
    },
  );
  return promise.finally(() => signal?.removeEventListener('abort', cancel));
}

export function createTransport(options: TransportOptions = {}): {
  send: Transport;
  close(): Promise<void>;
} {
  const agents = new Map<string, Promise<Dispatcher>>();
  return {
    async send(request) {
      const url = new URL(request.url);
      if (!agents.has(url.protocol)) {
        agents.set(url.protocol, createAgent(url.protocol === 'https:', options));
      }
      const agent = await agents.get(url.protocol)!;
      if (request.signal?.aborted) throw new KeepsakeError('cancelled');
      // One signal stands behind every request of a session, so many listeners are no leak.
      if (request.signal) setMaxListeners(0, request.signal);
      return exchange(agent, url, request);
    },
    async close() {
      for (const agent of agents.values()) await (await agent).destroy();
    },
  };
}
