/** Small strings by name. */
export interface KeyValueStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Anything not known to be Wi-Fi or wired is `metered`. */
export type NetworkKind = 'unmetered' | 'metered' | 'none';

export interface Conditions {
  network(): Promise<NetworkKind>;
  /** Calls back when the network changes or the app returns to the foreground. */
  watch(onChange: (change: 'network' | 'foreground') => void): () => void;
}

export interface Clock {
  now(): number;
  /** Runs `task` once after `ms`. Returns a function that calls it off. */
  after(ms: number, task: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/** How much work a host can hold at once. Together these bound its memory. */
export interface Capacity {
  /** Chunks in one request, up to 16. */
  runChunks: number;
  /** Plain bytes being read, sealed or sent. At least four full runs. */
  bytesAtOnce: number;
  /** Assets open at once. */
  assetsAtOnce: number;
  /** Requests with file content under way. */
  requestsAtOnce: number;
}
