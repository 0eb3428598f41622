import { KeepsakeError, type PreviewReport } from '@keepsake/core';
import type { Device } from '../../cli/device.ts';
import { errorWords } from '../../cli/failure.ts';
import type { Progress } from '../../cli/progress.ts';

export async function makePreviews(
  { client, engine }: Device,
  progress: Progress,
): Promise<PreviewReport> {
  const unsubscribe = engine.subscribe(({ topic, payload }) => {
    if (topic !== 'previews' || payload.pending === 0) return;
    const total = payload.done + payload.pending;
    progress.update(payload.done / total, `${payload.done} of ${total} previews`);
  });
  try {
    return await client.media.makePreviews();
  } finally {
    unsubscribe();
    progress.stop();
  }
}

/** The originals are safe by now, so previews that cannot be made do not fail the backup. */
export async function previewsAfterBackup(device: Device, progress: Progress): Promise<void> {
  try {
    await makePreviews(device, progress);
  } catch (error) {
    if (!(error instanceof KeepsakeError)) throw error;
    if (device.signal.aborted) return;
    progress.note(`Some previews will be made later. ${errorWords(error.code, error.details)}`);
  }
}
