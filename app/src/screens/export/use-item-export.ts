import type { ExportDestination, Handover } from '@keepsake/core';
import { useQuery } from '@tanstack/react-query';
import { toast, toastError } from '../../components';
import { pickExportFolder } from '../../platform/export-folder';
import { getClient } from '../../state/engine';
import { resultSummary } from './words';

export interface ItemExport {
  download(itemIds: string[]): void;
  /** Null where the device has no share sheet. */
  share: ((itemId: string) => void) | null;
  /** Null where the device has no photo library. */
  saveToLibrary: ((itemIds: string[]) => void) | null;
}

export function useHandovers(): Handover[] | undefined {
  return useQuery({
    queryKey: ['session', 'handovers'],
    queryFn: () => getClient().exports.handovers(),
  }).data;
}

/** The banner shows its progress, and stays if anything went wrong. */
function exportItems(ids: string[], to: ExportDestination): void {
  getClient()
    // Whoever can select a hidden item has already been let in to see it.
    .exports.run({ what: { kind: 'items', ids }, to, hidden: true })
    .then((report) => {
      if (report.complete && to.kind !== 'share') toast(resultSummary(report, to));
    }, toastError);
}

/** A download in a browser, and elsewhere a folder. False if the user chose none. */
export async function downloadItems(ids: string[]): Promise<boolean> {
  if ((await getClient().exports.handovers()).includes('download')) {
    exportItems(ids, { kind: 'download' });
    return true;
  }
  const folder = await pickExportFolder();
  if (folder) exportItems(ids, { kind: 'folder', ...folder });
  return folder !== null;
}

export function useItemExport(): ItemExport {
  const handovers = useHandovers() ?? [];
  return {
    download: (ids) => void downloadItems(ids).catch(toastError),
    share: handovers.includes('share') ? (id) => exportItems([id], { kind: 'share' }) : null,
    saveToLibrary: handovers.includes('photo-library')
      ? (ids) => exportItems(ids, { kind: 'photo-library' })
      : null,
  };
}
