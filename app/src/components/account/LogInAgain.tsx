import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '..';

/** Stands in for a page that needs the server, on a device whose session has ended. */
export function LogInAgain({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <Notice message={t('returning.expired')} />
      <Button label={t('returning.expiredTitle')} onPress={() => navigation.navigate('LogIn')} />
    </Screen>
  );
}
