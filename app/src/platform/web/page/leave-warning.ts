import type { ClientEvent } from '@keepsake/core';

const busy = new Set<ClientEvent['topic']>();

function warn(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** Has the browser ask before it closes a tab with uploads or an export under way. */
export function followWork({ topic, payload }: ClientEvent): void {
  if (topic === 'session') busy.clear();
  if (topic === 'backup' || topic === 'exports') {
    const isBusy = topic === 'backup' ? payload.pending > 0 : payload.some(({ report }) => !report);
    busy[isBusy ? 'add' : 'delete'](topic);
  }
  if (busy.size > 0) addEventListener('beforeunload', warn);
  else allowLeaving();
}

export function allowLeaving(): void {
  removeEventListener('beforeunload', warn);
}
