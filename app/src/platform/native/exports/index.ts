import type { ExportPort } from '@keepsake/core/export/port';
import { openPhotoLibrary, openShareSheet } from './handovers';
import { openPickedFolder } from './picked-folder';
import { sweepStaged } from './staging';

export function createExports(): ExportPort {
  return {
    openFolder: openPickedFolder,
    handovers: { share: openShareSheet, 'photo-library': openPhotoLibrary },
    sweep: async () => sweepStaged(),
  };
}
