import type { ErrorCode } from '@keepsake/protocol';
import type { ExportFailure, ExportProgress, ExportReport } from './api.ts';
import type { Selected } from './selection.ts';

/** The counts of one export, and the one rule for when it is complete. */
export class Tally {
  readonly progress: ExportProgress = {
    doneItems: 0,
    totalItems: 0,
    doneBytes: 0,
    totalBytes: 0,
    waiting: false,
  };
  readonly failed: ExportFailure[] = [];
  readonly changed: string[] = [];
  stopped: ErrorCode | null = null;
  unreadableRecords = 0;
  private hiddenLeftOut = 0;
  private written = 0;
  private unchanged = 0;
  private bytesWritten = 0;
  private readonly onProgress: () => void;

  constructor(onProgress: () => void) {
    this.onProgress = onProgress;
  }

  expect({ count, bytes, hiddenLeftOut }: Selected): void {
    Object.assign(this.progress, { totalItems: count, totalBytes: bytes });
    this.hiddenLeftOut = hiddenLeftOut;
    this.onProgress();
  }

  advance(bytes: number): void {
    this.progress.doneBytes += bytes;
    this.onProgress();
  }

  setWaiting(waiting: boolean): void {
    this.progress.waiting = waiting;
    this.onProgress();
  }

  wrote(bytes: number): void {
    this.bytesWritten += bytes;
  }

  settle(outcome: 'written' | 'unchanged' | 'failed'): void {
    if (outcome !== 'failed') this[outcome]++;
    this.progress.doneItems++;
    this.onProgress();
  }

  /** An item was trashed or hidden after the export began. */
  withdraw(): void {
    this.progress.totalItems--;
  }

  /** A download that was cut short leaves nothing. */
  forgetWritten(): void {
    this.written = 0;
    this.bytesWritten = 0;
  }

  report(): ExportReport {
    const { written, unchanged, bytesWritten, failed, stopped, changed } = this;
    const { hiddenLeftOut, unreadableRecords } = this;
    const total = this.progress.totalItems;
    const isSound = stopped === null && failed.length === 0 && unreadableRecords === 0;
    return {
      complete: isSound && written + unchanged === total,
      total,
      written,
      unchanged,
      bytesWritten,
      failed,
      stopped,
      hiddenLeftOut,
      unreadableRecords,
      changed,
    };
  }
}
