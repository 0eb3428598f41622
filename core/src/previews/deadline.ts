import { KeepsakeError } from '@keepsake/protocol';
import type { Clock } from '../ports/device.ts';
import { DECODE_TIMEOUT_MS } from './limits.ts';

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new KeepsakeError('cancelled');
}

/**
 * Tells the decoder to stop when its time is up or `signal` aborts, and fails at that moment even if
 * the decoder is stuck and cannot.
 */
export function withDeadline<T>(
  clock: Clock,
  signal: AbortSignal,
  decode: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  return new Promise<T>((resolve, reject) => {
    throwIfCancelled(signal);
    const controller = new AbortController();
    const cancel = (): void => stop('cancelled');
    const callOff = clock.after(DECODE_TIMEOUT_MS, () => stop('timed_out'));
    function tidy(): void {
      callOff();
      signal.removeEventListener('abort', cancel);
    }
    function stop(code: 'cancelled' | 'timed_out'): void {
      tidy();
      reject(new KeepsakeError(code));
      controller.abort();
    }
    signal.addEventListener('abort', cancel);
    decode(controller.signal).finally(tidy).then(resolve, reject);
  });
}
