import { setTimeout as sleep } from 'node:timers/promises';
import { KeepsakeError, type Route, type ServerErrorCode } from '@keepsake/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export type Fault = {
  /** Default: every call of the API. */
  route?: Pick<Route, 'path'>;
  /** Lets this many matching requests pass first. */
  after?: number;
  /** Default: until it is removed. */
  times?: number;
} & (
  | { kind: 'delay'; ms: number }
  /** Keeps requests waiting until the promise settles. */
  | { kind: 'hold'; until: Promise<unknown> }
  /** Cuts the connection before the request is handled. */
  | { kind: 'drop' }
  /** Handles the request, then cuts the connection instead of replying. */
  | { kind: 'lose-reply' }
  | { kind: 'refuse'; error: ServerErrorCode }
  /** Answers a larger body with a bare 413, as nginx does. */
  | { kind: 'proxy-limit'; maxBytes: number }
);

export interface ActiveFault {
  /** How many requests it has struck. */
  hits: number;
  remove(): void;
}

function matches(fault: Fault, request: FastifyRequest): boolean {
  const path = request.routeOptions.url ?? '';
  if (fault.route ? path !== fault.route.path : !path.startsWith('/api/')) return false;
  return fault.kind !== 'proxy-limit' || Number(request.headers['content-length']) > fault.maxBytes;
}

/** Slowness, drops and refusals. They can be set only from inside the process. */
export class Faults {
  private readonly active = new Map<ActiveFault, { fault: Fault; seen: number }>();

  add(fault: Fault): ActiveFault {
    const handle: ActiveFault = { hits: 0, remove: () => void this.active.delete(handle) };
    this.active.set(handle, { fault, seen: 0 });
    return handle;
  }

  clear(): void {
    this.active.clear();
  }

  install(app: FastifyInstance): void {
    const unanswered = new WeakSet<FastifyRequest>();
    app.addHook('onRequest', async (request, reply) => {
      for (const fault of this.striking(request)) {
        if (fault.kind === 'delay') await sleep(fault.ms);
        if (fault.kind === 'hold') await fault.until;
        if (fault.kind === 'lose-reply') unanswered.add(request);
        if (fault.kind === 'refuse') throw new KeepsakeError(fault.error);
        if (fault.kind === 'drop') return void reply.hijack().raw.destroy();
        if (fault.kind === 'proxy-limit') {
          return reply.code(413).type('text/html').send('<h1>413 Request Entity Too Large</h1>');
        }
      }
    });
    app.addHook('onSend', (request, reply, payload, next) => {
      if (unanswered.has(request)) reply.raw.destroy();
      next(null, payload);
    });
  }

  private *striking(request: FastifyRequest): Generator<Fault> {
    for (const [handle, state] of [...this.active]) {
      const { after = 0, times = Infinity } = state.fault;
      if (!matches(state.fault, request) || ++state.seen <= after || handle.hits >= times) continue;
      handle.hits++;
      yield state.fault;
    }
  }
}
