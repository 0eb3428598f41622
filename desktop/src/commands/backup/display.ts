import type { BackupStatus, WaitReason } from '@keepsake/core';
import type { Device } from '../../cli/device.ts';
import { errorWords } from '../../cli/failure.ts';
import type { Progress } from '../../cli/progress.ts';
import { formatDuration, formatSize } from '../../cli/sizes.ts';

/** The waits that a computer can meet, and that may last. */
const WAITS: Partial<Record<WaitReason, string>> = {
  offline: errorWords('offline'),
  certificate: errorWords('certificate'),
  server_busy: 'The server cannot take anything right now.',
  folder_unavailable: errorWords('source_unavailable'),
  low_storage: errorWords('disk_full'),
};

function barText({ done, pending, bytesPerSecond, secondsLeft }: BackupStatus): string {
  const parts = [`${done} of ${done + pending} files`];
  if (bytesPerSecond > 0) parts.push(`${formatSize(Math.round(bytesPerSecond))}/s`);
  if (secondsLeft) parts.push(`${formatDuration(secondsLeft)} left`);
  return parts.join(', ');
}

/** Keeps the bar up to date, and says once why backup waits. Returns a function that ends both. */
export function showBackup({ engine }: Device, progress: Progress): () => void {
  let lastWait: string | undefined;
  const unsubscribe = engine.subscribe(({ topic, payload: status }) => {
    if (topic !== 'backup') return;
    const { phase, sentBytes, pendingBytes } = status;
    const wait = phase.name === 'waiting' ? WAITS[phase.reason] : undefined;
    if (wait && wait !== lastWait) progress.note(`${wait} Trying again…`);
    if (phase.name !== 'scanning') lastWait = wait;
    if (status.pending === 0) progress.stop();
    else progress.update(sentBytes / (sentBytes + pendingBytes), barText(status));
  });
  return () => {
    unsubscribe();
    progress.stop();
  };
}
