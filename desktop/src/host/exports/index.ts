import type { ExportPort } from '@keepsake/core/export/port';
import { openDiskFolder } from './disk-folder.ts';

/** Node exports to folders only, and hands nothing to other apps. */
export function createExports(): ExportPort {
  return { openFolder: openDiskFolder, handovers: {}, sweep: async () => undefined };
}
