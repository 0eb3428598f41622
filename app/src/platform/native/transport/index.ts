import { KeepsakeError } from '@keepsake/core';
import type { Clock, Conditions } from '@keepsake/core/ports/device';
import type { Transport } from '@keepsake/core/ports/transport';
import { sendContent } from './content';
import { sendSmallCall } from './small-call';

const TICK_MS = 10_000;
/** Counted in ticks, so that the time for which the app was suspended is not taken for a stall. */
const STALL_TICKS = 6;

// The native clients pass on only the system's words. "SSL" alone also appears in a plain drop.
const UNTRUSTED = /certificat|trust anchor|CertPath|not verified|secure connection/i;

function failure(cause: unknown): KeepsakeError {
  if (cause instanceof KeepsakeError) return cause;
  return new KeepsakeError(
    UNTRUSTED.test(String(cause)) ? 'certificate' : 'offline',
    {},
    { cause },
  );
}

/**
 * None of the native clients notices every stall, and each would carry on over mobile data, so one
 * watchdog ends a request that has stopped moving or has lost the network that it may use.
 */
export function createTransport(conditions: Conditions, clock: Clock): Transport {
  return async (request) => {
    const stop = new AbortController();
    let reason: KeepsakeError | undefined;
    const end = (code: 'offline' | 'cancelled') => {
      reason ??= new KeepsakeError(code);
      stop.abort();
    };

    let quietTicks = 0;
    const tick = () => {
      if (++quietTicks >= STALL_TICKS) end('offline');
      else stopTicking = clock.after(TICK_MS, tick);
    };
    let stopTicking = clock.after(TICK_MS, tick);

    const checkNetwork = async () => {
      const network = await conditions.network();
      const isBarred = network === 'metered' && request.content?.unmeteredOnly;
      if (network === 'none' || isBarred) end('offline');
    };
    const stopWatching = request.content && conditions.watch(() => void checkNetwork());

    const cancel = () => end('cancelled');
    if (request.signal?.aborted) cancel();
    request.signal?.addEventListener('abort', cancel);

    try {
      if (request.content) await checkNetwork();
      if (reason) throw reason;
      const send = request.content ? sendContent : sendSmallCall;
      return await send(request, { signal: stop.signal, onProgress: () => (quietTicks = 0) });
    } catch (cause) {
      throw reason ?? failure(cause);
    } finally {
      stopTicking();
      stopWatching?.();
      request.signal?.removeEventListener('abort', cancel);
    }
  };
}
