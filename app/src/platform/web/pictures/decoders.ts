import { KeepsakeError } from '@keepsake/core';
import { WorkerLink, type Remote } from '../rpc';
import type { Decoder } from './decoder.worker';

/** WebAssembly memory never shrinks, so a worker with nothing to do is soon ended. */
const IDLE_MS = 15_000;

/** One worker for each picture under way, so that ending one that is stuck harms no other. */
export class Decoders {
  private readonly idle = new Map<WorkerLink<Decoder>, ReturnType<typeof setTimeout>>();

  async run<T>(signal: AbortSignal, task: (decoder: Remote<Decoder>) => Promise<T>): Promise<T> {
    if (signal.aborted) throw new KeepsakeError('cancelled');
    const link = this.take();
    const stop = (): void => link.stop();
    signal.addEventListener('abort', stop);
    try {
      return await link.call(task);
    } catch (cause) {
      if (signal.aborted) throw new KeepsakeError('cancelled');
      // Code that could not be fetched says nothing about the file.
      const isUnloaded = link.stopped || /import/i.test(String(cause));
      if (isUnloaded) stop();
      throw new KeepsakeError(isUnloaded ? 'offline' : 'unsupported', {}, { cause });
    } finally {
      signal.removeEventListener('abort', stop);
      if (!link.stopped)
        this.idle.set(
          link,
          setTimeout(() => this.end(link), IDLE_MS),
        );
    }
  }

  endIdle(): void {
    for (const link of [...this.idle.keys()]) this.end(link);
  }

  private take(): WorkerLink<Decoder> {
    const [link] = this.idle.keys();
    if (!link) return new WorkerLink('decoder');
    clearTimeout(this.idle.get(link));
    this.idle.delete(link);
    return link;
  }

  private end(link: WorkerLink<Decoder>): void {
    clearTimeout(this.idle.get(link));
    this.idle.delete(link);
    link.stop();
  }
}
