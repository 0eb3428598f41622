import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVault } from '../../lib/lock/use-vault';
import { useBlockScreenshots } from '../../lib/screenshots';
import { getClient } from '../../state/engine';
import { Screen } from '../Screen';
import { GateIntro } from './GateIntro';
import { ProofForm } from './ProofForm';

export function VaultForm(): ReactElement {
  const { t } = useTranslation('lock');
  return (
    <ProofForm
      action={t('gate.action')}
      toPassword={t('gate.usePassword')}
      onProof={(proof) => getClient().lock.openVault(proof)}
    />
  );
}

interface Props {
  /** What lies behind it. */
  guards?: 'vault' | 'settings';
  children: ReactNode;
}

/** A page that asks for the password or the app lock, and gives way to `children` until it is left. */
export function VaultGate({ guards = 'vault', children }: Props): ReactNode {
  const { t } = useTranslation('lock');
  useBlockScreenshots();
  if (useVault()) return children;
  return (
    <Screen title={t(`${guards}.title`)}>
      <GateIntro title={t('gate.title')} message={t(`${guards}.gate`)} />
      <VaultForm />
    </Screen>
  );
}
