import { parentPort, workerData } from 'node:worker_threads';
import { list, place, type Placement } from './disk-batches.ts';
import { FileSystemSync } from './file-system-sync.ts';

export type DiskRequest =
  | { kind: 'list'; directory: string }
  | { kind: 'place'; placements: Placement[] }
  | { kind: 'close' };

const sync = new FileSystemSync(workerData as string);

function answer(request: DiskRequest): unknown {
  switch (request.kind) {
    case 'list':
      return list(request.directory);
    case 'place':
      return place(request.placements, () => sync.run());
    case 'close':
      return sync.close();
  }
}

parentPort?.on('message', async ({ id, request }: { id: number; request: DiskRequest }) => {
  parentPort?.postMessage({ id, result: await answer(request) });
});
