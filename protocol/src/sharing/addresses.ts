import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';

/** Does nothing on a server without mail, or for an address that is confirmed. */
export const sendAddressCode = route({
  method: 'POST',
  path: '/api/address/send-code',
  summary: "Mails a code that confirms the account's address",
  access: 'session',
  input: field.nothing,
  output: field.nothing,
});

export const confirmAddress = route({
  method: 'POST',
  path: '/api/address/confirm',
  summary: "Confirms the account's address, so that it can receive invitations",
  access: 'session',
  input: z.object({ code: z.string().max(100) }),
  output: field.nothing,
});
