import { z } from 'zod';
import { signedCollection } from '../collections.ts';
import * as field from '../fields.ts';
import { MAX_BATCH } from '../limits.ts';
import { route } from '../route.ts';
import { listChanges } from '../sync.ts';
import { readFiles, sendUploads, uploadStart } from '../transfer.ts';
import { MAX_LINK_NOTE_CHARS } from './limits.ts';

/** `pass` is the bearer token of the other calls here, for as long as the link is active. */
export const openLink = route({
  method: 'POST',
  path: '/api/collect/open',
  summary: 'Admits the holder of a collect link',
  access: 'public',
  input: z.object({
    id: field.id,
    proof: field.bytes(32),
    passwordProof: field.bytes(32).optional(),
  }),
  output: z.object({ pass: z.string() }),
});

/** As `sendUploads`. Completing hands an upload to the owner, with a note that only they can open. */
export const sendLinkUploads = route({
  method: 'POST',
  path: '/api/collect/send',
  summary: "Creates, fills and completes a guest's uploads",
  access: 'link',
  frame: 'request',
  input: z.object({
    create: z
      .array(uploadStart.pick({ id: true, size: true }).extend({ kind: z.literal('content') }))
      .max(MAX_BATCH),
    runs: sendUploads.input.shape.runs,
    complete: z
      .array(z.object({ id: field.id, note: field.base64(MAX_LINK_NOTE_CHARS) }))
      .max(MAX_BATCH),
  }),
  output: sendUploads.output.pick({ results: true }),
});

export const listLinkAlbum = route({
  method: 'GET',
  path: '/api/collect/album',
  summary: "Gives a link that may view the album's record and a page of its entries",
  access: 'link',
  input: listChanges.input.omit({ collectionId: true }),
  output: listChanges.output.extend({ collection: signedCollection }),
});

export const readLinkFiles = route({
  ...readFiles,
  path: '/api/collect/read',
  summary: "Downloads runs of chunks from the album's files, for a link that may view",
  access: 'link',
});
