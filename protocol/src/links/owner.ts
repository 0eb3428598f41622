import { z } from 'zod';
import * as field from '../fields.ts';
import { MAX_BATCH } from '../limits.ts';
import { route } from '../route.ts';
import { usage } from '../transfer.ts';

/** Repeating it succeeds, and never brings a disabled link back. */
export const createLink = route({
  method: 'POST',
  path: '/api/links/create',
  summary: "Makes a collect link for one of the caller's albums",
  access: 'session',
  input: z.object({
    id: field.id,
    collectionId: field.id,
    /** Shows that a visitor holds the whole link. The link's keys cannot be had from it. */
    proof: field.bytes(32),
    passwordProof: field.bytes(32).nullable(),
    expiresAt: field.instant.nullable(),
    canView: z.boolean(),
  }),
  output: field.nothing,
});

/** Unfinished uploads are dropped. Finished ones still wait for the owner. */
export const disableLink = route({
  method: 'POST',
  path: '/api/links/disable',
  summary: 'Ends a collect link for good',
  access: 'session',
  input: z.object({ id: field.id }),
  output: field.nothing,
});

export const listLinks = route({
  method: 'GET',
  path: '/api/links/list',
  summary: "Lists the caller's links that are active or have uploads waiting",
  access: 'session',
  input: field.nothing,
  output: z.object({
    links: z.array(z.object({ id: field.id, active: z.boolean(), waiting: field.count })),
  }),
});

/** A guest's finished upload. Its id is that of the upload, and will be that of the file. */
export const delivery = z.object({
  id: field.id,
  linkId: field.id,
  size: z.int().positive(),
  note: z.string(),
});
export type Delivery = z.output<typeof delivery>;

/** The owner reads one with `readFiles`, and makes it a file by completing it with `sendUploads`. */
export const listDeliveries = route({
  method: 'GET',
  path: '/api/links/deliveries',
  summary: "Lists a page of guests' finished uploads, in the order of their ids",
  access: 'session',
  input: z.object({ after: field.id.optional() }),
  output: z.object({ deliveries: z.array(delivery) }),
});

export const settleDeliveries = route({
  method: 'POST',
  path: '/api/links/settle',
  summary: "Forgets guests' uploads, and drops the content of those that did not become files",
  access: 'session',
  input: z.object({ ids: z.array(field.id).max(MAX_BATCH) }),
  output: z.object({ usage }),
});
