import { z } from 'zod';
import { nothing } from './fields.ts';
import { route } from './route.ts';

export const ping = route({
  method: 'GET',
  path: '/api/ping',
  summary: 'Says that this is a Keepsake server and that it is ready',
  access: 'public',
  input: nothing,
  output: z.object({
    service: z.literal('keepsake'),
    apiVersion: z.int(),
    signUp: z.enum(['open', 'invitation']),
    supportEmail: z.string().nullable(),
    /** False where only the operator can grant a plan. */
    canPurchase: z.boolean(),
  }),
});
