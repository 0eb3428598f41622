import type { BackupProblem, BackupReport } from '@keepsake/core';
import { words } from '@keepsake/core/locales/words';
import type { Command } from 'commander';
import { errorWords } from '../../cli/failure.ts';
import { counted, printResult, safe } from '../../cli/output.ts';
import { formatSize } from '../../cli/sizes.ts';

type Problem = BackupReport['skipped' | 'failed'][number] | BackupProblem;

export function problemLine(problem: Problem): string {
  const path = safe(problem.path) || 'a hidden file';
  return 'reason' in problem
    ? `Skipped ${path}: ${words.skips[problem.reason]}`
    : `Failed ${path}: ${errorWords(problem.error)}`;
}

function summary(report: BackupReport): string[] {
  const others = {
    'already in the library': report.linked,
    unchanged: report.unchanged,
    'restored from the trash': report.restored,
    skipped: report.skipped.length,
    failed: report.failed.length,
  };
  const parts = Object.entries(others)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count.toLocaleString('en')} ${label}`);
  const sent = `Uploaded ${counted(report.uploaded, 'item')} (${formatSize(report.bytesSent)})`;
  const lines = [`${[sent, ...parts].join(', ')}.`];
  if (report.deleted > 0) {
    const deleted = counted(report.deleted, 'item');
    lines.push(`Left out ${deleted} that you deleted from the library. See --include-deleted.`);
  }
  return lines;
}

interface ReportJson extends Omit<BackupReport, 'skipped' | 'failed'> {
  skipped: { path: string; reason: string; code?: string }[];
  failed: { path: string; error: string; code?: string }[];
}

export function reportJson(report: BackupReport): ReportJson {
  return {
    ...report,
    skipped: report.skipped.map(({ path, reason }) => ({
      path,
      reason: words.skips[reason],
      code: reason,
    })),
    failed: report.failed.map(({ path, error }) => ({
      path,
      error: errorWords(error),
      code: error,
    })),
  };
}

export function reportLines(report: BackupReport): string[] {
  return [...[...report.skipped, ...report.failed].map(problemLine), ...summary(report)];
}

export function printReport(command: Command, report: BackupReport): void {
  printResult(command, reportJson(report), () => reportLines(report));
}
