import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';

export interface RecordedRequest {
  method: string;
  /** Without the query. */
  path: string;
  url: string;
  headers: IncomingHttpHeaders;
  /** The length of the body so far. */
  bytes: number;
  /** Empty unless the stand-in was started with `recordBodies`. */
  readonly body: Buffer;
}

export function recordRequests(
  app: FastifyInstance,
  requests: RecordedRequest[],
  withBodies: boolean,
): void {
  app.server.prependListener('request', (request) => {
    const { method = '', url = '', headers } = request;
    const pieces: Buffer[] = [];
    const recorded: RecordedRequest = {
      method,
      path: url.split('?')[0]!,
      url,
      headers,
      bytes: 0,
      get body() {
        return Buffer.concat(pieces);
      },
    };
    requests.push(recorded);
    // Listening for data would start the stream before the server reads it.
    const push = request.push.bind(request);
    request.push = (piece: Buffer | null) => {
      recorded.bytes += piece?.length ?? 0;
      if (piece && withBodies) pieces.push(piece);
      return push(piece);
    };
  });
}
