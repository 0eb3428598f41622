import type { LockProof } from '@keepsake/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, toast, toastError } from '..';
import { signOut } from '../../lib/account/sign-out';
import { getClient } from '../../state/engine';
import { GateIntro } from './GateIntro';
import { ProofForm } from './ProofForm';

export function LockPage(): ReactElement {
  const { t } = useTranslation(['lock', 'settings']);

  async function enter(proof: LockProof): Promise<void> {
    const { lock } = getClient();
    if (proof.kind !== 'password') return lock.unlock(proof);
    await lock.reset(proof.password);
    toast(t('locked.wasReset'));
  }

  return (
    <Screen onBack={false}>
      <GateIntro title={t('locked.title')} message={t('locked.message')} />
      <ProofForm
        action={t('locked.action')}
        toPassword={t('locked.forgot')}
        passwordHint={t('locked.resetHint')}
        onProof={enter}
      />
      <Button
        kind="link"
        label={t('settings:signOut.action')}
        onPress={() => void signOut().catch(toastError)}
      />
    </Screen>
  );
}
