import type { Clock } from '@keepsake/core/ports/device';

/** Real time, which a test can also push ahead. */
export class SkippingClock implements Clock {
  private skipped = 0;
  private readonly timers = new Set<{ at: number; run(): void }>();

  now(): number {
    return Date.now() + this.skipped;
  }

  after(ms: number, task: () => void): () => void {
    const cancel = () => {
      clearTimeout(real);
      this.timers.delete(timer);
    };
    const timer = { at: this.now() + ms, run: () => (cancel(), task()) };
    const real = setTimeout(timer.run, ms);
    this.timers.add(timer);
    return cancel;
  }

  skip(ms: number): void {
    this.skipped += ms;
    for (const timer of [...this.timers]) {
      if (this.timers.has(timer) && timer.at <= this.now()) timer.run();
    }
  }
}
