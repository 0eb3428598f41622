import { stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { codeOf, type ErrorCode, type ExportReport, type ExportRequest } from '@keepsake/core';
import { STATE_DIRECTORY } from '@keepsake/core/export/port';
import type { Command } from 'commander';
import { withDevice, type Device } from '../../cli/device.ts';
import { EXIT, UsageError } from '../../cli/failure.ts';
import { counted, note, printResult, safe } from '../../cli/output.ts';
import { createProgress, type Progress } from '../../cli/progress.ts';
import { formatSize } from '../../cli/sizes.ts';
import { findAlbum, openVault } from '../organise/find.ts';
import { exitStatus, reportJson, reportLines, whyStopped } from './report.ts';

const POLL_MS = 3000;
const AFTER_FAILURE_MS = 60_000;
/** Catches files that were deleted from the folder. */
const AFTER_SUCCESS_MS = 10 * 60_000;
/** Waiting cannot mend these. */
const LASTING: ErrorCode[] = ['unauthorized', 'signed_out', 'newer_format'];

export interface ExportOptions {
  watch?: boolean;
  hidden?: boolean;
  recheck?: boolean;
  item?: string[];
  album?: string;
}

function showProgress({ engine }: Device, bar: Progress): void {
  engine.subscribe((event) => {
    if (event.topic !== 'exports') return;
    const progress = event.payload.find(({ report }) => !report)?.progress;
    if (!progress) return bar.stop();
    const { doneItems, totalItems, doneBytes, totalBytes, waiting } = progress;
    const counts = `${doneItems} of ${totalItems}, ${formatSize(doneBytes)} of ${formatSize(totalBytes)}`;
    bar.update(doneBytes / totalBytes, waiting ? 'Waiting for the server' : counts);
  });
}

/** Guests' uploads belong to the library, but no export holds them until a device has added them. */
async function adoptUploads({ client }: Device): Promise<void> {
  // If the server is out of reach, the export itself waits for it and says so.
  const links = await client.links.list().catch(() => []);
  const before = links.reduce((sum, link) => sum + link.waiting, 0);
  if (before === 0) return;
  const { waiting } = await client.links.collect().catch(() => ({ waiting: before }));
  if (waiting > 0)
    note(`Leaving out ${counted(waiting, 'upload')} from guests. Run \`keepsake link collect\`.`);
}

/** Exports again whenever the library changes. Resolves with the sum of the runs once stopped. */
async function watch(
  { client, engine, signal }: Device,
  request: ExportRequest,
  folder: string,
  first: ExportReport,
): Promise<ExportReport> {
  let last = first;
  let lastAt = Date.now();
  let { written, bytesWritten } = first;
  let said = '';
  let changed = false;
  engine.subscribe(({ topic }) => (changed ||= topic === 'library'));
  const say = (lines: string[]): void => {
    if (lines.join() !== said) lines.forEach(note);
    said = lines.join();
  };
  const describe = (report: ExportReport): string[] =>
    report.stopped ? [whyStopped(report.stopped)] : reportLines(report);

  say(describe(first));
  note(`Keeping ${safe(folder)} up to date. Press Ctrl-C to stop.`);
  while (await sleep(POLL_MS, true, { signal }).catch(() => false)) {
    await client.library.sync().catch((error: unknown) => {
      if (LASTING.includes(codeOf(error))) throw error;
    });
    // Another command on this device may have made the change, which then raises no event here.
    const { items, hiddenItems } = await client.library.summary();
    const isStale =
      request.what.kind === 'everything' && items + hiddenItems !== last.total + last.hiddenLeftOut;
    const isDue = Date.now() - lastAt >= (last.complete ? AFTER_SUCCESS_MS : AFTER_FAILURE_MS);
    if (signal.aborted || !(changed || isStale || isDue)) continue;
    // An unplugged drive leaves its mount point behind, which must not be filled.
    if (!(await stat(join(folder, STATE_DIRECTORY)).catch(() => null))) {
      say([whyStopped('source_unavailable')]);
      continue;
    }
    changed = false;
    const report = await client.exports.run({ ...request, recheck: false });
    written += report.written;
    bytesWritten += report.bytesWritten;
    if (report.written > 0 || !report.complete || !last.complete) {
      said = report.written > 0 ? '' : said;
      say(describe(report));
    }
    if (report.stopped !== 'cancelled' || report.written > 0) last = report;
    lastAt = Date.now();
  }
  const unchanged = Math.max(0, last.written + last.unchanged - written);
  return { ...last, written, bytesWritten, unchanged };
}

export async function exportTo(
  dir: string,
  options: ExportOptions,
  command: Command,
): Promise<void> {
  if (dir.trim() === '') throw new UsageError('Name the folder to export to.');
  const folder = resolve(dir);
  if ((await stat(folder).catch(() => null))?.isDirectory() === false) {
    throw new UsageError(`${dir} is not a folder.`);
  }
  const request: ExportRequest = {
    what: options.item ? { kind: 'items', ids: options.item } : { kind: 'everything' },
    to: { kind: 'folder', id: folder, name: basename(folder) },
    hidden: options.hidden,
    recheck: options.recheck,
  };

  async function work(device: Device): Promise<ExportReport> {
    const { client, stopped } = device;
    if (options.hidden) await openVault(client);
    if (!options.item) await adoptUploads(device);
    showProgress(device, await createProgress());
    // It fails only once the engine has closed, and then nothing runs.
    stopped.then(() => client.exports.cancel()).catch(() => undefined);
    if (options.item || options.album !== undefined) await client.library.sync();
    if (options.album !== undefined)
      request.what = { kind: 'album', albumId: (await findAlbum(client, options.album)).id };
    const first = await client.exports.run(request);
    const isHopeless = first.stopped && [...LASTING, 'no_access'].includes(first.stopped);
    return options.watch && !isHopeless ? watch(device, request, folder, first) : first;
  }

  const report = await withDevice(work, { handlesStop: true });
  printResult(command, reportJson(report), () => reportLines(report));
  if (report.stopped) note(`keepsake: ${whyStopped(report.stopped)}`);
  const endedByUser = options.watch && report.stopped === 'cancelled';
  process.exitCode = endedByUser ? EXIT.partial : exitStatus(report);
}
