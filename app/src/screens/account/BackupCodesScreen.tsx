import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { BackupCodesPage } from '../../components/account/BackupCodesPage';
import { ProofPage } from '../../components/account/ProofPage';
import { refreshSecurity } from '../../lib/account/use-security';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

export default function BackupCodesScreen({
  navigation,
}: ScreenProps<'BackupCodes'>): ReactElement {
  const { t } = useTranslation('account');
  const [codes, setCodes] = useState<string[] | null>(null);

  async function renew(): Promise<void> {
    setCodes(await getClient().account.renewBackupCodes());
    void refreshSecurity();
  }

  if (codes) return <BackupCodesPage codes={codes} onDone={() => navigation.goBack()} />;
  return (
    <ProofPage title={t('backupCodes.renew')} onProved={renew}>
      <Notice message={t('backupCodes.renewIntro')} />
    </ProofPage>
  );
}
