import { KeepsakeError, codeOf, type PasskeyCreation } from '@keepsake/core';
import { MAX_NAME_LENGTH } from '@keepsake/core/account/names';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, TextField, toast } from '../../components';
import { FormStatus } from '../../components/account/FormStatus';
import { ProofPage } from '../../components/account/ProofPage';
import { createPasskey } from '../../lib/account/passkeys';
import { useForm } from '../../lib/account/use-form';
import { refreshSecurity } from '../../lib/account/use-security';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

export default function AddPasskeyScreen({ navigation }: ScreenProps<'AddPasskey'>): ReactElement {
  const { t } = useTranslation('account');
  const [options, setOptions] = useState<PasskeyCreation | null>(null);
  const [name, setName] = useState('');

  const form = useForm(
    async (creation: PasskeyCreation) => {
      // Before the browser makes a passkey that would then go unused.
      if (!name.trim()) throw new KeepsakeError('invalid_name');
      await getClient().account.addPasskey(name, await createPasskey(creation));
      await refreshSecurity();
      toast(t('passkeys.added'));
      navigation.goBack();
    },
    { onError: (error) => codeOf(error) === 'setup_expired' && setOptions(null) },
  );

  async function begin(): Promise<void> {
    form.reset();
    setOptions(await getClient().account.beginPasskey());
  }

  if (!options) return <ProofPage title={t('passkeys.add')} onProved={begin} />;
  return (
    <Screen title={t('passkeys.add')}>
      <TextField
        autoFocus
        label={t('passkeys.name')}
        hint={t('passkeys.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        error={form.errors.name}
        onChangeText={setName}
        onSubmitEditing={() => form.submit(options)}
      />
      <FormStatus form={form} />
      <Button label={t('passkeys.create')} busy={form.busy} onPress={() => form.submit(options)} />
    </Screen>
  );
}
