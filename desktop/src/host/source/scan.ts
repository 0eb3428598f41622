import { stat as statWithCallback, type Dirent, type Stats } from 'node:fs';
import { access, constants, readdir, realpath, stat } from 'node:fs/promises';
import { basename, dirname, join, sep } from 'node:path';
import { KeepsakeError } from '@keepsake/core';
import { kindByName } from '@keepsake/core/media/kinds';
import { groupSidecars, isLitterFile, isLitterFolder } from '@keepsake/core/ports/folder-rules';
import type { FileGroup } from '@keepsake/core/ports/folder-rules';
import type { SourceAsset } from '@keepsake/core/ports/source';
import { errnoOf } from '../errno.ts';
import { isWithin, placeIn, placeOf, shownName, stampOf, systemPath, versionOf } from './places.ts';
import type { Locator, Place } from './places.ts';

const BATCH = 1000;

interface Entry {
  place: Place;
  name: string;
  isLink: boolean;
}

interface Directory {
  place: Place;
  /** How a report names it. */
  path: string;
  /** Below the scanned folder, joined by `/`. */
  folder: string;
}

/** The callback form costs a third of what the promise form does, and a scan is little else. */
function statOrError({ place }: Entry): Promise<Stats | Error> {
  return new Promise((resolve) => {
    statWithCallback(systemPath(place), (error, stats) => resolve(error ?? stats));
  });
}

async function list({ place }: Directory): Promise<{ files: Entry[]; directories: Entry[] }> {
  const path = systemPath(place);
  let found: Dirent<string | Buffer>[] | undefined;
  if (typeof path === 'string') found = await readdir(path, { withFileTypes: true });
  if (!found || found.some(({ name }) => name.includes('\uFFFD'))) {
    found = await readdir(path, { withFileTypes: true, encoding: 'buffer' });
  }
  const files: Entry[] = [];
  const directories: Entry[] = [];
  for (const dirent of found) {
    const isLink = dirent.isSymbolicLink();
    const entry = { place: placeIn(place, dirent.name), name: shownName(dirent.name), isLink };
    const target = isLink ? await statOrError(entry) : dirent;
    if (!(target instanceof Error) && target.isDirectory()) {
      if (!isLitterFolder(entry.name)) directories.push(entry);
    } else if (!isLitterFile(entry.name)) files.push(entry);
  }
  return { files, directories };
}

/** Stands for something that cannot be backed up, so that it is listed with that reason. */
function unreadable(id: Place, name: string, path: string): SourceAsset {
  const locator: Locator = { unreadable: true };
  return { id, version: 'unreadable', name, path, modifiedAt: 0, locator };
}

async function usableSidecar(entry: Entry): Promise<Stats | null> {
  try {
    await access(systemPath(entry.place), constants.R_OK);
    const stats = await stat(systemPath(entry.place));
    return stats.isFile() && stats.size > 0 ? stats : null;
  } catch {
    return null;
  }
}

async function assetsOf(directory: Directory, group: FileGroup<Entry>): Promise<SourceAsset[]> {
  const { place, name, isLink } = group.file;
  const path = directory.path.endsWith(sep) ? directory.path + name : directory.path + sep + name;
  const stats = await statOrError(group.file);
  if (stats instanceof Error || !stats.isFile()) {
    const justDeleted = errnoOf(stats) === 'ENOENT' && !isLink;
    const own = justDeleted ? [] : [unreadable(place, name, path)];
    return [...own, ...(await standAlone(directory, group.sidecars))];
  }

  const stamps = [stampOf(stats)];
  const sidecars: Locator['sidecars'] = [];
  // An empty or unreadable sidecar must not keep its photo from being backed up.
  const unusable: Entry[] = [];
  for (const sidecar of group.sidecars) {
    const sidecarStats = await usableSidecar(sidecar);
    if (!sidecarStats) unusable.push(sidecar);
    else {
      stamps.push(stampOf(sidecarStats));
      sidecars.push({ place: sidecar.place, name: sidecar.name });
    }
  }
  const modifiedAt = Math.floor(stats.mtimeMs);
  const version = versionOf(stamps);
  const asset: SourceAsset = { id: place, version, name, path, size: stats.size, modifiedAt };
  if (directory.folder) asset.record = { folder: directory.folder };
  if (sidecars.length > 0) asset.locator = { sidecars } satisfies Locator;
  return unusable.length > 0 ? [asset, ...(await standAlone(directory, unusable))] : [asset];
}

async function standAlone(directory: Directory, files: Entry[]): Promise<SourceAsset[]> {
  const assets = files.map((file) => assetsOf(directory, { file, sidecars: [] }));
  return (await Promise.all(assets)).flat();
}

/** A file named by itself still brings its sidecars. */
async function scanFile(place: Place): Promise<SourceAsset[]> {
  const directory = { place: dirname(place), path: dirname(place), folder: '' };
  const file = { place, name: basename(place), isLink: false };
  const names = await readdir(directory.place).catch(() => []);
  const neighbours = names.some((name) => kindByName(name) === 'sidecar')
    ? (await list(directory)).files
    : [];
  const group = groupSidecars(neighbours).find((found) => found.file.place === place);
  return assetsOf(directory, group ?? { file, sidecars: [] });
}

async function* scanTree(root: Place, excluded: Place[]): AsyncGenerator<SourceAsset[]> {
  const waiting: Directory[] = [{ place: root, path: root, folder: '' }];
  const reached = new Set([root]);

  for (let directory; (directory = waiting.pop());) {
    const current = directory;
    let entries;
    try {
      entries = await list(current);
    } catch (error) {
      if (current.place === root) throw error;
      const { place, path } = current;
      if (errnoOf(error) !== 'ENOENT') yield [unreadable(place, basename(path) + sep, path + sep)];
      continue;
    }

    const groups = groupSidecars(entries.files);
    for (let at = 0; at < groups.length; at += BATCH) {
      const assets = groups.slice(at, at + BATCH).map((group) => assetsOf(current, group));
      yield (await Promise.all(assets)).flat();
    }

    for (const { place: named, name, isLink } of entries.directories) {
      const place = isLink
        ? await realpath(systemPath(named), 'buffer').then(placeOf, () => named)
        : named;
      // A link into the folder leads to what is found anyway, and one to above it is a loop.
      if (isLink && (isWithin(place, root) || isWithin(root, place))) continue;
      if (reached.has(place) || excluded.includes(place)) continue;
      reached.add(place);
      const folder = current.folder ? `${current.folder}/${name}` : name;
      waiting.push({ place, path: join(current.path, name), folder });
    }
  }
}

/** Lists a folder or a single file by its real path, leaving out the directories in `excluded`. */
export async function* scan(
  root: Place,
  excluded: Place[],
  signal: AbortSignal,
): AsyncGenerator<SourceAsset[]> {
  let batch: SourceAsset[] = [];
  try {
    const found = (await stat(root)).isDirectory()
      ? scanTree(root, excluded)
      : [await scanFile(root)];
    for await (const assets of found) {
      if (signal.aborted) throw new KeepsakeError('cancelled');
      batch.push(...assets);
      if (batch.length < BATCH) continue;
      yield batch;
      batch = [];
    }
    // A drive that was unplugged halfway must not look as if the rest had been deleted.
    await stat(root);
  } catch (cause) {
    if (cause instanceof KeepsakeError) throw cause;
    throw new KeepsakeError('source_unavailable', {}, { cause });
  }
  if (batch.length > 0) yield batch;
}
