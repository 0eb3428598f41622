import type { ClientEvent } from '@keepsake/core';

const busy = new Set<string>();

function warn(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While any `work` is under way, the browser asks before it closes the tab. */
export function setUnfinished(work: string, unfinished: boolean): void {
  if (unfinished) busy.add(work);
  else busy.delete(work);
  if (busy.size > 0) addEventListener('beforeunload', warn);
  else removeEventListener('beforeunload', warn);
}

export function allowLeaving(): void {
  for (const work of busy) setUnfinished(work, false);
}

export function followWork(event: ClientEvent): void {
  if (event.topic === 'session') allowLeaving();
  if (event.topic === 'backup') setUnfinished('backup', event.payload.pending > 0);
}
