import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, toast } from '../../components';
import { ProofPage } from '../../components/account/ProofPage';
import { refreshSecurity } from '../../lib/account/use-security';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

export default function TurnOffTwoFactorScreen({
  navigation,
}: ScreenProps<'TurnOffTwoFactor'>): ReactElement {
  const { t } = useTranslation('account');

  async function turnOff(): Promise<void> {
    await getClient().account.disableTwoFactor();
    await refreshSecurity();
    toast(t('twoFactor.turnedOff'));
    navigation.goBack();
  }

  return (
    <ProofPage title={t('twoFactor.turnOff')} onProved={turnOff}>
      <Notice message={t('twoFactor.turnOffIntro')} />
    </ProofPage>
  );
}
