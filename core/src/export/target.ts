import type { StoredItem } from '../library/stored-item.ts';
import type { LedgerItem } from './ledger.ts';
import type { NamedFile } from './names.ts';
import type { Planner } from './planner.ts';
import type { OutgoingFile } from './port.ts';

export interface TargetDirectory {
  planner: Planner;
  /** The path of one of its files, from the export's root. */
  pathOf(name: string): string;
  /** Records the items that this run has dealt with, also when it ends early. */
  settle(items: LedgerItem[]): Promise<void>;
}

/** What differs between writing to a folder and handing files over. */
export interface Target {
  filesAtOnce: number;
  /** Which of an item's files it takes. */
  choose(item: StoredItem, files: NamedFile[]): NamedFile[];
  openDirectory(directory: string): Promise<TargetDirectory>;
  /** Resolves with the file's stamp. */
  write(path: string, file: OutgoingFile): Promise<string>;
  /** Once this resolves, what was written is the user's for good. */
  finish(): Promise<void>;
  /** After a run that ended early. Resolves with whether the files written so far remain. */
  abandon(): Promise<boolean>;
  close(): Promise<void>;
}
