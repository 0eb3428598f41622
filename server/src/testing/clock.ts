import type { Clock } from '../clock.ts';

/** Real time plus whatever a test has added, or a fixed time once it is `set`. */
export class TestClock implements Clock {
  private offset = 0;
  private fixed: number | undefined;

  now = (): number => (this.fixed ?? Date.now()) + this.offset;

  advance(ms: number): void {
    this.offset += ms;
  }

  set(time: number): void {
    this.fixed = time;
    this.offset = 0;
  }
}
