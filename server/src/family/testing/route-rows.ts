import * as api from '@keepsake/protocol';
import type { Row } from '../../account/testing/route-table.ts';
import { newId } from '../../account/secrets.ts';

const nothing = () => ({});

/** For an owner outside any family. ../access.test.ts goes on to those inside one. */
export const PLAN_ROWS: Row[] = [
  { route: api.listPlans, input: nothing, stranger: {} },
  { route: api.readEntitlement, input: nothing, stranger: { plan: { isPaid: false } } },
  { route: api.purchasePlan, input: () => ({ planId: '3GB' }), stranger: 'unknown_plan' },
  { route: api.deleteAccount, input: ({ ticket }) => ({ ticket }), stranger: 'proof_required' },
  { route: api.readFamily, input: nothing, stranger: { family: null, invitations: [] } },
  { route: api.inviteToFamily, input: ({ email }) => ({ email }), stranger: 'paid_plan_required' },
  { route: api.joinFamily, input: () => ({ id: newId() }), stranger: 'invitation_gone' },
  { route: api.dropFamilyInvitation, input: () => ({ id: newId() }), stranger: {} },
  { route: api.removeFromFamily, input: ({ email }) => ({ email }), stranger: 'not_found' },
  { route: api.leaveFamily, input: nothing, stranger: {} },
];
