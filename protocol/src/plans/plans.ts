import { z } from 'zod';
import * as field from '../fields.ts';
import { route } from '../route.ts';

/** How long a plan goes on working after its end. */
export const GRACE_DAYS = 14;

export const planStatus = z.enum(['active', 'grace', 'expired']);
export type PlanStatus = z.output<typeof planStatus>;

export const plan = z.object({
  /** `free`, or its size, such as `200GB`. */
  id: z.string(),
  storageBytes: field.count,
  isPaid: z.boolean(),
});
export type Plan = z.output<typeof plan>;

/** The plan that an account draws on: its own, or its family's. */
export const entitlement = z.object({
  plan,
  status: planStatus,
  /** When it needs renewing. Null for a plan without an end. */
  renewsAt: field.instant.nullable(),
  familyRole: z.enum(['admin', 'member']).nullable(),
  /** A member of a family whose plan has expired can add no files. */
  isReadOnly: z.boolean(),
  /** False where only the operator can grant a plan. */
  canPurchase: z.boolean(),
});
export type Entitlement = z.output<typeof entitlement>;

export const listPlans = route({
  method: 'GET',
  path: '/api/plans',
  summary: "Lists the server's paid plans, the smallest first",
  access: 'session',
  input: field.nothing,
  output: z.object({ plans: z.array(plan) }),
});

export const readEntitlement = route({
  method: 'GET',
  path: '/api/plans/entitlement',
  summary: "Gives the account's plan and its status",
  access: 'session',
  input: field.nothing,
  output: entitlement,
});

export const purchasePlan = route({
  method: 'POST',
  path: '/api/plans/purchase',
  summary: 'Grants a plan without payment. A public server refuses',
  access: 'session',
  input: z.object({ planId: z.string().trim().max(40) }),
  output: entitlement,
});
