import { z } from 'zod';
import { serverErrors, type ServerErrorCode } from './errors.ts';

/** The body of every refusal. */
export const errorReply = z.object({
  error: z.enum(Object.keys(serverErrors) as ServerErrorCode[]),
  message: z.string().optional(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])).optional(),
});
