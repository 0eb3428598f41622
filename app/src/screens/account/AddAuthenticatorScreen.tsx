import { codeOf, type TotpSetup } from '@keepsake/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, toastError } from '../../components';
import { AuthenticatorKey } from '../../components/account/AuthenticatorKey';
import { BackupCodesPage } from '../../components/account/BackupCodesPage';
import { CodeBoxes } from '../../components/account/CodeBoxes';
import { FormStatus } from '../../components/account/FormStatus';
import { Intro } from '../../components/account/Intro';
import { ProofPage } from '../../components/account/ProofPage';
import { Steps } from '../../components/account/Steps';
import { useForm } from '../../lib/account/use-form';
import { refreshSecurity } from '../../lib/account/use-security';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

type Stage =
  | { name: 'proof' }
  | { name: 'scan' | 'code'; setup: TotpSetup }
  | { name: 'backup_codes'; codes: string[] };

/** Turns two-factor on, or moves it to a new authenticator. */
export default function AddAuthenticatorScreen({
  navigation,
}: ScreenProps<'TwoFactorSetup'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const [stage, setStage] = useState<Stage>({ name: 'proof' });
  const [code, setCode] = useState('');

  async function begin(): Promise<void> {
    setStage({ name: 'scan', setup: await getClient().account.beginTotp() });
  }

  const confirm = useForm(
    async (typed: string) => {
      setStage({ name: 'backup_codes', codes: await getClient().account.confirmTotp(typed) });
      void refreshSecurity();
    },
    {
      onError(error) {
        setCode('');
        if (codeOf(error) !== 'setup_expired') return;
        // An earlier try may have worked, with its reply lost. The overview shows how things are.
        toastError(error);
        void refreshSecurity();
        navigation.popTo('TwoFactor');
      },
    },
  );

  function type(digits: string): void {
    confirm.reset();
    setCode(digits);
  }

  switch (stage.name) {
    case 'proof':
      return <ProofPage title={t('setup.title')} onProved={begin} />;
    case 'scan':
      return (
        <Screen key="scan" title={t('setup.scanTitle')}>
          <Steps step={1} of={3} />
          <Intro>{t('setup.scan')}</Intro>
          <AuthenticatorKey setup={stage.setup} />
          <Button
            label={t('common:continue')}
            onPress={() => setStage({ ...stage, name: 'code' })}
          />
        </Screen>
      );
    case 'code':
      return (
        <Screen title={t('setup.codeTitle')} onBack={() => setStage({ ...stage, name: 'scan' })}>
          <Steps step={2} of={3} />
          <Intro>{t('setup.code')}</Intro>
          <CodeBoxes
            value={code}
            invalid={!!confirm.errors.form}
            paused={confirm.busy}
            onChange={type}
            onComplete={confirm.submit}
          />
          <FormStatus form={confirm} />
          <Button
            label={t('code.verify')}
            busy={confirm.busy}
            onPress={() => confirm.submit(code)}
          />
        </Screen>
      );
    case 'backup_codes':
      return (
        <BackupCodesPage codes={stage.codes} onDone={() => navigation.popTo('TwoFactor')}>
          <Steps step={3} of={3} />
        </BackupCodesPage>
      );
  }
}
