import { KeepsakeError, codeOf, type ErrorCode } from '@keepsake/protocol';
import type { Clock } from '../ports/device.ts';

const PASSING: ErrorCode[] = ['offline', 'rate_limited', 'storage_unavailable'];
const WAITS_MS = [250, 1000, 2000, 4000, 8000, 15_000, 30_000];

export interface PatienceOptions {
  clock: Clock;
  signal: AbortSignal;
  /** False where the server is already known to be away. */
  retry: boolean;
  onWaiting(waiting: boolean): void;
}

/**
 * Tries a download again for about a minute, so that a dropped connection costs one request and not
 * a whole video. Cancelling ends every attempt at once, even one that has stalled.
 */
export class Patience {
  private readonly options: PatienceOptions;
  private readonly interruptions = new Set<() => void>();
  private retrying = 0;

  constructor(options: PatienceOptions) {
    this.options = options;
    options.signal.addEventListener('abort', () => this.interruptions.forEach((end) => end()));
  }

  readonly attempt = <T>(fetch: () => Promise<T>): Promise<T> => {
    const { clock, signal, retry, onWaiting } = this.options;
    if (signal.aborted) return Promise.reject(new KeepsakeError('cancelled'));
    return new Promise<T>((resolve, reject) => {
      let failures = 0;
      let cancelWait: (() => void) | undefined;
      const end = (settle: () => void): void => {
        if (!this.interruptions.delete(interrupt)) return;
        cancelWait?.();
        if (failures > 0 && --this.retrying === 0) onWaiting(false);
        settle();
      };
      const interrupt = (): void => end(() => reject(new KeepsakeError('cancelled')));
      const onFailure = (error: unknown): void => {
        const wait = WAITS_MS[failures];
        const mayPass = retry && !signal.aborted && PASSING.includes(codeOf(error));
        if (!mayPass || wait === undefined) return end(() => reject(error));
        if (failures++ === 0 && this.retrying++ === 0) onWaiting(true);
        cancelWait = clock.after(wait, run);
      };
      const run = (): void => void fetch().then((value) => end(() => resolve(value)), onFailure);
      this.interruptions.add(interrupt);
      run();
    });
  };
}
