import type { Command } from 'commander';
import { withDevice, type Device } from '../../cli/device.ts';
import { CommandError, EXIT } from '../../cli/failure.ts';
import { counted, note, printResult } from '../../cli/output.ts';
import { createProgress } from '../../cli/progress.ts';
import { askText, canPrompt } from '../../cli/prompts.ts';
import { surveyImport, type Survey } from '../../import/importer.ts';
import { showBackup } from '../backup/display.ts';
import { previewsAfterBackup } from '../backup/previews.ts';
import { reportJson, reportLines } from '../backup/report.ts';
import { refusedJson, refusedLines, summaryJson, summaryLines } from './report.ts';

const PATIENCE_MS = 30_000;

export interface ImportOptions {
  dryRun?: boolean;
  skipCopies?: boolean;
  includeDeleted?: boolean;
  previews: boolean;
}

async function send(
  device: Device,
  survey: Survey,
  options: ImportOptions,
  command: Command,
): Promise<void> {
  summaryLines(survey.summary).forEach(note);
  const copies = survey.summary.likelyCopies.length;
  let skipCopies = options.skipCopies ?? false;
  if (copies > 0 && !skipCopies && canPrompt()) {
    const answer = await askText(`Leave out ${counted(copies, 'likely duplicate')}? [y/N]`, '');
    skipCopies = /^y(es)?$/i.test(answer.trim());
  }
  const progress = await createProgress();
  const { summary, ...report } = await survey
    .run({ skipCopies, includeDeleted: options.includeDeleted, patienceMs: PATIENCE_MS })
    .finally(showBackup(device, progress));
  if (options.previews) await previewsAfterBackup(device, progress);

  const json = reportJson(report);
  const skipped = [...refusedJson(summary), ...json.skipped];
  printResult(command, { ...summaryJson(summary), ...json, skipped }, () => [
    ...refusedLines(summary),
    ...reportLines(report),
  ]);
  const lost = survey.summary.refused.length + report.skipped.length + report.failed.length;
  if (lost > 0) process.exitCode = EXIT.partial;
}

export function importPaths(
  paths: string[],
  options: ImportOptions,
  command: Command,
): Promise<void> {
  return withDevice(async (device) => {
    const { client, host, signal } = device;
    await client.library.sync();
    const survey = await surveyImport({ client, source: host.imports, signal }, paths);
    if (!survey) throw new CommandError('Another import is running on this device.');
    try {
      if (!options.dryRun) return await send(device, survey, options, command);
      const { summary } = survey;
      printResult(command, { ...summaryJson(summary), skipped: refusedJson(summary) }, () => [
        ...refusedLines(summary),
        ...summaryLines(summary),
      ]);
    } finally {
      await survey.close();
    }
  });
}
