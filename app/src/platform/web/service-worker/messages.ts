import type { ServedReply } from '@keepsake/core/ports/served-files';
import type { Picks } from '../source/picked-files';

// A service worker can be older than the page that it serves, so only ever add to these.

/** Sent to the service worker with a port, on which it then offers `ServiceCalls`. */
export const CALL_SERVICE = 'call-service';
/** Sent to every page with a port, on which the one with the engine then offers `ResponseCalls`. */
export const CALL_ENGINE = 'call-engine';

export interface ServiceCalls {
  /** Takes charge of a page that was loaded around it, by a forced reload. */
  claim(): Promise<void>;
  /** Keeps picked files in memory, which outlasts a reload and puts no name on disk. */
  hold(picks: Picks): void;
  held(): Picks;
  heldCount(): number;
}

/** One response. */
export interface ResponseCalls {
  start(path: string, range: string | null): Omit<ServedReply, 'body'>;
  /** Null at the end. */
  next(): Promise<Uint8Array | null>;
  cancel(): Promise<void>;
}
