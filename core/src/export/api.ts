import type { ErrorCode } from '@keepsake/protocol';
import type { Handover } from './port.ts';

export type { Handover };

/** `everything` is the account's own items. No selection includes the trash. */
export type ExportSelection =
  { kind: 'everything' } | { kind: 'album'; albumId: string } | { kind: 'items'; ids: string[] };

export interface ChosenFolder {
  id: string;
  name: string;
}

export type ExportDestination = ({ kind: 'folder' } & ChosenFolder) | { kind: Handover };

export interface ExportRequest {
  what: ExportSelection;
  to: ExportDestination;
  /** Includes hidden items, in a folder of their own. */
  hidden?: boolean;
  /** Reads every file that is already in the folder, even one that looks untouched. */
  recheck?: boolean;
}

export interface ExportFailure {
  itemId: string;
  /** The file's real name. */
  name: string;
  error: ErrorCode;
}

/** Counts are of items. */
export interface ExportReport {
  /** Every selected item is there, whole and verified. */
  complete: boolean;
  total: number;
  written: number;
  unchanged: number;
  bytesWritten: number;
  /** One for each file that could not be exported. */
  failed: ExportFailure[];
  /** Why it ended early or may lack items, such as `cancelled`, `disk_full` or `offline`. */
  stopped: ErrorCode | null;
  hiddenLeftOut: number;
  /** Records from the server that did not authenticate, whose files cannot even be named. */
  unreadableRecords: number;
  /** Exported files that have changed since. They stay, and the original is written beside them. */
  changed: string[];
}

export interface ExportProgress {
  doneItems: number;
  totalItems: number;
  doneBytes: number;
  totalBytes: number;
  /** The server cannot be reached, and the export is trying again. */
  waiting: boolean;
}

export interface ExportJob {
  id: number;
  what: ExportSelection['kind'];
  to: ExportDestination;
  /** Started to keep a folder up to date, and not by the user. */
  automatic: boolean;
  progress: ExportProgress;
  /** Null while it runs. */
  report: ExportReport | null;
}

/** A folder that receives everything, again whenever the library changes. */
export interface Mirror {
  folder: ChosenFolder;
  hidden: boolean;
}

export interface ExportApi {
  /** What this device offers besides folders. */
  handovers(): Promise<Handover[]>;
  /** Syncs, then exports. A failure on the way is in the report and is not thrown. */
  run(request: ExportRequest): Promise<ExportReport>;
  /** Those running, and those ended and not yet dismissed, oldest first. */
  jobs(): Promise<ExportJob[]>;
  /** Stops one job, or all. Resolves once nothing is being written. */
  cancel(jobId?: number): Promise<void>;
  dismiss(jobId: number): Promise<void>;
  mirror(): Promise<Mirror | null>;
  /** Lasts across restarts. Null ends it and leaves the folder as it is. */
  setMirror(mirror: Mirror | null): Promise<void>;
}

declare module '../events.ts' {
  interface EventPayloads {
    exports: ExportJob[];
  }
}
