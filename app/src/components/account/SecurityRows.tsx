import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSecurity } from '../../lib/account/use-security';
import { SettingsRow } from '..';

const FEW_CODES = 2;

/** A warning once the backup codes run low. */
export function useCodesProblem(): string | undefined {
  const { t } = useTranslation('account');
  const { data } = useSecurity();
  if (!data?.twoFactor || data.backupCodesLeft > FEW_CODES) return undefined;
  return t('twoFactor.fewCodes', { count: data.backupCodesLeft });
}

export function TwoFactorRow(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isOn = useSecurity().data?.twoFactor;
  return (
    <SettingsRow
      icon="shield-checkmark-outline"
      title={t('twoFactor.title')}
      description={isOn === false ? t('twoFactor.offNote') : undefined}
      problem={useCodesProblem()}
      value={isOn === undefined ? undefined : t(isOn ? 'twoFactor.on' : 'twoFactor.off')}
      onPress={() => navigation.navigate(isOn === false ? 'TwoFactorSetup' : 'TwoFactor')}
    />
  );
}

export function AccountSecurityRow(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="key-outline"
      title={t('security.title')}
      description={t('security.description')}
      onPress={() => navigation.navigate('AccountSecurity')}
    />
  );
}
