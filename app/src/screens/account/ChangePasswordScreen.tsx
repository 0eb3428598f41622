import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, toast } from '../../components';
import { FormStatus } from '../../components/account/FormStatus';
import { Intro } from '../../components/account/Intro';
import {
  NewPasswordFields,
  matchedPassword,
  noPassword,
} from '../../components/account/NewPasswordFields';
import { ProofPage } from '../../components/account/ProofPage';
import { useEmail } from '../../lib/account/use-email';
import { useForm } from '../../lib/account/use-form';
import { useProof } from '../../lib/account/use-proof';
import { refreshSecurity } from '../../lib/account/use-security';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

export default function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation('account');
  const email = useEmail().value;
  const proof = useProof();
  const [password, setPassword] = useState(noPassword);
  const form = useForm(() =>
    proof.spend(async () => {
      await getClient().account.changePassword(matchedPassword(password));
      await refreshSecurity();
      toast(t('changePassword.done'));
      navigation.goBack();
    }),
  );

  const title = t('security.changePassword');
  if (!proof.isHeld) return <ProofPage title={title} onProved={proof.hold} />;
  return (
    <Screen title={title}>
      <Intro>{t('changePassword.intro')}</Intro>
      <NewPasswordFields
        label={t('newPassword.label')}
        email={email}
        value={password}
        onChange={setPassword}
        form={form}
      />
      <FormStatus form={form} />
      <Button label={title} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
