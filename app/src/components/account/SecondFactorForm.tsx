import { codeOf, type PasskeyRequest, type SecondFactorPrompt } from '@keepsake/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askPasskey, canUsePasskeys } from '../../lib/account/passkeys';
import { useForm } from '../../lib/account/use-form';
import { getClient } from '../../state/engine';
import { Button, TextField } from '..';
import { CodeBoxes } from './CodeBoxes';
import { verbatim } from './fields';
import { FormStatus } from './FormStatus';
import { Intro } from './Intro';

interface Props {
  prompt: SecondFactorPrompt;
  onAccepted?(): Promise<void> | void;
  /** The first factor must be given again. */
  onExpired(error: unknown): void;
  onLost(): void;
}

/** The one prompt for a second factor: at log-in, in recovery and for fresh proof. */
export function SecondFactorForm({ prompt, onAccepted, onExpired, onLost }: Props): ReactElement {
  const { t } = useTranslation('account');
  const [usesBackup, setUsesBackup] = useState(false);
  const [code, setCode] = useState('');
  const { passkey } = prompt;

  function onError(error: unknown): void {
    if (codeOf(error) === 'challenge_expired') onExpired(error);
    else if (!usesBackup) setCode('');
  }

  const byCode = useForm(
    async (typed: string) => {
      await getClient().account.giveSecondFactor({ code: typed });
      await onAccepted?.();
    },
    { waitSeconds: prompt.retryAfterSeconds, onError },
  );
  const byPasskey = useForm(
    async (options: PasskeyRequest) => {
      await getClient().account.giveSecondFactor({ passkey: await askPasskey(options) });
      await onAccepted?.();
    },
    { onError },
  );
  const waiting = byCode.waitSeconds > 0;

  function type(text: string): void {
    byCode.reset();
    byPasskey.reset();
    setCode(text);
  }

  function switchKind(): void {
    setUsesBackup(!usesBackup);
    type('');
  }

  return (
    <>
      <Intro>{t(usesBackup ? 'code.backupIntro' : 'code.intro')}</Intro>
      {usesBackup ? (
        <TextField
          {...verbatim}
          mono
          autoFocus
          autoCapitalize="characters"
          label={t('code.backupLabel')}
          value={code}
          onChangeText={type}
          onSubmitEditing={() => byCode.submit(code)}
        />
      ) : (
        <CodeBoxes
          value={code}
          invalid={!!byCode.errors.form}
          paused={byCode.busy || waiting}
          onChange={type}
          onComplete={byCode.submit}
        />
      )}
      <FormStatus form={byCode} />
      <Button
        label={t('code.verify')}
        busy={byCode.busy}
        disabled={waiting}
        onPress={() => byCode.submit(code)}
      />
      {passkey && canUsePasskeys(passkey.rpId) && (
        <Button
          kind="secondary"
          icon="finger-print-outline"
          label={t('code.usePasskey')}
          busy={byPasskey.busy}
          onPress={() => byPasskey.submit(passkey)}
        />
      )}
      <FormStatus form={byPasskey} />
      <View>
        <Button
          kind="link"
          label={t(usesBackup ? 'code.useAuthenticator' : 'code.useBackup')}
          onPress={switchKind}
        />
        <Button kind="link" label={t('code.lost')} onPress={onLost} />
      </View>
    </>
  );
}
