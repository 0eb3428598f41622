import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Pixels } from '@keepsake/core/previews/heic';

/** WebAssembly memory never shrinks, so a thread with nothing to do is soon ended. */
const IDLE_MS = 5000;

/** libheif on threads that can be stopped, since sharp's build has no HEVC decoder. */
export class HeicThreads {
  private readonly idle = new Map<Worker, NodeJS.Timeout>();

  /** Null if libheif refuses the file. */
  async decode(bytes: Uint8Array, signal: AbortSignal): Promise<Pixels | null> {
    const worker = this.take();
    let pixels: Pixels | null = null;
    try {
      worker.postMessage(bytes);
      [pixels] = (await once(worker, 'message', { signal })) as [Pixels | null];
      return pixels;
    } finally {
      // A failure may have left its memory in any state.
      if (pixels) this.rest(worker);
      else await worker.terminate();
    }
  }

  async close(): Promise<void> {
    await Promise.all([...this.idle.keys()].map(() => this.take().terminate()));
  }

  private take(): Worker {
    const [worker] = this.idle.keys();
    if (!worker) return new Worker(new URL('./heic.worker.ts', import.meta.url), { execArgv: [] });
    clearTimeout(this.idle.get(worker));
    this.idle.delete(worker);
    worker.ref();
    return worker;
  }

  private rest(worker: Worker): void {
    worker.unref();
    const timer = setTimeout(() => {
      this.idle.delete(worker);
      void worker.terminate();
    }, IDLE_MS);
    this.idle.set(worker, timer.unref());
  }
}
