import { codeOf, type BackupStatus, type Engine } from '@keepsake/core';
import type { Clock } from '@keepsake/core/ports/device';
import { Mutex } from 'async-mutex';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { reminderTime, setReminder } from './reminder';

export const BACKUP_TASK = 'backup';
/** The least that Android allows. The default is half a day. */
const INTERVAL_MINUTES = 15;

export interface Upkeep {
  /** Applies the present status afresh. Resolves once the system has been told. */
  refresh(): Promise<void>;
}

/** Keeps the background task and the reminder in step with whether backup is on. */
export function startUpkeep(engine: Engine, clock: Clock): Upkeep {
  const turn = new Mutex();
  let applied: number | null | undefined;

  async function apply(status: BackupStatus | null): Promise<void> {
    const time = status && reminderTime(status, clock.now());
    if (time === applied) return;
    applied = time;
    // Backup works without either, and the user may have forbidden both.
    await turn.runExclusive(() =>
      Promise.allSettled([
        setReminder(time),
        time === null
          ? unregisterTaskAsync(BACKUP_TASK)
          : registerTaskAsync(BACKUP_TASK, { minimumInterval: INTERVAL_MINUTES }),
      ]),
    );
  }

  function refresh(): Promise<void> {
    applied = undefined;
    return engine.client.backup
      .status()
      .then(apply, (error) => (codeOf(error) === 'signed_out' ? apply(null) : undefined));
  }

  engine.subscribe((event) => {
    if (event.topic === 'backup') void apply(event.payload);
    if (event.topic === 'session') void refresh();
  });
  void refresh();
  return { refresh };
}
