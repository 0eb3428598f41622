import { boundHeap } from './cli/heap.ts';
import { run } from './cli/program.ts';

// `keepsake list | head` closes the pipe early, which is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

boundHeap();
await run(process.argv.slice(2));
