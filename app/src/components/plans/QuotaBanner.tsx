import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '..';
import { useEntitlement } from '../../lib/plans/reads';
import { useBackupStatus } from '../../state/engine';
import { RemedyButton } from '../backup/RemedyButton';
import { PlanNotice } from './PlanNotice';
import { UpgradeButton } from './UpgradeButton';

/** Offers an upgrade when the quota holds backup, or is about to. */
export function QuotaBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation(['plans', 'backup']);
  const isFull = useBackupStatus((status) => status?.phase.name === 'quota_full');
  const { data: entitlement } = useEntitlement();
  const isAboutPlan = entitlement?.isReadOnly || (!isFull && entitlement?.status === 'grace');
  if (!isFull && !isAboutPlan) return null;
  return (
    <View role="alert" style={style}>
      {isAboutPlan ? (
        <PlanNotice entitlement={entitlement}>
          <UpgradeButton kind="link" />
        </PlanNotice>
      ) : (
        <Notice
          icon="server-outline"
          title={t('backup:phase.quota_full.title')}
          message={t(entitlement?.canPurchase === false ? 'storage.ask' : 'storage.buy')}
        >
          <UpgradeButton kind="link" />
          <RemedyButton kind="link" remedy="problems" />
        </Notice>
      )}
    </View>
  );
}
