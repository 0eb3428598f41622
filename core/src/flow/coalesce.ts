/**
 * Runs `task` one at a time. Callers that arrive during a run share the one run that follows it, so
 * each of them sees a run that began after its call.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    if (next) return next;
    const run = last.then(() => {
      next = null;
      return task();
    });
    next = run;
    last = run.catch(() => undefined);
    return run;
  };
}
