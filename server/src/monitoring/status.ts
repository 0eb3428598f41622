import { lastSnapshot } from '../recovery/snapshots.ts';
import { readState } from '../recovery/state.ts';
import { MAX_LOCATIONS } from '../settings.ts';
import type { LocationState, Locations } from '../storage/locations.ts';
import type { StorageContext } from '../storage/objects.ts';
import type { ScrubReport } from '../storage/scrub.ts';

export interface LocationStatus {
  name: string;
  state: LocationState;
  /** Objects that it has yet to receive, and to remove. */
  toCopy: number;
  toRemove: number;
}

export interface Status {
  locations: LocationStatus[];
  lastScrub: (ScrubReport & { at: number }) | null;
  lastSnapshotAt: number | null;
  warnings: string[];
}

const TROUBLE: Record<Exclude<LocationState, 'ok'>, string> = {
  unreachable: 'cannot be reached',
  missing: 'is empty or not mounted',
  foreign: 'holds the files of another server',
};

/** Locations go by number, so that these words are fit for a public page. */
export function storageWarnings(locations: Locations): string[] {
  const count = locations.all.length;
  const warnings = locations.all.flatMap((location, index) => {
    const state = locations.stateOf(location);
    return state === 'ok' ? [] : `Location ${index + 1} ${TROUBLE[state]}.`;
  });
  if (count < MAX_LOCATIONS) {
    warnings.push(`Backups are stored in only ${count} of ${MAX_LOCATIONS} locations.`);
  }
  return warnings;
}

export async function readStatus({ db, locations }: StorageContext): Promise<Status> {
  const tasks = await db
    .selectFrom('location_tasks')
    .select(['location', 'action', ({ fn }) => fn.countAll<number>().as('count')])
    .groupBy(['location', 'action'])
    .execute();
  const waiting = (name: string, action: string): number =>
    tasks.find((task) => task.location === name && task.action === action)?.count ?? 0;
  return {
    locations: locations.all.map((location) => ({
      name: location.name,
      state: locations.stateOf(location),
      toCopy: waiting(location.name, 'copy'),
      toRemove: waiting(location.name, 'remove'),
    })),
    lastScrub: JSON.parse((await readState(db, 'last_scrub')) ?? 'null'),
    lastSnapshotAt: (await lastSnapshot(db))?.at ?? null,
    warnings: storageWarnings(locations),
  };
}
