import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import { COLLECT_CSP, COLLECT_PATH, KeepsakeError } from '@keepsake/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** The build puts a hash of each file's content in the names under these folders. */
const LASTING = /^(_expo|assets|workers)[\\/]/;
/** `/served/` belongs to the service worker. A page there would be saved as a download. */
const NOT_PAGES = /^\/(api|served)\//;

function wantsPage({ method, url, headers }: FastifyRequest): boolean {
  return method === 'GET' && !NOT_PAGES.test(url) && !!headers.accept?.includes('text/html');
}

export function hasWebApp(webDir: string | null): webDir is string {
  return webDir !== null && existsSync(join(webDir, 'index.html'));
}

/** Serves the built web app. Its own router handles every page address that is not a file. */
export async function serveWebApp(app: FastifyInstance, webDir: string | null): Promise<void> {
  const built = hasWebApp(webDir);
  if (built) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        const lasting = LASTING.test(relative(webDir, path));
        void reply.header('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!wantsPage(request)) throw new KeepsakeError('not_found');
    if (built && request.url.startsWith(COLLECT_PATH)) {
      return reply
        .headers({ 'content-security-policy': COLLECT_CSP, 'x-robots-tag': 'noindex' })
        .sendFile('collect.html');
    }
    if (built) return reply.sendFile('index.html');
    return reply.code(404).send('This Keepsake server was started without the web app.');
  });
}
