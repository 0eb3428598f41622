import { KeepsakeError, type PhraseDraft } from '@keepsake/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, TextField } from '../../components';
import { EmailField, verbatim } from '../../components/account/fields';
import { FormStatus } from '../../components/account/FormStatus';
import { Intro } from '../../components/account/Intro';
import {
  NewPasswordFields,
  matchedPassword,
  noPassword,
} from '../../components/account/NewPasswordFields';
import { PhrasePages } from '../../components/account/PhrasePages';
import { ServerNote } from '../../components/account/ServerNote';
import { Steps } from '../../components/account/Steps';
import { errorText } from '../../i18n';
import { spendInvitation, useInvitation } from '../../lib/account/invitation';
import { useForm } from '../../lib/account/use-form';
import { getClient } from '../../state/engine';

export default function SignUpScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const invited = useInvitation();
  const server = useQuery({
    queryKey: ['session', 'server'],
    queryFn: () => getClient().account.server(),
  });
  const [typedEmail, setEmail] = useState<string>();
  const [typedInvitation, setInvitation] = useState<string>();
  const [newPassword, setNewPassword] = useState(noPassword);
  const [mailed, setMailed] = useState<KeepsakeError | null>(null);
  const [draft, setDraft] = useState<PhraseDraft | null>(null);
  const email = typedEmail ?? invited?.email ?? '';
  const invitation = typedInvitation ?? invited?.code ?? '';

  const form = useForm(async () => {
    const password = matchedPassword(newPassword);
    try {
      setDraft(await getClient().account.beginSignUp({ email, password, invitation }));
    } catch (error) {
      if (!(error instanceof KeepsakeError) || error.code !== 'address_unproved') throw error;
      setMailed(error);
    }
  });

  async function finish(answers: string[]): Promise<void> {
    await getClient().account.finishSignUp(answers);
    spendInvitation();
  }

  if (draft) {
    return (
      <PhrasePages
        draft={draft}
        finishLabel={t('newAccount.finish')}
        onConfirmed={finish}
        onBack={() => setDraft(null)}
      />
    );
  }

  const byInvitation = server.data?.signUp === 'invitation' || !!form.errors.invitation;
  return (
    <Screen title={t('newAccount.title')}>
      <Steps step={1} of={3} />
      <Intro>{t('newAccount.intro')}</Intro>
      <EmailField value={email} error={form.errors.email} onChangeText={setEmail} />
      <NewPasswordFields
        label={t('password')}
        email={email}
        value={newPassword}
        onChange={setNewPassword}
        form={form}
      />
      {mailed && <Notice icon="mail-outline" message={errorText(mailed)} />}
      {(byInvitation || mailed || invited || typedInvitation !== undefined) && (
        <TextField
          {...verbatim}
          mono
          label={t(mailed ? 'newAccount.mailedCode' : 'newAccount.invitation')}
          hint={mailed || invitation ? undefined : t('newAccount.invitationHint')}
          value={invitation}
          error={form.errors.invitation}
          onChangeText={setInvitation}
          onSubmitEditing={() => form.submit()}
        />
      )}
      <FormStatus form={form} />
      <Button label={t('common:continue')} busy={form.busy} onPress={form.submit} />
      <ServerNote />
    </Screen>
  );
}
