import { dirname } from 'node:path';
import { MODEL_PACKS } from '@keepsake/protocol/models';
import { expect, test } from 'vitest';
import { hasMedia } from '../../../testing/media.ts';
import { hasModels, serveModels } from '../../../testing/models.ts';
import { startRig, type Device } from '../../../testing/rig.ts';
import { labelled, purity } from '../search/testing/labels.ts';

const photos = labelled('faces');

/** Each listed person, with who the photos really show. */
async function listed({ client }: Device) {
  return Promise.all(
    (await client.people.list()).map(async (person) => {
      const faces = await client.people.faces(person.id);
      const items = await client.library.items(faces.map(({ itemId }) => itemId));
      const labels = items.map(({ name }) => photos.find((photo) => photo.name === name)!.label);
      return { ...person, faces, labels };
    }),
  );
}

async function named(device: Device) {
  const people = (await listed(device)).filter(({ name }) => name);
  return people.map(({ name, faces }) => ({ name, itemIds: faces.map(({ itemId }) => itemId) }));
}

test.skipIf(!hasMedia || !hasModels)(
  'faces fall into pure clusters, and choices outlast the index and reach another device',
  async () => {
    const rig = await startRig();
    serveModels(rig.server.dataDir, MODEL_PACKS.faces.files);
    const device = await rig.device();
    const { people, search, library, media } = device.client;
    await device.backUp(dirname(photos[0]!.file));
    await media.makePreviews();
    await search.index();

    const clusters = await listed(device);
    expect(purity(clusters.map(({ labels }) => labels))).toBeGreaterThanOrEqual(0.9);
    // Leaving every face alone would be pure too.
    const grouped = clusters.filter(({ count }) => count > 1).flatMap(({ labels }) => labels);
    expect(grouped.length / photos.length).toBeGreaterThanOrEqual(0.8);

    const [first, second, third] = clusters as [(typeof clusters)[0], ...typeof clusters];
    await people.rename(second!.id, '  Zoë   Quist ');
    await people.merge(first.id, second!.id);
    await people.removeFace(first.faces[0]!.id);
    await people.rename(third!.id, 'Ivo');
    await expect(people.rename(first.id, 'x'.repeat(101))).rejects.toMatchObject({
      code: 'invalid_name',
    });
    const chosen = await named(device);
    expect(chosen.map(({ name, itemIds }) => [name, itemIds.length])).toEqual([
      ['Zoë Quist', first.count + second!.count - 1],
      ['Ivo', third!.count],
    ]);
    expect((await search.query('zoe')).ids).toEqual(chosen[0]!.itemIds);
    expect((await search.query('zoe and ivo')).ids).toEqual([]);

    await search.turnOff();
    expect(await people.list()).toEqual([]);
    await search.index();
    expect(await named(device)).toEqual(chosen);

    const other = await rig.device();
    await other.client.library.sync();
    await other.client.search.index();
    expect(await named(other)).toEqual(chosen);

    const [hidden, ...trashed] = chosen[1]!.itemIds;
    await library.setHidden([hidden!], true);
    expect((await named(device))[1]!.itemIds).toEqual(trashed);
    await library.trash(trashed);
    expect(await named(device)).toEqual([chosen[0]]);
    expect((await search.query('ivo')).ids).toEqual([]);
  },
);
