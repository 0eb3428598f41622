/** Where the bundle of a `NAME.worker.ts` is. All of a build's workers lie in one folder. */
export function workerUrl(name: string): string {
  const folder =
    typeof document === 'undefined'
      ? '.'
      : document.querySelector<HTMLMetaElement>('meta[name=keepsake-workers]')!.content;
  return new URL(`${name}.js`, new URL(folder, location.href)).href;
}

/** Global, since the script that starts a worker early is a bundle apart from the one that uses it. */
const early = ((globalThis as { earlyWorkers?: Map<string, Worker> }).earlyWorkers ??= new Map<
  string,
  Worker
>());

export function startWorker(name: string): Worker {
  const worker = early.get(name) ?? new Worker(workerUrl(name), { type: 'module', name });
  early.delete(name);
  return worker;
}

/** Lets a worker load before it is needed. The next `startWorker` takes it, unless it has failed. */
export function startEarly(name: string): void {
  const worker = startWorker(name);
  early.set(name, worker);
  worker.addEventListener('error', () => early.delete(name));
}
