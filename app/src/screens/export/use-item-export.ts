import type { ExportDestination, ExportSelection, Handover } from '@keepsake/core';
import { useQuery } from '@tanstack/react-query';
import { toast, toastError } from '../../components';
import { pickExportFolder } from '../../platform/export-folder';
import { getClient } from '../../state/engine';
import { resultSummary } from './words';

export interface ItemExport {
  download(itemIds: string[]): void;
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
export function startExport(what: ExportSelection, to: ExportDestination): void {
  getClient()
    // A hidden item can be selected only inside the vault, and the engine checks that it is open.
    .exports.run({ what, to, hidden: what.kind === 'items' })
    .then((report) => {
      if (report.complete && to.kind !== 'share') toast(resultSummary(report, to));
    }, toastError);
}

/** A download in a browser, and elsewhere a folder. False if the user chose none. */
export async function download(what: ExportSelection): Promise<boolean> {
  if ((await getClient().exports.handovers()).includes('download')) {
    startExport(what, { kind: 'download' });
    return true;
  }
  const folder = await pickExportFolder();
  if (folder) startExport(what, { kind: 'folder', ...folder });
  return folder !== null;
}

export function downloadItems(ids: string[]): Promise<boolean> {
  return download({ kind: 'items', ids });
}

export function useItemExport(): ItemExport {
  const handovers = useHandovers() ?? [];
  return {
    download: (ids) => void downloadItems(ids).catch(toastError),
    saveToLibrary: handovers.includes('photo-library')
      ? (ids) => startExport({ kind: 'items', ids }, { kind: 'photo-library' })
      : null,
  };
}
