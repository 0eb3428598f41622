import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { AdminError } from '../admin/admin-error.ts';
import { sqlitePath } from '../database/open.ts';
import type { Settings } from '../settings.ts';
import type { Location } from '../storage/location.ts';
import { locationsOf } from '../storage/locations.ts';
import { syncFolder } from '../sync-folder.ts';
import { listSnapshots } from './snapshots.ts';

const PART_BYTES = 8 * 1024 * 1024;

async function* download(location: Location, key: string): AsyncGenerator<Buffer> {
  for (let offset = 0; ; offset += PART_BYTES) {
    const part = await location.read(key, { offset, length: PART_BYTES });
    if (part) yield part;
    if (part?.length !== PART_BYTES) return;
  }
}

/** Puts the newest sound snapshot of any location into the data folder, and gives its time. */
export async function fetchSnapshot(settings: Settings): Promise<number> {
  const path = sqlitePath(settings.dataDir);
  if (existsSync(path)) {
    throw new AdminError(`${path} exists. Move it away, or give an empty folder as --data.`);
  }
  const problems: string[] = [];
  const candidates: { location: Location; key: string; at: number }[] = [];
  for (const location of locationsOf(settings)) {
    await listSnapshots(location).then(
      (found) =>
        candidates.push(...found.filter(({ whole }) => whole).map((one) => ({ location, ...one }))),
      (error: Error) => problems.push(`${location.name}: ${error.message}`),
    );
  }

  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const draft = `${path}.part`;
  for (const { location, key, at } of candidates.sort((a, b) => b.at - a.at)) {
    try {
      // Unpacking checks the snapshot's length and checksum.
      const file = createWriteStream(draft, { mode: 0o600, flush: true });
      await pipeline(download(location, key), createGunzip(), file);
    } catch (error) {
      problems.push(`${location.name}/${key}: ${(error as Error).message}`);
      continue;
    }
    // The log of a lost database would be replayed into this one.
    for (const ending of ['-wal', '-shm']) await rm(path + ending, { force: true });
    await rename(draft, path);
    await syncFolder(settings.dataDir);
    return at;
  }
  await rm(draft, { force: true });
  throw new AdminError(['No location has a sound snapshot.', ...problems].join('\n'));
}
