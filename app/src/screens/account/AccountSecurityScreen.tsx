import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup, SettingsRow } from '../../components';
import { DeviceList } from '../../components/account/DeviceList';
import { EventList } from '../../components/account/EventList';
import { SecurityPage } from '../../components/account/SecurityPage';
import { TwoFactorRow } from '../../components/account/SecurityRows';
import type { ScreenProps } from '../../navigation/types';

export default function AccountSecurityScreen({
  navigation,
}: ScreenProps<'AccountSecurity'>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <SecurityPage title={t('security.title')}>
      {({ devices, events }) => (
        <>
          <SettingsGroup title={t('security.keys')}>
            <SettingsRow
              icon="lock-closed-outline"
              title={t('security.changePassword')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <SettingsRow
              icon="document-text-outline"
              title={t('security.replacePhrase')}
              description={t('security.replacePhraseNote')}
              onPress={() => navigation.navigate('ReplacePhrase')}
            />
            <TwoFactorRow />
          </SettingsGroup>
          <DeviceList devices={devices} />
          <EventList events={events} />
        </>
      )}
    </SecurityPage>
  );
}
