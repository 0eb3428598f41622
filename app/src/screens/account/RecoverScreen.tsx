import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, toast } from '../../components';
import { EmailField, PhraseField } from '../../components/account/fields';
import { FormStatus } from '../../components/account/FormStatus';
import { Intro } from '../../components/account/Intro';
import {
  NewPasswordFields,
  matchedPassword,
  noPassword,
} from '../../components/account/NewPasswordFields';
import { SecondFactorForm } from '../../components/account/SecondFactorForm';
import { forgetEmail, useEmail } from '../../lib/account/use-email';
import { useEntry } from '../../lib/account/use-entry';
import { getClient } from '../../state/engine';

export default function RecoverScreen(): ReactElement {
  const { t } = useTranslation('account');
  const email = useEmail();
  const [phrase, setPhrase] = useState('');
  const [password, setPassword] = useState(noPassword);
  const [hasNoCode, setHasNoCode] = useState(false);

  function done(): void {
    forgetEmail();
    toast(t('recover.done'));
  }

  const { form, prompt, restart } = useEntry(async () => {
    const newPassword = matchedPassword(password);
    return getClient().account.recover({ email: email.value, phrase, newPassword });
  }, done);

  if (prompt) {
    return (
      <Screen key="code" title={t('code.title')} onBack={() => restart()}>
        <SecondFactorForm
          prompt={prompt}
          onAccepted={done}
          onExpired={restart}
          onLost={() => setHasNoCode(true)}
        />
        {hasNoCode && <Notice message={t('recover.needsTwo')} />}
      </Screen>
    );
  }

  return (
    <Screen title={t('recover.title')}>
      <Intro>{t('recover.intro')}</Intro>
      <EmailField {...email} error={form.errors.email} />
      <PhraseField value={phrase} error={form.errors.phrase} onChangeText={setPhrase} />
      <NewPasswordFields
        label={t('newPassword.label')}
        email={email.value}
        value={password}
        onChange={setPassword}
        form={form}
      />
      <FormStatus form={form} />
      <Button label={t('recover.submit')} busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
