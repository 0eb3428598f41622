/** Where the bundle of a `NAME.worker.ts` is. All of a build's workers lie in one folder. */
export function workerUrl(name: string): string {
  const folder =
    typeof document === 'undefined'
      ? '.'
      : document.querySelector<HTMLMetaElement>('meta[name=keepsake-workers]')!.content;
  return new URL(`${name}.js`, new URL(folder, location.href)).href;
}

export function startWorker(name: string): Worker {
  return new Worker(workerUrl(name), { type: 'module', name });
}
