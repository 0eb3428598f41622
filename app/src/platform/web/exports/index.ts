import type { ExportPort } from '@keepsake/core/export/port';
import type { HostTools } from '../host-tools';
import { openHandleFolder } from './handle-folder';

export function createExports(tools: HostTools): ExportPort {
  return {
    openFolder: async (id) => openHandleFolder(await tools.directories.get(id)),
    handovers: {
      download: async (options) => (await import('./download')).openDownload(tools, options),
    },
    // A download goes straight to the browser, and leaves no file here.
    sweep: async () => undefined,
  };
}
