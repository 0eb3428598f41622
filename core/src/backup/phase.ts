import type { BackupPhase, WaitReason } from './api.ts';
import type { ProblemCounts } from './queue.ts';

export interface PhaseFacts extends ProblemCounts {
  /** What stops all of backup. */
  hold: WaitReason | null;
  /** Why the next of the delayed assets waits. */
  delay: WaitReason | null;
  /** Assets under way or ready to go. */
  runnable: number;
  /** A scan, or the sync that comes before uploads. */
  isLooking: boolean;
  hasFolders: boolean;
  hasUnavailableFolder: boolean;
}

/** Causes that concern the whole app, and so are shown even with nothing to back up. */
const ALWAYS_SHOWN: WaitReason[] = ['offline', 'certificate', 'log_in', 'server_busy', 'paused'];

/** The one place that decides what backup is doing. */
export function phaseOf(facts: PhaseFacts): BackupPhase {
  const { hold, delay, runnable } = facts;
  const hasWork = runnable > 0 || delay !== null;
  const isLockedOut = hold === 'no_access' && facts.hasFolders;
  if (hold && (hasWork || isLockedOut || ALWAYS_SHOWN.includes(hold)))
    return { name: 'waiting', reason: hold };
  if (runnable > 0) return { name: 'uploading' };
  if (facts.overQuota > 0) return { name: 'quota_full' };
  if (delay) return { name: 'waiting', reason: delay };
  if (facts.isLooking) return { name: 'scanning' };
  if (facts.hasUnavailableFolder) return { name: 'waiting', reason: 'folder_unavailable' };
  if (facts.failed > 0) return { name: 'failed' };
  return { name: facts.hasFolders ? 'up_to_date' : 'off' };
}
