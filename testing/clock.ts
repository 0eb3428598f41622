import type { Clock } from '@keepsake/core/ports/device';

const LONG_MS = 30_000;
const HURRY = 25;

/**
 * Back-offs and throttles pass quickly by themselves. Time-outs and periodic runs, which are longer,
 * fire only on `advance`, so that no test depends on how fast the machine is.
 */
export class HurriedClock implements Clock {
  private offset = 0;
  private readonly long = new Set<{ left: number; task: () => void }>();

  now = () => Date.now() + this.offset;

  after = (ms: number, task: () => void) => {
    if (ms >= LONG_MS) {
      const timer = { left: ms, task };
      this.long.add(timer);
      return () => void this.long.delete(timer);
    }
    const due = this.now() + ms;
    const timer = setTimeout(() => {
      this.offset += Math.max(0, due - this.now());
      task();
    }, ms / HURRY);
    return () => clearTimeout(timer);
  };

  advance(ms: number) {
    this.offset += ms;
    for (const timer of [...this.long]) {
      timer.left -= ms;
      if (timer.left <= 0 && this.long.delete(timer)) timer.task();
    }
  }
}
