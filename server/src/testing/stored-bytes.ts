import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../services.ts';
import { contentOf, type Location } from '../storage/location.ts';
import { objectKey } from '../storage/objects.ts';
import { chunksOf, clip, piecesNear } from '../storage/pieces.ts';

/** The path of every object in the folder locations. */
export async function objectFiles({ settings }: Services): Promise<string[]> {
  const { locations, dataDir } = settings;
  const roots = locations.length > 0 ? locations : [join(dataDir, 'storage')];
  const listings = roots.map((root) =>
    readdir(join(root, 'objects'), { recursive: true, withFileTypes: true }).catch(() => []),
  );
  return (await Promise.all(listings))
    .flat()
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

/** Flips one bit of a stored chunk, by default in every location. */
export async function damageFile(
  { db, locations }: Services,
  fileId: string,
  { chunk = 0, where = locations.all }: { chunk?: number; where?: Location[] } = {},
): Promise<void> {
  const run = { fileId, first: chunk, count: 1 };
  const pieces = (await piecesNear(db, [run])).get(fileId) ?? [];
  const [place] = pieces.flatMap((piece) => clip(piece, run) ?? []).flatMap(chunksOf);
  if (!place) throw new Error(`chunk ${chunk} of ${fileId} is not stored`);
  const key = objectKey(place.objectId);
  for (const location of where) {
    const bytes = await location.read(key, { offset: 0, length: 16 * 1024 * 1024 });
    if (!bytes) continue;
    bytes[place.offset + place.length - 1]! ^= 1;
    await location.replace(key, contentOf(bytes));
  }
}
