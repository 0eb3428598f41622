import { KeepsakeError, listPlans, purchasePlan, readEntitlement } from '@keepsake/protocol';
import { addDeletionRoute } from '../account/delete-account.ts';
import { addFamilyRoutes } from '../family/routes.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { canPurchase, findPlan, offeredPlans } from './catalogue.ts';
import { entitlementOf } from './entitlement.ts';
import { grantPlan } from './grant.ts';

export function registerPlanRoutes(router: Router, services: Services): void {
  const { db, clock, settings } = services;
  router.add(listPlans, async () => ({ plans: offeredPlans(settings) }));
  router.add(readEntitlement, ({ accountId }) => entitlementOf(services, accountId));
  router.add(purchasePlan, async ({ accountId, input }) => {
    if (!canPurchase(settings)) throw new KeepsakeError('purchase_refused');
    const { storageBytes } = findPlan(settings, input.planId);
    await db
      .transaction()
      .execute((tx) => grantPlan(tx, clock.now(), accountId, { storageBytes, renewsAt: null }));
    return entitlementOf(services, accountId);
  });
  addFamilyRoutes(router, services);
  addDeletionRoute(router, services);
}
