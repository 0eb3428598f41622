/** Starts the bundle of a `NAME.worker.ts`. All of a build's workers lie in one folder. */
export function startWorker(name: string): Worker {
  const folder =
    typeof document === 'undefined'
      ? '.'
      : document.querySelector<HTMLMetaElement>('meta[name=keepsake-workers]')!.content;
  return new Worker(new URL(`${name}.js`, new URL(folder, location.href)), {
    type: 'module',
    name,
  });
}
