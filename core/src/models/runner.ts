import type { ModelName } from '@keepsake/protocol/models';
import { Mutex } from 'async-mutex';
import type { ModelInput } from '../ports/models.ts';
import { throwIfCancelled } from '../previews/deadline.ts';
import type { AccountScope } from '../scope.ts';

const IDLE_MS = 120_000;

export type RunModel = (name: ModelName, input: ModelInput) => Promise<Float32Array<ArrayBuffer>[]>;

/** Runs one model at a time, and lets go of their memory when none has been needed for a while. */
export class ModelRunner {
  private readonly scope: Pick<AccountScope, 'host' | 'signal'>;
  private readonly turn = new Mutex();
  private callOffUnload: (() => void) | null = null;

  constructor(scope: Pick<AccountScope, 'host' | 'signal'>) {
    this.scope = scope;
  }

  readonly run: RunModel = (name, input) =>
    this.turn.runExclusive(async () => {
      const { host, signal } = this.scope;
      throwIfCancelled(signal);
      this.callOffUnload?.();
      this.callOffUnload = host.clock.after(IDLE_MS, () => void this.unload());
      return host.models.run(name, input);
    });

  unload(): Promise<void> {
    return this.turn.runExclusive(async () => {
      if (!this.callOffUnload) return;
      this.callOffUnload();
      this.callOffUnload = null;
      await this.scope.host.models.unload();
    });
  }
}
