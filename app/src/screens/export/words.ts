import {
  KeepsakeError,
  type ErrorCode,
  type ExportDestination,
  type ExportProgress,
  type ExportReport,
} from '@keepsake/core';
import { errorText, i18n } from '../../i18n';
import { formatBytes } from '../../lib/format';

const t = i18n.getFixedT(null, 'export');

export function progressWords(progress: ExportProgress): { title: string; detail: string } {
  const { doneItems, totalItems: total, doneBytes, totalBytes, waiting } = progress;
  if (total === 0) return { title: t('progress.preparing'), detail: '' };
  const done = Math.min(total, doneItems + 1);
  return {
    title: waiting ? t('progress.waiting') : t('progress.items', { done, total }),
    detail: t('progress.bytes', { done: formatBytes(doneBytes), total: formatBytes(totalBytes) }),
  };
}

export function problemWords(code: ErrorCode, to: ExportDestination): string {
  if (code === 'not_found') return t('result.notBackedUp');
  if (code === 'disk_full' && to.kind === 'folder') return t('result.diskFull');
  if (code === 'no_access' && to.kind === 'photo-library') return t('result.photosDenied');
  return errorText(new KeepsakeError(code));
}

export function resultTitle({ complete, stopped }: ExportReport): string {
  if (complete) return t('result.complete');
  return t(stopped === 'cancelled' ? 'result.cancelled' : 'result.incomplete');
}

/** What was exported, and if that is not everything, why. */
export function resultSummary(report: ExportReport, to: ExportDestination): string {
  const { complete, total, written, unchanged, stopped, failed } = report;
  if (!complete) {
    const cause = stopped ?? (failed.length === 1 ? failed[0]!.error : null);
    const name = !stopped && cause ? `${failed[0]!.name}: ` : '';
    const why = cause && cause !== 'cancelled' ? name + problemWords(cause, to) : '';
    const counts = total > 0 ? t('result.some', { done: written + unchanged, total }) : '';
    return [counts, why].filter(Boolean).join(' ');
  }
  if (total === 0) return t('result.nothing');
  if (to.kind === 'folder') return t('result.folder', { count: total, folder: to.name });
  return to.kind === 'share' ? '' : t(`result.${to.kind}`, { count: total });
}

export function resultNotes(report: ExportReport, to: ExportDestination): string[] {
  const counts = {
    unchanged: report.unchanged,
    changed: report.changed.length,
    hiddenLeftOut: report.hiddenLeftOut,
    unreadable: report.unreadableRecords,
  };
  const notes = (Object.keys(counts) as (keyof typeof counts)[])
    .filter((key) => counts[key] > 0)
    .map((key) => t(`result.${key}`, { count: counts[key] }));
  return report.stopped && to.kind === 'folder' ? [...notes, t('result.resume')] : notes;
}
