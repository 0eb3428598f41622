import type { AccountScope } from '../scope.ts';
import type { ExportApi, Handover } from './api.ts';
import { Jobs } from './jobs.ts';
import { MirrorKeeper } from './mirror.ts';
import type { ExportParts } from './run-export.ts';

export interface Exports {
  api: ExportApi;
  close(): Promise<void>;
}

export async function openExports(
  parts: ExportParts & { scope: AccountScope; automatic: boolean },
): Promise<Exports> {
  // What cannot be removed now is tried again at the next start.
  await parts.scope.host.exports.sweep().catch(() => undefined);
  const jobs = new Jobs(parts);
  const keeper = new MirrorKeeper(parts.scope, jobs);
  await keeper.load(parts.automatic);
  return {
    api: {
      handovers: async () => Object.keys(parts.scope.host.exports.handovers) as Handover[],
      run: (request) => jobs.run(request),
      jobs: async () => jobs.list(),
      cancel: (jobId) => jobs.cancel(({ id }) => id === (jobId ?? id)),
      dismiss: async (jobId) => jobs.dismiss(jobId),
      mirror: async () => keeper.mirror,
      setMirror: (mirror) => keeper.set(mirror),
    },
    async close() {
      keeper.close();
      await jobs.cancel();
    },
  };
}
