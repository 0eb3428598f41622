import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, toast } from '../../components';
import { EmailField, PasswordField, PhraseField } from '../../components/account/fields';
import { FormStatus } from '../../components/account/FormStatus';
import { Intro } from '../../components/account/Intro';
import { FormProblem } from '../../lib/account/form-errors';
import { forgetEmail, useEmail } from '../../lib/account/use-email';
import { useForm } from '../../lib/account/use-form';
import { getClient } from '../../state/engine';

export default function LostAuthenticatorScreen(): ReactElement {
  const { t } = useTranslation('account');
  const email = useEmail();
  const [password, setPassword] = useState('');
  const [phrase, setPhrase] = useState('');
  const form = useForm(async () => {
    if (!password) throw new FormProblem(t('returning.needPassword'), 'password');
    await getClient().account.resetTwoFactor({ email: email.value, password, phrase });
    forgetEmail();
    toast(t('lost.done'));
  });

  return (
    <Screen title={t('lost.title')}>
      <Intro>{t('lost.intro')}</Intro>
      <EmailField {...email} error={form.errors.email} />
      <PasswordField value={password} error={form.errors.password} onChangeText={setPassword} />
      <PhraseField value={phrase} error={form.errors.phrase} onChangeText={setPhrase} />
      <FormStatus form={form} />
      <Button label={t('lost.submit')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
