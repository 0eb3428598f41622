import { groupSidecars } from '@keepsake/core/ports/folder-rules';
import { lastPart, type Candidate, type Directory, type Entry } from './entries.ts';

/** Each file with its XMP and AAE sidecars. */
export function withSidecars(entries: Entry[]): Candidate[] {
  return groupSidecars(entries).map(({ file, sidecars }) => ({
    members: [
      { entry: file, role: 'original' },
      ...sidecars.map((entry) => ({ entry, role: 'sidecar' as const })),
    ],
  }));
}

/** Each folder is an album. Folders of one name in different places are told apart by their paths. */
export function planPlain(directories: Directory[]): Candidate[] {
  const folders = new Set(directories.map(({ folder }) => folder));
  const byName = Map.groupBy(folders, lastPart);
  return directories.flatMap(({ folder, entries, path }) => {
    const name = byName.get(lastPart(folder))!.length > 1 ? folder : lastPart(folder);
    const nestedArchive = /\.zip\/(?:.*\/)?([^/]+)\.zip$/i.exec(path)?.[1];
    const album = name || nestedArchive;
    const details = { albums: album ? [album] : [], record: folder ? { folder } : undefined };
    return withSidecars(entries).map((candidate) => ({ ...candidate, ...details }));
  });
}
