import { Worker } from 'node:worker_threads';
import { KeepsakeError } from '@keepsake/core';
import type { RunResult } from '@keepsake/core/crypto/port';
import { copyOf } from '../buffers.ts';
import { mayTake, type Task } from './tasks.ts';

export type Question = { id: number; task: Task };
export type Answer = { id: number; result: RunResult | null } | { id: number; error: unknown };

interface Thread {
  worker: Worker;
  waiting: Map<number, PromiseWithResolvers<RunResult | null> & { bytes: number }>;
  /** The bytes that it has been handed and has not yet answered for. */
  load: number;
  /** Tasks that go to it together at the end of this turn, since a message costs as much as a photo. */
  outbox: Question[];
}

function post({ worker, outbox }: Thread): void {
  const questions = outbox.splice(0);
  worker.postMessage(
    questions,
    questions.map(({ task }) => task.bytes.buffer as ArrayBuffer),
  );
}

/**
 * Threads for the chunk format, each started when the others are busy. Tasks are handed over at
 * once rather than queued here, so that no thread idles while the main one is occupied.
 */
export class Pool {
  private readonly size: number;
  private readonly threads = new Set<Thread>();
  private nextId = 0;
  private closed = false;

  constructor(size: number) {
    this.size = size;
  }

  async run(task: Task): Promise<RunResult | null> {
    if (this.closed) throw new KeepsakeError('cancelled');
    // Posting a view would clone the whole buffer behind it.
    const bytes = mayTake(task) ? task.bytes : copyOf(task.bytes);
    const call = { ...Promise.withResolvers<RunResult | null>(), bytes: bytes.length };
    const thread = this.leastBusy();
    const id = this.nextId++;
    if (thread.outbox.push({ id, task: { ...task, bytes } }) === 1) setImmediate(post, thread);
    if (thread.waiting.size === 0) thread.worker.ref();
    thread.waiting.set(id, call);
    thread.load += call.bytes;
    return call.promise;
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([...this.threads].map(({ worker }) => worker.terminate()));
  }

  private leastBusy(): Thread {
    let best: Thread | undefined;
    for (const thread of this.threads) if (!best || thread.load < best.load) best = thread;
    return best && (best.load === 0 || this.threads.size >= this.size) ? best : this.start();
  }

  private start(): Thread {
    const worker = new Worker(new URL('./crypto-worker.ts', import.meta.url), {
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 4 },
    });
    const thread: Thread = { worker, waiting: new Map(), load: 0, outbox: [] };
    worker.on('message', (answers: Answer[]) => {
      for (const answer of answers) {
        const call = thread.waiting.get(answer.id);
        if (!call) continue;
        thread.waiting.delete(answer.id);
        thread.load -= call.bytes;
        if (thread.waiting.size === 0) worker.unref();
        if ('error' in answer) call.reject(answer.error);
        else call.resolve(answer.result);
      }
    });
    worker.on('error', (error) => this.retire(thread, error));
    worker.on('exit', () => this.retire(thread, new KeepsakeError('cancelled')));
    this.threads.add(thread);
    return thread;
  }

  private retire(thread: Thread, reason: unknown): void {
    this.threads.delete(thread);
    for (const call of thread.waiting.values()) call.reject(reason);
    thread.waiting.clear();
  }
}
