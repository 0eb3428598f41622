import type { ExportJob } from '@keepsake/core';
import { useQuery } from '@tanstack/react-query';
import { toastError } from '../../components';
import { getClient } from '../../state/engine';

const NONE: ExportJob[] = [];

export function useExportJobs(): ExportJob[] {
  const { data } = useQuery({
    queryKey: ['exports', 'jobs'],
    queryFn: () => getClient().exports.jobs(),
  });
  return data ?? NONE;
}

export function cancelJob({ id }: ExportJob): void {
  getClient().exports.cancel(id).catch(toastError);
}

export function dismissJob({ id }: ExportJob): void {
  getClient().exports.dismiss(id).catch(toastError);
}

/** A few items that arrived, or that the user called off, need no lasting word. */
export function isWorthShowing({ what, report }: ExportJob): boolean {
  return !report || what !== 'items' || !(report.complete || report.stopped === 'cancelled');
}
