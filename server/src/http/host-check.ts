import { serverErrors } from '@keepsake/protocol';
import type { FastifyInstance } from 'fastify';
import { isLoopback } from '../settings.ts';

/** A load balancer asks for these by the machine's own address. */
const ANY_HOST = new Set(['/health', '/metrics']);

/** Answers only to its own names, so that a web page cannot reach it by pointing a name here. */
export function checkHost(app: FastifyInstance, publicUrl: string | null): void {
  const publicName = publicUrl && new URL(publicUrl).hostname;
  const message = publicUrl
    ? `This server answers at ${publicUrl}. For another name, change --public-url.`
    : 'This server answers only on this machine. To reach it from others, start it with --public-url.';

  app.addHook('onRequest', (request, reply, next) => {
    const name = URL.parse(`http://${request.headers.host}`)?.hostname ?? '';
    if (isLoopback(name) || name === publicName || ANY_HOST.has(request.url)) return next();
    void reply.code(serverErrors.wrong_host).send({ error: 'wrong_host', message });
  });
}
