import { z } from 'zod';
import * as field from './fields.ts';
import { route } from './route.ts';

/** Small enough to pass a proxy's usual limit. */
export const MAX_DOCUMENT_CHARS = 900 * 1024;
export const MAX_DOCUMENTS = 64;

const document = z.object({ revision: field.revision, record: field.base64(MAX_DOCUMENT_CHARS) });

/** `document` is null if there is none, or if the caller already has its revision. */
export const readDocument = route({
  method: 'POST',
  path: '/api/documents/read',
  summary: "Reads one of the account's encrypted settings documents",
  access: 'session',
  input: z.object({ id: field.id, known: field.count }),
  output: z.object({ revision: field.count, document: document.nullable() }),
});

/** Compare-and-swap, as for collections. `replaces` is 0 for a new document. */
export const putDocument = route({
  method: 'POST',
  path: '/api/documents/put',
  summary: "Writes one of the account's encrypted settings documents",
  access: 'session',
  input: document.extend({ id: field.id, replaces: field.count }),
  output: field.nothing,
});
