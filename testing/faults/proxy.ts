import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** What becomes of one request. `share` is how much of the body gets through, from 0 to 1. */
export interface Treatment {
  harm?: 'cut request' | 'cut reply' | 'lose reply' | 'repeat request';
  share?: number;
  /** Called as the request goes to the server. */
  onRequest?(): void;
  /** Called once the server has answered, before the client hears of it. */
  onReply?(): void;
}

export interface ProxyOptions {
  /** The server's address, once it is up. */
  target(): Promise<string>;
  treat(incoming: IncomingMessage): Treatment;
}

function forward(
  url: string,
  { method, url: path, headers }: IncomingMessage,
  body: Buffer,
  length = body.length,
): Promise<[IncomingMessage, Buffer]> {
  return new Promise((resolve, reject) => {
    const outgoing = request(url + path, { method, headers, agent: false }, (reply) =>
      buffer(reply).then((content) => resolve([reply, content]), reject),
    ).on('error', reject);
    if (length === body.length) outgoing.end(body);
    else outgoing.write(body.subarray(0, length), () => outgoing.destroy(new Error('cut')));
  });
}

async function relay(
  { target, treat }: ProxyOptions,
  incoming: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const body = await buffer(incoming);
  const url = await target();
  const { harm, share = 0, onRequest, onReply } = treat(incoming);
  onRequest?.();
  if (harm === 'cut request' && body.length === 0) return void response.destroy();
  const length = harm === 'cut request' ? Math.floor(body.length * share) : body.length;
  // Both copies race, and the client hears the answer to one.
  const copies = Array.from({ length: harm === 'repeat request' ? 2 : 1 }, () =>
    forward(url, incoming, body, length),
  );
  const [reply, content] = (await Promise.all(copies)).at(-1)!;
  onReply?.();
  if (harm === 'lose reply') return void response.destroy();
  response.writeHead(reply.statusCode!, { ...reply.headers, connection: 'keep-alive' });
  if (harm !== 'cut reply') return void response.end(content);
  response.write(content.subarray(0, Math.floor(content.length * share)), () => response.destroy());
}

/** Stands between client and server on loopback, and keeps its port while the server restarts. */
export async function startProxy(options: ProxyOptions): Promise<{ url: string; close(): void }> {
  const server = createServer({ keepAliveTimeout: 0 }, (incoming, response) => {
    relay(options, incoming, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
