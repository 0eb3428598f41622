import { KeepsakeError } from '@keepsake/core';
import {
  groupSidecars,
  isLitterFile,
  isLitterFolder,
  type FileGroup,
} from '@keepsake/core/ports/folder-rules';
import type { SourceAsset } from '@keepsake/core/ports/source';
import { pathOf, versionOf } from './assets';

const BATCH = 200;

export interface Locator {
  directoryId: string;
  /** The directories from the picked one down to the file. */
  trail: string[];
  /** The original, then its sidecars. Empty for something that could not be read. */
  names: string[];
}

interface Place {
  directoryId: string;
  rootName: string;
  trail: string[];
}

const isGone = (error: unknown) => (error as DOMException).name === 'NotFoundError';

/** Without `files`, it stands for something unreadable, so that it is listed with that reason. */
function assetAt(
  { directoryId, rootName, trail }: Place,
  name: string,
  files: File[],
): SourceAsset {
  const folder = trail.join('/');
  const locator: Locator = { directoryId, trail, names: files.map((file) => file.name) };
  return {
    id: `${directoryId}/${pathOf(folder, name)}`,
    version: versionOf(files) || 'unreadable',
    name,
    path: `${rootName}/${pathOf(folder, name)}`,
    size: files[0]?.size,
    modifiedAt: files[0]?.lastModified ?? 0,
    ...(folder && { record: { folder } }),
    locator,
  };
}

async function assetsOf(
  place: Place,
  group: FileGroup<FileSystemFileHandle>,
): Promise<SourceAsset[]> {
  const together: File[] = [];
  const apart: SourceAsset[] = [];
  for (const handle of [group.file, ...group.sidecars]) {
    try {
      const file = await handle.getFile();
      // An empty or unreadable sidecar must not keep its photo from being backed up.
      if (handle === group.file || (together.length > 0 && file.size > 0)) together.push(file);
      else apart.push(assetAt(place, handle.name, [file]));
    } catch (error) {
      if (!isGone(error)) apart.push(assetAt(place, handle.name, []));
    }
  }
  return together.length > 0 ? [assetAt(place, group.file.name, together), ...apart] : apart;
}

async function* scanTree(
  place: Place,
  directory: FileSystemDirectoryHandle,
): AsyncGenerator<SourceAsset[]> {
  const files: FileSystemFileHandle[] = [];
  const directories: FileSystemDirectoryHandle[] = [];
  try {
    for await (const entry of directory.values()) {
      if (entry.kind === 'file' && !isLitterFile(entry.name)) files.push(entry);
      if (entry.kind === 'directory' && !isLitterFolder(entry.name)) directories.push(entry);
    }
  } catch (error) {
    if (place.trail.length === 0) throw error;
    const parent = { ...place, trail: place.trail.slice(0, -1) };
    if (!isGone(error)) yield [assetAt(parent, `${directory.name}/`, [])];
    return;
  }
  const groups = groupSidecars(files);
  for (let at = 0; at < groups.length; at += BATCH) {
    const assets = groups.slice(at, at + BATCH).map((group) => assetsOf(place, group));
    yield (await Promise.all(assets)).flat();
  }
  for (const inner of directories) {
    yield* scanTree({ ...place, trail: [...place.trail, inner.name] }, inner);
  }
}

export async function* scanDirectory(
  directoryId: string,
  root: FileSystemDirectoryHandle,
  signal: AbortSignal,
): AsyncGenerator<SourceAsset[]> {
  try {
    for await (const assets of scanTree({ directoryId, rootName: root.name, trail: [] }, root)) {
      if (signal.aborted) throw new KeepsakeError('cancelled');
      yield assets;
    }
    // A drive that was unplugged halfway must not look as if the rest had been deleted.
    await root.keys().next();
  } catch (cause) {
    if (cause instanceof KeepsakeError) throw cause;
    throw new KeepsakeError('source_unavailable', {}, { cause });
  }
}
