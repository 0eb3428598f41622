import { KeepsakeError, codeOf } from '@keepsake/protocol';
import type { Library } from '../library/library.ts';
import type { AccountScope } from '../scope.ts';
import type { FileReader } from '../transfer/file-reader.ts';
import type { ExportRequest } from './api.ts';
import { FolderTarget } from './folder-target.ts';
import { layOut, safeStem } from './names.ts';
import { ParcelTarget } from './parcel-target.ts';
import { Patience } from './patience.ts';
import { Runner } from './runner.ts';
import { countUnreadable, select, type Selected } from './selection.ts';
import type { Tally } from './tally.ts';
import type { Target } from './target.ts';

export interface ExportParts {
  scope: Pick<AccountScope, 'host' | 'db'>;
  library: Library;
  reader: FileReader;
}

export interface ExportRun {
  request: ExportRequest;
  tally: Tally;
  /** Aborting it cancels the export. */
  controller: AbortController;
  automatic: boolean;
}

/** Null for a download of one file, which needs no archive. */
async function archiveNameOf(
  { scope, library }: ExportParts,
  { what }: ExportRequest,
  selected: Selected,
): Promise<string | null> {
  if (what.kind === 'album') {
    return `${safeStem(library.collections.get(what.albumId)?.details.name ?? 'Album')}.zip`;
  }
  const isSingle = what.kind === 'items' && selected.count === 1;
  const item = isSingle ? await library.store.item(selected.months[0]!.ids[0]!) : null;
  if (!item) return `Keepsake ${new Date(scope.host.clock.now()).toISOString().slice(0, 10)}.zip`;
  const { stem, files } = layOut(item);
  return files.length === 1 ? null : `${stem}.zip`;
}

async function openTarget(parts: ExportParts, run: ExportRun, selected: Selected): Promise<Target> {
  const { exports, crypto, clock } = parts.scope.host;
  const { to, what, recheck = false } = run.request;
  const { signal } = run.controller;
  if (to.kind === 'folder') {
    const folder = await exports.openFolder(to.id, { create: !run.automatic });
    return new FolderTarget(folder, { crypto, recheck, signal });
  }
  const open = exports.handovers[to.kind];
  if (!open) throw new KeepsakeError('no_access');
  const isDownload = to.kind === 'download';
  const archiveName = isDownload ? await archiveNameOf(parts, run.request, selected) : null;
  const asTree = isDownload && (what.kind !== 'items' || selected.count > 1);
  return new ParcelTarget(await open({ archiveName, signal }), {
    handover: to.kind,
    asTree,
    clock,
  });
}

/** Items that were asked for by id, and are in the trash or not yet backed up. */
async function reportAbsent(parts: ExportParts, ids: string[], tally: Tally): Promise<void> {
  const rows = await parts.scope.db.all<{ itemId: string; name: string }>(
    `SELECT DISTINCT value AS itemId, coalesce(items.name, waiting_assets.name, value) AS name
    FROM json_each(?) LEFT JOIN items ON items.id = value
    LEFT JOIN waiting_assets ON waiting_assets.id = value
    WHERE coalesce(place, 'trash') = 'trash'`,
    [JSON.stringify(ids)],
  );
  for (const row of rows) tally.failed.push({ ...row, error: 'not_found' });
  tally.progress.totalItems += rows.length;
}

/** Carries out one request. Whatever goes wrong ends up in the tally. */
export async function runExport(parts: ExportParts, run: ExportRun): Promise<void> {
  const { scope, library, reader } = parts;
  const { clock, capacity } = scope.host;
  const { request, tally, controller } = run;
  const { what, hidden: withHidden = false } = request;
  const { signal } = controller;
  function stop(error: unknown): void {
    if (signal.aborted) return;
    tally.stopped = codeOf(error);
    controller.abort();
  }
  function patient(retry: boolean): Patience {
    return new Patience({ clock, signal, retry, onWaiting: (is) => tally.setWaiting(is) });
  }

  let target: Target | undefined;
  let syncFailure: unknown;
  try {
    // Without a sync this device may not know of every item. It still exports those that it does.
    if (what.kind !== 'items') {
      await patient(false)
        .attempt(library.sync)
        .catch((error: unknown) => (syncFailure = error));
    }
    if (signal.aborted) throw new KeepsakeError('cancelled');
    if (what.kind === 'album' && !library.collections.get(what.albumId)) {
      throw new KeepsakeError('not_found');
    }
    const selected = await select(scope.db, what, withHidden);
    tally.expect(selected);
    tally.unreadableRecords = await countUnreadable(scope.db, what);
    if (what.kind === 'items') await reportAbsent(parts, what.ids, tally);
    target = await openTarget(parts, run, selected);
    const patience = patient(!syncFailure);
    const tools = { library, reader, capacity, target, patience, tally, withHidden, signal, stop };
    await new Runner(tools).run(selected.months);
    if (signal.aborted) throw new KeepsakeError('cancelled');
    await target.finish();
    if (syncFailure) tally.stopped = codeOf(syncFailure);
  } catch (error) {
    stop(error);
    tally.stopped ??= 'cancelled';
    if (target && !(await target.abandon())) tally.forgetWritten();
  } finally {
    await target?.close();
  }
}
