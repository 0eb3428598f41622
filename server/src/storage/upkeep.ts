import { sharedCall } from '../shared-call.ts';
import type { StorageContext } from './objects.ts';
import { reclaim } from './reclaim.ts';
import { catchUp } from './replicate.ts';

/**
 * Does what commits leave to do in storage: rewrites, copies and removals. The work is listed in
 * the database, so whatever this process does not finish, a later run or another process does.
 */
export class Upkeep {
  private readonly context: StorageContext;
  private readonly stopping = new AbortController();
  private readonly reclaim: () => Promise<void>;
  /** One for each location, so that a slow one holds up no other. */
  private readonly catchUps: (() => Promise<void>)[];

  constructor(context: StorageContext) {
    const { signal } = this.stopping;
    this.context = context;
    this.reclaim = sharedCall(() => reclaim(context, signal));
    this.catchUps = context.locations.all.map((location) =>
      sharedCall(() => catchUp(context, location, signal)),
    );
  }

  /** Starts on what is due, without waiting for it. */
  wake(): void {
    this.work().catch((error) => this.context.log.error({ err: error }, 'upkeep failed'));
  }

  /** Looks for locations that have come back, then does all that is due. */
  async run(): Promise<void> {
    await this.context.locations.available();
    await this.work();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.allSettled([this.reclaim(), ...this.catchUps.map((catchUp) => catchUp())]);
  }

  private async work(): Promise<void> {
    try {
      await this.reclaim();
    } finally {
      await Promise.all(this.catchUps.map((catchUp) => catchUp()));
    }
  }
}
