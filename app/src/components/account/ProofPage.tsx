import { KeepsakeError } from '@keepsake/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormProblem } from '../../lib/account/form-errors';
import { useEntry } from '../../lib/account/use-entry';
import { getClient, useSession } from '../../state/engine';
import { Button, Screen } from '..';
import { PasswordField, PhraseField } from './fields';
import { FormStatus } from './FormStatus';
import { Intro } from './Intro';
import { LogInAgain } from './LogInAgain';
import { SecondFactorForm } from './SecondFactorForm';

interface Props {
  title: string;
  /** Says what will happen. */
  children?: ReactNode;
  /** Fresh proof is now held, for the one call that needs it. What this throws is shown. */
  onProved(): Promise<void> | void;
}

/** Asks for fresh proof, by any of the ways in. */
export function ProofPage({ title, children, onProved }: Props): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const isExpired = useSession().name === 'expired';
  const [way, setWay] = useState<'password' | 'phrase' | 'both'>('password');
  const [password, setPassword] = useState('');
  const [phrase, setPhrase] = useState('');
  const asksPassword = way !== 'phrase';
  const asksPhrase = way !== 'password';

  const { form, prompt, restart } = useEntry(async () => {
    if (asksPassword && !password) throw new FormProblem(t('returning.needPassword'), 'password');
    if (asksPhrase && !phrase) throw new KeepsakeError('phrase_length', { found: 0 });
    return getClient().account.prove({
      password: asksPassword ? password : undefined,
      phrase: asksPhrase ? phrase : undefined,
    });
  }, onProved);

  function choose(next: typeof way): void {
    setWay(next);
    form.reset();
    restart();
  }

  if (isExpired) return <LogInAgain title={title} />;
  if (prompt) {
    return (
      <Screen title={title} onBack={() => restart()}>
        {children}
        <SecondFactorForm
          prompt={prompt}
          onAccepted={onProved}
          onExpired={restart}
          onLost={() => choose('both')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={title}>
      {children}
      <Intro>{t(`proof.${way}`)}</Intro>
      {asksPassword && (
        <PasswordField
          autoFocus={!asksPhrase}
          value={password}
          error={form.errors.password}
          onChangeText={setPassword}
          onSubmitEditing={() => form.submit()}
        />
      )}
      {asksPhrase && (
        <PhraseField value={phrase} error={form.errors.phrase} onChangeText={setPhrase} />
      )}
      <FormStatus form={form} />
      <Button label={t('common:continue')} busy={form.busy} onPress={form.submit} />
      <Button
        kind="link"
        label={t(asksPhrase ? 'proof.usePassword' : 'returning.forgot')}
        onPress={() => choose(asksPhrase ? 'password' : 'phrase')}
      />
    </Screen>
  );
}
