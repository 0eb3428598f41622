import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, toast } from '../../components';
import { ProofPage } from '../../components/account/ProofPage';
import { refreshSecurity, useSecurity } from '../../lib/account/use-security';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

export default function RemovePasskeyScreen({
  navigation,
  route,
}: ScreenProps<'RemovePasskey'>): ReactElement {
  const { t } = useTranslation('account');
  const { id } = route.params;
  const passkey = useSecurity().data?.passkeys.find((candidate) => candidate.id === id);

  async function remove(): Promise<void> {
    await getClient().account.removePasskey(id);
    await refreshSecurity();
    toast(t('passkeys.removed'));
    navigation.goBack();
  }

  return (
    <ProofPage title={t('passkeys.removeTitle')} onProved={remove}>
      {passkey && (
        <Notice
          message={t('passkeys.removeIntro', { name: passkey.name ?? t('passkeys.unnamed') })}
        />
      )}
    </ProofPage>
  );
}
