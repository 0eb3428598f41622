import type { Backup, BackupParts } from './backup.ts';

const SYNC_MS = 30_000;
/** Also covers a change event that the system dropped. */
const RUN_MS = 15 * 60_000;

/** Makes backup go on by itself: on a timer, on a change of network, and on each return to the app. */
export function keepRunning({ scope, library, uploader }: BackupParts, backup: Backup): void {
  const { host, events, signal } = scope;
  const { runner, queue, folders } = backup;
  const stops: (() => void)[] = [];
  // A round that fails has left its cause in the status, and the next one tries again.
  const start = (task: () => Promise<unknown>): void => void task().catch(() => undefined);

  function every(ms: number, task: () => Promise<unknown>): void {
    let cancel = host.clock.after(ms, function tick() {
      cancel = host.clock.after(ms, tick);
      start(task);
    });
    stops.push(() => cancel());
  }

  let repairsAt = 0;
  async function sync(): Promise<void> {
    await runner.wake();
    const unavailable = folders.watchedIds.filter((id) => folders.errors.has(id));
    if (unavailable.length > 0) await backup.run(unavailable);
    // Damage that this device cannot repair must not have it read the same files at every sync.
    if (host.clock.now() >= repairsAt && (await queue.requeueDamaged())) {
      repairsAt = host.clock.now() + RUN_MS;
      await runner.wake(false);
    }
  }

  async function onNetwork(): Promise<void> {
    await uploader.rule.check().catch(() => runner.interrupt());
    await queue.requeueForRun();
    await runner.wake();
  }

  let { freeBytes } = library;
  function onLibrary(): void {
    if (library.freeBytes > freeBytes && runner.counts.overQuota > 0) void runner.wake(false);
    freeBytes = library.freeBytes;
  }

  every(SYNC_MS, sync);
  every(RUN_MS, () => backup.run());
  stops.push(
    host.conditions.watch((change) => start(change === 'network' ? onNetwork : () => backup.run())),
    events.on('library', onLibrary),
    events.on('session', () => start(() => runner.wake())),
  );
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
}
