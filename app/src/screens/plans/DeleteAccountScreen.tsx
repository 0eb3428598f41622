import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBox, Notice, Screen, toast } from '../../components';
import { Intro } from '../../components/account/Intro';
import { ProofPage } from '../../components/account/ProofPage';
import { UploadsLeftOut } from '../../components/links/WaitingUploads';
import { useProof } from '../../lib/account/use-proof';
import { useSubmit } from '../../lib/account/use-submit';
import type { ScreenProps } from '../../navigation/types';
import { getClient, useSession } from '../../state/engine';
import { usePreferences } from '../../state/preferences';

/** First the offer to export, then fresh proof, then the last word. */
export default function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('plans');
  const session = useSession();
  const [isWarned, setWarned] = useState(false);
  const proof = useProof();
  const title = t('delete.title');
  const deletion = useSubmit(() =>
    proof.spend(async () => {
      await getClient().account.deleteAccount();
      usePreferences.setState({ setUpOffered: false });
      toast(t('delete.done'));
    }),
  );

  if (!isWarned) {
    return (
      <Screen title={title}>
        <Notice title={t('delete.warningTitle')} message={t('delete.warning')} />
        <UploadsLeftOut />
        <Intro>{t('delete.ties')}</Intro>
        <Button label={t('delete.export')} onPress={() => navigation.navigate('Export')} />
        <Button kind="danger" label={t('delete.continue')} onPress={() => setWarned(true)} />
      </Screen>
    );
  }
  if (!proof.isHeld) return <ProofPage title={title} onProved={proof.hold} />;
  const email = session.name === 'signed_out' ? '' : session.email;
  return (
    <Screen title={title}>
      <Notice
        tone="bad"
        title={t('delete.confirmTitle', { email })}
        message={t('delete.warning')}
      />
      <ErrorBox error={deletion.error} />
      <Button
        kind="danger"
        label={t('delete.confirm')}
        busy={deletion.busy}
        onPress={deletion.submit}
      />
      <Button
        kind="secondary"
        label={t('delete.keep')}
        disabled={deletion.busy}
        onPress={() => navigation.goBack()}
      />
    </Screen>
  );
}
