import { MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Job } from './job.ts';

const LEASE_MS = 2 * MINUTE;
const RETRY_MS = 5 * MINUTE;
const FIRST_RUN_MS = 10 * MINUTE;
const TICK_MS = 15_000;

/** Runs each job when it is due. The schedule is in the database, so processes share it. */
export class Scheduler {
  private readonly context: Pick<Context, 'db' | 'clock' | 'log'>;
  private readonly jobs: Job[];
  private readonly running = new Map<string, Promise<void>>();
  private readonly stopping = new AbortController();
  private timer: NodeJS.Timeout | undefined;

  constructor(context: Pick<Context, 'db' | 'clock' | 'log'>, jobs: Job[]) {
    this.context = context;
    this.jobs = jobs;
  }

  async start(): Promise<void> {
    // A new server has nothing to look after yet, and its first backup should have the disk.
    const due_at = this.context.clock.now() + FIRST_RUN_MS;
    await this.context.db
      .insertInto('jobs')
      .values(this.jobs.map(({ name }) => ({ name, due_at })))
      .onConflict((known) => known.doNothing())
      .execute();
    void this.runDue();
    this.timer = setInterval(() => void this.runDue(), TICK_MS).unref();
  }

  /** Jobs run side by side, so that a long scrub holds up nothing else. */
  async runDue(): Promise<void> {
    for (const job of this.jobs.filter(({ name }) => !this.running.has(name))) {
      const run = this.runIfDue(job)
        .catch((error) => this.context.log.error({ err: error, job: job.name }, 'a job failed'))
        .finally(() => this.running.delete(job.name));
      this.running.set(job.name, run);
    }
    await Promise.all(this.running.values());
  }

  /** Runs every job in turn, due or not. */
  async runAll(): Promise<void> {
    for (const job of this.jobs) await job.run(this.stopping.signal);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await Promise.all(this.running.values());
  }

  private async runIfDue(job: Job): Promise<void> {
    const { signal } = this.stopping;
    if (job.everyMs === 0) return void (await job.run(signal));
    if (!(await this.claim(job))) return;
    const renew = (): void => void this.postpone(job, LEASE_MS).catch(() => undefined);
    const renewal = setInterval(renew, LEASE_MS / 4);
    let waitMs = Math.min(job.everyMs, RETRY_MS);
    try {
      await job.run(signal);
      waitMs = signal.aborted ? 0 : job.everyMs;
    } finally {
      clearInterval(renewal);
      await this.postpone(job, waitMs);
    }
  }

  private async claim({ name }: Job): Promise<boolean> {
    const now = this.context.clock.now();
    const lease = { due_at: now + LEASE_MS };
    const claimed = await this.context.db
      .insertInto('jobs')
      .values({ name, ...lease })
      .onConflict((taken) =>
        taken.column('name').doUpdateSet(lease).where('jobs.due_at', '<=', now),
      )
      .returning('name')
      .executeTakeFirst();
    return claimed !== undefined;
  }

  private async postpone({ name }: Job, waitMs: number): Promise<void> {
    const { db, clock } = this.context;
    await db
      .updateTable('jobs')
      .set({ due_at: clock.now() + waitMs })
      .where('name', '=', name)
      .execute();
  }
}
