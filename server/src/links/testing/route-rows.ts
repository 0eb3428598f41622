import * as api from '@keepsake/protocol';
import { newId } from '../../account/secrets.ts';
import { connect, random, type Person } from '../../account/testing/person.ts';
import type { Row } from '../../account/testing/route-table.ts';

/** An album of the owner's with a link, and a guest's finished upload that waits there. */
export async function linkOf(owner: Person, library: api.SignedCollection) {
  const link = { id: newId(), collectionId: newId(), proof: random() };
  const record = JSON.stringify({
    ...JSON.parse(library.record),
    id: link.collectionId,
    type: 'album',
  });
  await owner.call(api.putCollection, { ...library, record, replaces: 0 });
  await owner.call(api.createLink, {
    ...link,
    passwordProof: null,
    expiresAt: null,
    canView: false,
  });
  const { pass } = await connect(owner.server).call(api.openLink, link);

  const id = newId();
  const content = new Uint8Array(1 + api.SEAL_OVERHEAD);
  await connect(owner.server, pass).call(
    api.sendLinkUploads,
    {
      create: [{ id, size: 1, kind: 'content' }],
      runs: [{ id, first: 0, count: 1, length: content.length }],
      complete: [{ id, note: random() }],
    },
    { content: [content] },
  );
  return { link: { ...link, pass, deliveryId: id } };
}

export const LINK_ROWS: Row[] = [
  {
    route: api.createLink,
    input: ({ link }) => ({
      ...link,
      id: newId(),
      passwordProof: null,
      expiresAt: null,
      canView: true,
    }),
    stranger: 'not_found',
  },
  { route: api.disableLink, input: ({ link }) => link, stranger: 'not_found' },
  { route: api.listLinks, input: () => ({}), stranger: { links: [] } },
  { route: api.listDeliveries, input: () => ({}), stranger: { deliveries: [] } },
  { route: api.settleDeliveries, input: ({ link }) => ({ ids: [link.deliveryId] }), stranger: {} },
  {
    route: api.openLink,
    input: ({ link }) => ({ id: link.id, proof: random() }),
    stranger: 'link_inactive',
  },
  {
    route: api.sendLinkUploads,
    input: ({ uploadId, link }) => ({
      create: [uploadId, link.deliveryId].map((id) => ({ id, size: 100, kind: 'content' })),
      runs: [],
      complete: [uploadId, link.deliveryId].map((id) => ({ id, note: random() })),
    }),
    stranger: 'unauthorized',
    linkHolder: { results: [{ error: 'not_found' }, { state: 'stored' }] },
  },
  {
    route: api.listLinkAlbum,
    input: () => ({ since: 0, limit: 10 }),
    stranger: 'unauthorized',
    linkHolder: 'forbidden',
  },
  {
    route: api.readLinkFiles,
    input: ({ fileId }) => ({ runs: [{ fileId, first: 0, count: 1 }] }),
    stranger: 'unauthorized',
    linkHolder: 'forbidden',
  },
];
