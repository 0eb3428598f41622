import { parentPort } from 'node:worker_threads';
import { list, place, type Placement } from './disk-batches.ts';

export type DiskRequest = { directory: string } | { placements: Placement[]; content: Uint8Array };

parentPort?.on('message', async ({ id, request }: { id: number; request: DiskRequest }) => {
  const result =
    'directory' in request
      ? list(request.directory)
      : await place(request.placements, request.content);
  parentPort?.postMessage({ id, result });
});
