import { KeyedLock } from '../flow/keyed-lock.ts';
import { throttle } from '../flow/throttle.ts';
import type { AccountScope } from '../scope.ts';
import type { ExportJob, ExportReport, ExportRequest } from './api.ts';
import { runExport, type ExportParts } from './run-export.ts';
import { Tally } from './tally.ts';

const PROGRESS_EVENT_MS = 250;
/** Ended jobs that nobody dismisses, as on the command line, are forgotten past this many. */
const KEPT_JOBS = 10;

interface Entry {
  job: ExportJob;
  controller: AbortController;
  done: Promise<unknown>;
}

/** The exports under way and their results. Those to one folder take turns. */
export class Jobs {
  private readonly parts: ExportParts & { scope: AccountScope };
  private readonly entries = new Map<number, Entry>();
  private readonly folders = new KeyedLock();
  private readonly announceSoon: () => void;
  private lastId = 0;

  constructor(parts: ExportParts & { scope: AccountScope }) {
    const { host, signal } = parts.scope;
    this.parts = parts;
    this.announceSoon = throttle(host.clock, signal, PROGRESS_EVENT_MS, () => this.announce());
    signal.addEventListener('abort', () => void this.cancel());
  }

  list(): ExportJob[] {
    return [...this.entries.values()].map(({ job }) => ({ ...job, progress: { ...job.progress } }));
  }

  run(request: ExportRequest, automatic = false): Promise<ExportReport> {
    const { what, to } = request;
    const tally = new Tally(this.announceSoon);
    const controller = new AbortController();
    if (this.parts.scope.signal.aborted) controller.abort();
    const id = ++this.lastId;
    const { progress } = tally;
    const job: ExportJob = { id, what: what.kind, to, automatic, progress, report: null };
    const done = this.folders.run(to.kind === 'folder' ? [to.id] : [], async () => {
      try {
        await runExport(this.parts, { request, tally, controller, automatic });
      } finally {
        job.report = tally.report();
        this.forgetOld(job);
        this.announce();
      }
      return job.report;
    });
    this.entries.set(id, { job, controller, done: done.catch(() => undefined) });
    this.announce();
    return done;
  }

  async cancel(matches: (job: ExportJob) => boolean = () => true): Promise<void> {
    const entries = [...this.entries.values()].filter(({ job }) => !job.report && matches(job));
    for (const { controller } of entries) controller.abort();
    await Promise.all(entries.map(({ done }) => done));
  }

  dismiss(jobId: number): void {
    if (this.entries.get(jobId)?.job.report) this.entries.delete(jobId);
    this.announce();
  }

  private forgetOld(newest: ExportJob): void {
    const ended = this.list().filter(({ id, report }) => report && id !== newest.id);
    ended.forEach(({ id, automatic }, index) => {
      const isSuperseded = automatic && newest.automatic;
      if (isSuperseded || index <= ended.length - KEPT_JOBS) this.entries.delete(id);
    });
  }

  private announce(): void {
    this.parts.scope.events.emit('exports', this.list());
  }
}
