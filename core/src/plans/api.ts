import type {
  Entitlement,
  FamilyOverview,
  Plan,
  PlanStatus,
  SentInvitation,
} from '@keepsake/protocol';

export type { Entitlement, FamilyOverview, Plan, PlanStatus, SentInvitation };

/** All that the app knows of billing. A store or a payment vendor would stand behind it. */
export interface BillingService {
  listPlans(): Promise<Plan[]>;
  /** A family member who takes a plan leaves the family. */
  purchase(planId: string): Promise<Entitlement>;
  /** Fetches what the account already has, and applies it to this device. */
  restore(): Promise<Entitlement>;
  /** Gives the last known one while the server cannot be reached. */
  currentEntitlement(): Promise<Entitlement>;
}

export interface FamilyApi {
  overview(): Promise<FamilyOverview>;
  invite(email: string): Promise<SentInvitation>;
  accept(invitationId: string): Promise<void>;
  /** Withdraws an invitation, or declines it. */
  dropInvitation(invitationId: string): Promise<void>;
  remove(email: string): Promise<void>;
  leave(): Promise<void>;
}
