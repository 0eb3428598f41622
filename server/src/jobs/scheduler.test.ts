import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../clock.ts';
import { setUp } from '../testing/set-up.ts';
import { Scheduler } from './scheduler.ts';

test('of several processes, one runs a job each time it is due', async () => {
  const { server } = await setUp();
  let runs = 0;
  const job = { name: 'count', everyMs: HOUR, run: async () => runs++ };
  const processes = [1, 2, 3].map(() => new Scheduler(server.context, [job]));
  async function runsAfter(ms: number): Promise<number> {
    server.clock.advance(ms);
    await Promise.all(processes.map((scheduler) => scheduler.runDue()));
    return runs;
  }
  expect([await runsAfter(0), await runsAfter(HOUR / 2), await runsAfter(HOUR / 2)]).toEqual([
    1, 1, 2,
  ]);
});

test('a job that fails is logged and tried again soon, and stops no other', async () => {
  const { server } = await setUp();
  const ran: string[] = [];
  const scheduler = new Scheduler(server.context, [
    {
      name: 'bad',
      everyMs: HOUR,
      run: () => Promise.reject(new Error(`failure ${ran.push('bad')}`)),
    },
    { name: 'good', everyMs: HOUR, run: async () => ran.push('good') },
  ]);
  await scheduler.runDue();
  server.clock.advance(5 * MINUTE);
  await scheduler.runDue();
  expect(ran.sort()).toEqual(['bad', 'bad', 'good']);
  expect(server.logs.join()).toContain('a job failed');
});
