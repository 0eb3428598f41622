import { parentPort } from 'node:worker_threads';
import type { Answer, Question } from './pool.ts';
import { perform } from './tasks.ts';

const port = parentPort!;

async function answer({ id, task }: Question): Promise<void> {
  try {
    const result = await perform(task);
    const moved = result ? [result.bytes.buffer as ArrayBuffer] : [];
    port.postMessage({ id, result } satisfies Answer, moved);
  } catch (error) {
    port.postMessage({ id, error } satisfies Answer);
  }
}

port.on('message', (question: Question) => void answer(question));
