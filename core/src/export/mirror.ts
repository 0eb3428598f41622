import type { AccountScope } from '../scope.ts';
import { readState, stateWrite } from '../store/state.ts';
import type { Mirror } from './api.ts';
import type { Jobs } from './jobs.ts';

const STATE_NAME = 'export-mirror';
/** Lets a burst of changes share one run. */
const AFTER_CHANGE_MS = 5000;
const AFTER_FAILURE_MS = 5 * 60_000;
/** Catches files that were deleted from the folder. */
const AFTER_SUCCESS_MS = 60 * 60_000;
/** While a large library keeps changing, checking its mirror takes a fifth of the time at most. */
const REST_PER_RUN = 4;

/** Keeps one folder up to date for as long as an app is running. */
export class MirrorKeeper {
  mirror: Mirror | null = null;
  private readonly scope: AccountScope;
  private readonly jobs: Jobs;
  private timer: { dueAt: number; cancel(): void } | null = null;
  private running = false;
  private changedMeanwhile = false;
  private restMs = AFTER_CHANGE_MS;
  private unsubscribe?: () => void;

  constructor(scope: AccountScope, jobs: Jobs) {
    this.scope = scope;
    this.jobs = jobs;
  }

  async load(automatic: boolean): Promise<void> {
    this.mirror = await readState<Mirror>(this.scope.db, STATE_NAME);
    if (!automatic) return;
    this.unsubscribe = this.scope.events.on('library', () => this.runWithin(this.restMs));
    this.runWithin(AFTER_CHANGE_MS);
  }

  async set(mirror: Mirror | null): Promise<void> {
    const { db, host } = this.scope;
    // Only now may the folder be made: later its absence means that its drive is unplugged.
    if (mirror) await (await host.exports.openFolder(mirror.folder.id, { create: true })).close();
    await db.write([stateWrite(STATE_NAME, mirror)]);
    this.mirror = mirror;
    await this.jobs.cancel(({ automatic }) => automatic);
    this.runWithin(0);
  }

  close(): void {
    this.unsubscribe?.();
    this.timer?.cancel();
  }

  private runWithin(ms: number): void {
    const { host, signal } = this.scope;
    if (!this.mirror || !this.unsubscribe || signal.aborted) return;
    this.changedMeanwhile = this.running;
    const dueAt = host.clock.now() + ms;
    if (this.running || (this.timer && this.timer.dueAt <= dueAt)) return;
    this.timer?.cancel();
    this.timer = { dueAt, cancel: host.clock.after(ms, () => void this.run()) };
  }

  private async run(): Promise<void> {
    this.timer = null;
    if (!this.mirror) return;
    const { clock } = this.scope.host;
    const { folder, hidden } = this.mirror;
    const startedAt = clock.now();
    this.running = true;
    const report = await this.jobs
      .run({ what: { kind: 'everything' }, to: { kind: 'folder', ...folder }, hidden }, true)
      .catch(() => null);
    this.running = false;
    const rest = Math.min(AFTER_FAILURE_MS, REST_PER_RUN * (clock.now() - startedAt));
    this.restMs = Math.max(AFTER_CHANGE_MS, rest);
    const idleMs = report?.complete ? AFTER_SUCCESS_MS : AFTER_FAILURE_MS;
    this.runWithin(this.changedMeanwhile ? this.restMs : idleMs);
  }
}
