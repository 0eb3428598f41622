import { parentPort } from 'node:worker_threads';
import type { Answer, Question } from './pool.ts';
import { perform } from './tasks.ts';

const port = parentPort!;

/** Answers go back once they hold this much, so that a long row of tasks does not stall the sender. */
const ANSWER_BYTES = 1024 * 1024;

async function answerAll(questions: Question[]): Promise<void> {
  const answers: Answer[] = [];
  const moved: ArrayBuffer[] = [];
  let bytes = 0;
  for (const [index, { id, task }] of questions.entries()) {
    try {
      const result = await perform(task);
      answers.push({ id, result });
      if (result) moved.push(result.bytes.buffer as ArrayBuffer);
      bytes += result?.bytes.length ?? 0;
    } catch (error) {
      answers.push({ id, error });
    }
    if (bytes < ANSWER_BYTES && index < questions.length - 1) continue;
    port.postMessage(answers.splice(0), moved.splice(0));
    bytes = 0;
  }
}

port.on('message', (questions: Question[]) => void answerAll(questions));
