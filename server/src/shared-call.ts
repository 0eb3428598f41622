/**
 * Lets callers share runs of `work`, as concurrent writes share a sync. Each caller waits for a run
 * that starts after its call.
 */
export function sharedCall(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    if (!next) {
      next = running.then(() => {
        next = null;
        return work();
      });
      running = next.catch(() => undefined);
    }
    return next;
  };
}
