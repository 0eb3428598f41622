import type { FastifyInstance } from 'fastify';
import { readState } from '../recovery/state.ts';
import type { StorageContext } from '../storage/objects.ts';
import { storageWarnings } from './status.ts';

/** Public and cheap. It answers 503 only when the server cannot do its work at all. */
export function addHealth(app: FastifyInstance, { db, locations }: StorageContext): void {
  app.get('/health', async (_request, reply) => {
    const database = await readState(db, 'epoch').then(
      () => 'ok',
      () => 'unreachable',
    );
    const states = locations.all.map((location) => locations.stateOf(location));
    const works = database === 'ok' && states.includes('ok');
    const flawless = states.every((state) => state === 'ok');
    void reply.code(works ? 200 : 503).header('cache-control', 'no-store');
    return {
      status: !works ? 'down' : flawless ? 'ok' : 'degraded',
      database,
      locations: states,
      warnings: storageWarnings(locations),
    };
  });
}
