import type { ReactElement } from 'react';
import { useEntitlement } from '../../lib/plans/reads';
import { PlanNotice } from './PlanNotice';
import { UpgradeButton } from './UpgradeButton';

/** Below the storage bar. A plan that expired with nothing to do about it is left to its own row. */
export function StorageOffer(): ReactElement {
  const { data } = useEntitlement();
  return (
    <>
      {(data?.status === 'grace' || data?.isReadOnly) && <PlanNotice entitlement={data} />}
      <UpgradeButton kind="secondary" />
    </>
  );
}
