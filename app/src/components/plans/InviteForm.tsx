import type { SentInvitation } from '@keepsake/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SettingsGroup, Text, TextField } from '..';
import { copyText } from '../../lib/account/copy';
import { useForm } from '../../lib/account/use-form';
import { refreshPlans } from '../../lib/plans/reads';
import { getClient } from '../../state/engine';
import { verbatim } from '../account/fields';
import { FormStatus } from '../account/FormStatus';

export function InviteForm(): ReactElement {
  const { t } = useTranslation('plans');
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState<(SentInvitation & { email: string }) | null>(null);
  const link = sent?.signUp?.link;

  const form = useForm(async () => {
    setSent(null);
    const invitation = await getClient().family.invite(email).finally(refreshPlans);
    setSent({ ...invitation, email: email.trim() });
    setEmail('');
  });

  return (
    <SettingsGroup padded>
      <TextField
        {...verbatim}
        label={t('family.email')}
        inputMode="email"
        enterKeyHint="send"
        value={email}
        error={form.errors.email}
        onChangeText={setEmail}
        onSubmitEditing={() => form.submit()}
      />
      <FormStatus form={form} />
      <Button label={t('family.invite')} busy={form.busy} onPress={form.submit} />
      {sent && (
        <Notice
          tone={sent.mail === 'failed' ? 'bad' : 'accent'}
          message={t(`family.sent.${sent.mail}`, { email: sent.email })}
        />
      )}
      {sent?.signUp && (
        <>
          <Text variant="callout" tone="secondary">
            {t('family.signUpCode')}
          </Text>
          <Text mono selectable>
            {sent.signUp.code}
          </Text>
        </>
      )}
      {!!link && (
        <Button kind="secondary" label={t('family.copyLink')} onPress={() => void copyText(link)} />
      )}
    </SettingsGroup>
  );
}
