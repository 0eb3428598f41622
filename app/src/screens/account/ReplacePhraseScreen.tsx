import type { PhraseDraft } from '@keepsake/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, toast } from '../../components';
import { PhrasePages } from '../../components/account/PhrasePages';
import { ProofPage } from '../../components/account/ProofPage';
import { Steps } from '../../components/account/Steps';
import { useProof } from '../../lib/account/use-proof';
import { refreshSecurity } from '../../lib/account/use-security';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';

export default function ReplacePhraseScreen({
  navigation,
}: ScreenProps<'ReplacePhrase'>): ReactElement {
  const { t } = useTranslation('account');
  const proof = useProof();
  const [draft, setDraft] = useState<PhraseDraft | null>(null);
  const [confirmed, setConfirmed] = useState<string[] | null>(null);

  function finish(answers: string[]): Promise<void> {
    setConfirmed(answers);
    return proof.spend(async () => {
      await getClient().account.finishNewPhrase(answers);
      await refreshSecurity();
      toast(t('replacePhrase.done'));
      navigation.goBack();
    });
  }

  async function proved(): Promise<void> {
    // The proof can lapse while 24 words are written down. They are not written down twice.
    if (confirmed) return finish(confirmed);
    setDraft(await getClient().account.beginNewPhrase());
    proof.hold();
  }

  if (!proof.isHeld || !draft) {
    return (
      <ProofPage title={t('security.replacePhrase')} onProved={proved}>
        <Steps step={confirmed ? 3 : 1} of={3} />
        <Notice message={t('replacePhrase.intro')} />
      </ProofPage>
    );
  }
  return (
    <PhrasePages
      draft={draft}
      finishLabel={t('replacePhrase.finish')}
      onConfirmed={finish}
      onBack={() => navigation.goBack()}
    />
  );
}
