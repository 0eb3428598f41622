import type { FileServer } from '@keepsake/core/ports/served';

/** What the browser host lends to its picture and export ports. */
export interface HostTools {
  files: FileServer;
  /** Folders from `pickExportFolder`. Throws `source_unavailable` once permission has lapsed. */
  directories: { get(id: string): Promise<FileSystemDirectoryHandle> };
  page: {
    /** Saves what a served or `blob:` URL holds. A served file brings its own name. */
    download(url: string, name?: string): Promise<void>;
  };
}
