/** Work that one process at a time does now and then. It must be safe to cut short and repeat. */
export interface Job {
  name: string;
  everyMs: number;
  /** `signal` aborts when the server stops. */
  run(signal: AbortSignal): Promise<unknown>;
}
