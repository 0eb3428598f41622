import type { BackupPhase, BackupStatus, WaitReason } from '@keepsake/core';
import type { TFunction } from 'i18next';
import type { IconName } from '../../components/Icon';
import { formatBytes, roughDuration } from '../format';

export type StatusTone = 'good' | 'busy' | 'idle' | 'bad';

/** The one thing that the user can do about a status. */
export type Remedy =
  'logIn' | 'folders' | 'settings' | 'access' | 'reconnect' | 'problems' | 'retry';

interface Look {
  tone: StatusTone;
  icon: IconName;
  remedy?: Remedy;
}

export interface StatusDescription extends Look {
  chip: string;
  title: string;
  hint: string;
  /** From 0 to 1 while files wait. */
  progress: number | null;
}

const phaseLooks: Record<Exclude<BackupPhase['name'], 'waiting'>, Look> = {
  off: { tone: 'idle', icon: 'cloud-outline', remedy: 'folders' },
  scanning: { tone: 'busy', icon: 'sync-outline' },
  uploading: { tone: 'busy', icon: 'cloud-upload-outline' },
  quota_full: { tone: 'bad', icon: 'server-outline', remedy: 'problems' },
  failed: { tone: 'bad', icon: 'alert-circle-outline', remedy: 'problems' },
  up_to_date: { tone: 'good', icon: 'cloud-done-outline' },
};

const waitLooks: Record<WaitReason, Look> = {
  paused: { tone: 'idle', icon: 'pause-outline' },
  offline: { tone: 'idle', icon: 'cloud-offline-outline', remedy: 'retry' },
  certificate: { tone: 'bad', icon: 'shield-outline', remedy: 'retry' },
  wifi: { tone: 'idle', icon: 'wifi-outline', remedy: 'settings' },
  log_in: { tone: 'bad', icon: 'log-in-outline', remedy: 'logIn' },
  server_busy: { tone: 'idle', icon: 'server-outline', remedy: 'retry' },
  no_access: { tone: 'bad', icon: 'lock-closed-outline', remedy: 'access' },
  location_access: { tone: 'bad', icon: 'location-outline', remedy: 'access' },
  folder_unavailable: { tone: 'bad', icon: 'folder-outline', remedy: 'reconnect' },
  low_storage: { tone: 'bad', icon: 'phone-portrait-outline', remedy: 'retry' },
  cloud: { tone: 'idle', icon: 'cloud-download-outline', remedy: 'retry' },
  retry: { tone: 'idle', icon: 'time-outline', remedy: 'retry' },
};

export function lookOf(phase: BackupPhase): Look {
  return phase.name === 'waiting' ? waitLooks[phase.reason] : phaseLooks[phase.name];
}

/** By bytes where the source knows sizes, so that one long video moves the bar too. */
function progressOf({ pending, done, sentBytes, pendingBytes }: BackupStatus): number | null {
  if (pending === 0) return null;
  return pendingBytes > 0 ? sentBytes / (sentBytes + pendingBytes) : done / (done + pending);
}

type Translate = TFunction<['backup', 'common']>;

function pace(t: Translate, { bytesPerSecond, secondsLeft }: BackupStatus): string {
  if (bytesPerSecond <= 0) return t('phase.uploading.hint');
  const speed = t('speed', { size: formatBytes(bytesPerSecond) });
  if (secondsLeft === null) return speed;
  const { unit, count } = roughDuration(secondsLeft);
  return `${speed} · ${t('timeLeft', { time: t(`common:duration.${unit}`, { count }) })}`;
}

/** The chip, the strip, the banner and the status page all take their words from here. */
export function describeStatus(t: Translate, status: BackupStatus): StatusDescription {
  const { phase, pending, done } = status;
  const shared = { ...lookOf(phase), progress: progressOf(status) };
  if (phase.name === 'uploading') {
    const total = done + pending;
    const title = t('uploading', { at: Math.min(done + 1, total), total });
    return { ...shared, chip: t('pending', { count: pending }), title, hint: pace(t, status) };
  }
  const words =
    phase.name === 'waiting' ? (`wait.${phase.reason}` as const) : (`phase.${phase.name}` as const);
  return {
    ...shared,
    chip: t(`${words}.chip`),
    title: t(`${words}.title`),
    hint: t(`${words}.hint`),
  };
}
