import type { Device, Rig } from '../../../../testing/rig.ts';
import { sourceOf } from '../../media/bytes.ts';
import type { LinksApi } from '../api.ts';
import { GuestUploads, type GuestFile } from '../guest/uploads.ts';
import { visitLink } from '../guest/visit.ts';

export function file(name: string, bytes: Uint8Array): GuestFile {
  return { ...sourceOf(bytes), name, modifiedAt: Date.parse('2024-05-01T10:00:00Z') };
}

/** Opens a link with a device's ports and nothing of its account. Requests hold one chunk each. */
export async function guest({ host }: Device, url: string, password?: string) {
  const capacity = { ...host.capacity, runChunks: 1, assetsAtOnce: 3 };
  const visit = await visitLink(
    { crypto: host.crypto, transport: host.transport, capacity },
    url,
    password,
  );
  const uploads = new GuestUploads(visit, () => undefined);
  const states = () =>
    uploads.list.map(({ state }) => (state.name === 'failed' ? state.error : state.name));

  async function send(...files: GuestFile[]) {
    await uploads.add(files);
    return states().slice(-files.length);
  }
  return { visit, uploads, states, send };
}

/** An owner with an album and a link to it. */
export async function party(rig: Rig, settings: Partial<Parameters<LinksApi['create']>[0]> = {}) {
  const owner = await rig.device();
  const albumId = await owner.client.albums.create('Party');
  const link = await owner.client.links.create({
    albumId,
    expiresAt: null,
    canView: false,
    ...settings,
  });

  async function inAlbum(id = albumId) {
    const { library } = owner.client;
    await library.sync();
    const items = await library.items(await library.ids({ name: 'album', albumId: id }));
    return items.map(({ name }) => name).sort();
  }
  return { owner, albumId, link, inAlbum };
}

/** The owner's quota as the server counts it. */
export async function charged({ server }: Rig) {
  const [row] = await server.context.db.selectFrom('quotas').selectAll().execute();
  return { used: row!.used_bytes, reserved: row!.reserved_bytes };
}
