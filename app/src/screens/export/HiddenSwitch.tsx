import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, SwitchRow, toastError } from '../../components';
import { VaultForm } from '../../components/lock/VaultGate';
import { getClient } from '../../state/engine';

/** It is on for as long as the vault is open, and so asks for the password or the app lock. */
export function HiddenSwitch({ on, disabled }: { on: boolean; disabled: boolean }): ReactElement {
  const { t } = useTranslation(['export', 'lock']);
  const [asking, setAsking] = useState(false);
  if (asking && on) setAsking(false);
  return (
    <>
      <SwitchRow
        icon="eye-off-outline"
        title={t('includeHidden')}
        description={t('includeHiddenHint')}
        value={on}
        disabled={disabled}
        onChange={(wanted) =>
          wanted ? setAsking(true) : void getClient().lock.shutVault().catch(toastError)
        }
      />
      <Sheet visible={asking} title={t('lock:gate.title')} onClose={() => setAsking(false)}>
        <VaultForm />
      </Sheet>
    </>
  );
}
