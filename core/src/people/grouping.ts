import type { Face } from './api.ts';
import type { Choices, Mark } from './choices.ts';

export interface StoredFace extends Face {
  clusterId: string;
  inGallery: boolean;
}

export interface Group {
  id: string;
  name: string | null;
  faces: StoredFace[];
}

export function markOf({ itemId, box }: Face): Mark {
  return [itemId, Math.round(box.x * 100), Math.round(box.y * 100)];
}

/** Joins this device's clusters to the user's choices. Faces keep their order. */
export function groupFaces(faces: StoredFace[], { people, removed }: Choices): Group[] {
  const byItem = new Map<string, StoredFace[]>();
  for (const face of faces) byItem.set(face.itemId, [...(byItem.get(face.itemId) ?? []), face]);
  const faceAt = ([itemId, x, y]: Mark): StoredFace | undefined =>
    byItem
      .get(itemId)
      ?.find(
        ({ box }) =>
          Math.hypot((x / 100 - box.x) / box.width, (y / 100 - box.y) / box.height) < 0.5,
      );
  const isRemoved = new Set(removed.map(faceAt));

  // A marked face is that person's. The rest of its cluster go to whoever has most marks in it.
  const marked = new Map<StoredFace, string>();
  const leaders = new Map<string, { id: string; votes: number }>();
  for (const { id, marks } of people) {
    const tally = new Map<string, number>();
    for (const face of marks.map(faceAt)) {
      if (!face || isRemoved.has(face)) continue;
      marked.set(face, id);
      const votes = (tally.get(face.clusterId) ?? 0) + 1;
      tally.set(face.clusterId, votes);
      if (votes >= (leaders.get(face.clusterId)?.votes ?? 0))
        leaders.set(face.clusterId, { id, votes });
    }
  }

  const names = new Map(people.map(({ id, name }) => [id, name]));
  const groups = new Map<string, Group>();
  for (const face of faces) {
    if (isRemoved.has(face)) continue;
    const id = marked.get(face) ?? leaders.get(face.clusterId)?.id ?? face.clusterId;
    if (!groups.has(id)) groups.set(id, { id, name: names.get(id) ?? null, faces: [] });
    groups.get(id)!.faces.push(face);
  }
  return [...groups.values()];
}
