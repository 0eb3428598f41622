import type { Transport } from '@keepsake/core/ports/transport';
import { WorkerLink, transfer } from '../rpc';
import { joined } from './exchange';
import type { UploadTasks } from './upload.worker';

const BYTES_PER_WORKER = 128 * 1024 * 1024;

/**
 * Sends file content from workers that take turns. A browser keeps a sent Blob until it is
 * collected, which can be gigabytes later, or until the worker that made it ends.
 */
export function createUploads(stallMs: number): Transport {
  let current: { worker: WorkerLink<UploadTasks>; bytes: number } | undefined;
  let lastId = 0;

  return async ({ url, method, headers, body = [], signal }) => {
    if (!current || current.worker.stopped)
      current = { worker: new WorkerLink('upload'), bytes: 0 };
    const { worker } = current;
    const upload = { id: ++lastId, url, method, headers, bytes: joined(body).buffer, stallMs };
    current.bytes += upload.bytes.byteLength;
    if (current.bytes >= BYTES_PER_WORKER) current = undefined;

    const stopIfSpent = () => {
      if (worker !== current?.worker && worker.load === 0) worker.stop();
    };
    const cancel = () =>
      void worker.call((tasks) => tasks.cancel(upload.id)).then(stopIfSpent, stopIfSpent);
    signal?.addEventListener('abort', cancel);
    try {
      return await worker.call((tasks) => tasks.send(transfer(upload, [upload.bytes])));
    } finally {
      signal?.removeEventListener('abort', cancel);
      stopIfSpent();
    }
  };
}
