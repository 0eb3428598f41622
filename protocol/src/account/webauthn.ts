import { z } from 'zod';
import * as field from '../fields.ts';

// WebAuthn's JSON forms pass between two halves of one library, which checks them in full. These
// schemas name only the fields that Keepsake itself reads.

export const credentialId = field.base64(1400);

export const passkeyRequest = z.looseObject({ challenge: z.string(), rpId: z.string() });
export type PasskeyRequest = z.output<typeof passkeyRequest>;

export const passkeyCreation = z.looseObject({ challenge: z.string() });
export type PasskeyCreation = z.output<typeof passkeyCreation>;

export const passkeyReply = z.looseObject({ id: credentialId });
export type PasskeyReply = z.output<typeof passkeyReply>;
