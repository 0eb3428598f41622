import type { Clock } from '../ports/device.ts';

/** Calls `task` at once, then at most every `ms`, and always once after the last request. */
export function throttle(
  clock: Clock,
  signal: AbortSignal,
  ms: number,
  task: () => void,
): () => void {
  let cancel: (() => void) | null = null;
  let wanted = false;
  signal.addEventListener('abort', () => cancel?.());
  function request(): void {
    wanted = cancel !== null;
    if (wanted || signal.aborted) return;
    cancel = clock.after(ms, () => {
      cancel = null;
      if (wanted) request();
    });
    task();
  }
  return request;
}
