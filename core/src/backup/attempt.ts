import type { Budget } from '../flow/budget.ts';
import type { KeyedLock } from '../flow/keyed-lock.ts';
import type { Library } from '../library/library.ts';
import type { AccountScope } from '../scope.ts';
import type { Uploader } from '../transfer/uploader.ts';
import type { KnownFiles } from './known-files.ts';
import type { OpenUploads } from './open-uploads.ts';
import type { Job } from './queue.ts';

/** What the steps of backing up an asset share. */
export interface BackupTools {
  scope: AccountScope;
  library: Library;
  uploader: Uploader;
  known: KnownFiles;
  openUploads: OpenUploads;
  /** Counts the plain bytes that are held in memory. */
  memory: Budget;
  /** The part of `memory` that large files may hold, so that a stuck one leaves room for photos. */
  largeShare: Budget;
  locks: KeyedLock;
}

/** One try at one asset. */
export interface Attempt extends Job {
  signal: AbortSignal;
  onDownload(): void;
  onOpened(totalBytes: number): void;
  /** These bytes reached the server in an earlier attempt. */
  onResumed(bytes: number): void;
  onSent(bytes: number): void;
}
