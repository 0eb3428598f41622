import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';

/** An account as the server describes it. A device believes it only as far as it fits its pins. */
export const contact = z.object({
  id: field.id,
  email: z.string().max(254),
  sealingKey: field.publicKey,
  signingKey: field.publicKey,
});
export type Contact = z.output<typeof contact>;

const memberOf = z.object({ collectionId: field.id, memberId: field.id });

export const sharingState = z.object({
  /** False while a server with mail waits for the code. The account then receives nothing. */
  addressConfirmed: z.boolean(),
  /** How many invitations wait for that. */
  heldBack: field.count,
  /** The owners of what the caller receives, and invitees of the caller's who can now receive. */
  contacts: z.array(contact),
  /** To the caller. Without `canAccept`, the owner's device has yet to seal the key. */
  invitations: z.array(
    z.object({
      collectionId: field.id,
      type: z.enum(['album', 'partner']),
      from: z.string(),
      canAccept: z.boolean(),
    }),
  ),
  /** In the caller's own collections: partners who have yet to accept, and members who left. */
  offered: z.array(memberOf),
  left: z.array(memberOf),
});
export type SharingState = z.output<typeof sharingState>;

/** Access ends at once, and the owner's next sync rotates the key. Repeating it succeeds. */
export const leaveCollection = route({
  method: 'POST',
  path: '/api/collections/leave',
  summary: "Leaves someone else's collection, or declines to be their partner",
  access: 'session',
  input: z.object({ collectionId: field.id }),
  output: field.nothing,
});

export const acceptPartner = route({
  method: 'POST',
  path: '/api/collections/accept',
  summary: "Accepts someone's partner collection",
  access: 'session',
  input: z.object({ collectionId: field.id }),
  output: field.nothing,
});
