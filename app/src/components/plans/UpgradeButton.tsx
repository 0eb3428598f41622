import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '..';
import { useEntitlement } from '../../lib/plans/reads';

export function UpgradeButton({ kind }: Pick<ComponentProps<typeof Button>, 'kind'>): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const isClosed = useEntitlement().data?.canPurchase === false;
  return (
    <Button
      kind={kind}
      label={t(isClosed ? 'notice.seePlans' : 'plan.upgrade')}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}
