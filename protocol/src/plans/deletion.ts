import { z } from 'zod';
import { secret } from '../account/locks.ts';
import * as field from '../fields.ts';
import { route } from '../route.ts';

export const deleteAccount = route({
  method: 'POST',
  path: '/api/account/delete',
  summary: 'Deletes the account and all that it stores, after fresh proof',
  access: 'session',
  input: z.object({ ticket: secret }),
  output: field.nothing,
});
