import type { Library } from '../library/library.ts';
import type { StoredItem } from '../library/stored-item.ts';
import type { OpenAsset } from '../ports/source.ts';
import type { AccountScope } from '../scope.ts';
import type { FileReader } from '../transfer/file-reader.ts';
import type { Uploader } from '../transfer/uploader.ts';

/** What previews need of backup. */
export interface BackupLink {
  readonly isBusy: boolean;
  whenIdle(): Promise<void>;
  /** The item's files on this device, unchanged since they were backed up. */
  localCopy(item: StoredItem): Promise<OpenAsset | null>;
}

export interface PreviewServices {
  scope: AccountScope;
  library: Library;
  reader: FileReader;
  uploader: Uploader;
  backup: BackupLink;
  /** Fills in missing previews by itself, as an app does and a command does not. */
  automatic: boolean;
}
