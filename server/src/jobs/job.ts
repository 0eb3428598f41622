/** Work that one process at a time does now and then. It must be safe to cut short and repeat. */
export interface Job {
  name: string;
  /** Zero for work that every process does all the time, because it shares itself out. */
  everyMs: number;
  /** `signal` aborts when the server stops. */
  run(signal: AbortSignal): Promise<unknown>;
}
