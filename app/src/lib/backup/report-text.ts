import type { BackupReport } from '@keepsake/core';
import type { TFunction } from 'i18next';

/** What became of picked or dropped files, leaving out whatever did not happen. */
export function reportText(t: TFunction<'gallery'>, report: BackupReport): string {
  const counts = [
    ['uploaded', report.uploaded],
    ['restored', report.restored],
    ['known', report.linked + report.unchanged],
    ['deleted', report.deleted],
    ['skipped', report.skipped.length],
    ['failed', report.failed.length],
  ] as const;
  const sentences = counts
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => t(`add.${outcome}`, { count }));
  return sentences.join(' ') || t('add.nothing');
}
