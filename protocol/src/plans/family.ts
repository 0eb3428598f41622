import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';

/** Besides the admin. Open invitations count. */
export const MAX_FAMILY_MEMBERS = 5;

export const familyOverview = z.object({
  family: z
    .object({
      role: z.enum(['admin', 'member']),
      adminEmail: z.string(),
      /** The admin sees everyone, and a member only their own line. */
      members: z.array(z.object({ email: z.string(), usedBytes: field.count })),
      /** The admin's open invitations. */
      invited: z.array(z.object({ id: field.id, email: z.string() })),
    })
    .nullable(),
  /** Those that the caller has received. */
  invitations: z.array(z.object({ id: field.id, adminEmail: z.string() })),
});
export type FamilyOverview = z.output<typeof familyOverview>;

export const readFamily = route({
  method: 'GET',
  path: '/api/family',
  summary: "Gives the caller's family, and the invitations to join one",
  access: 'session',
  input: field.nothing,
  output: familyOverview,
});

export const sentInvitation = z.object({
  mail: z.enum(['sent', 'failed', 'none']),
  /** For the admin to pass on, where sign-up needs an invitation and the server sends no mail. */
  signUp: z.object({ code: z.string(), link: z.string().nullable() }).nullable(),
});
export type SentInvitation = z.output<typeof sentInvitation>;

/** Inviting an address again renews its invitation. The reply is the same with or without an account. */
export const inviteToFamily = route({
  method: 'POST',
  path: '/api/family/invite',
  summary: "Invites an address to share the caller's paid plan",
  access: 'session',
  input: z.object({ email: field.email }),
  output: sentInvitation,
});

export const joinFamily = route({
  method: 'POST',
  path: '/api/family/join',
  summary: 'Accepts an invitation',
  access: 'session',
  input: z.object({ id: field.id }),
  output: field.nothing,
});

export const dropFamilyInvitation = route({
  method: 'POST',
  path: '/api/family/drop-invitation',
  summary: 'Withdraws an invitation that the caller sent, or declines one that the caller received',
  access: 'session',
  input: z.object({ id: field.id }),
  output: field.nothing,
});

export const removeFromFamily = route({
  method: 'POST',
  path: '/api/family/remove',
  summary: "Takes a member out of the caller's family. The member's files stay",
  access: 'session',
  input: z.object({ email: field.email }),
  output: field.nothing,
});

export const leaveFamily = route({
  method: 'POST',
  path: '/api/family/leave',
  summary: "Ends the caller's membership, if there is one",
  access: 'session',
  input: field.nothing,
  output: field.nothing,
});
