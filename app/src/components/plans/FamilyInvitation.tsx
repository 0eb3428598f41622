import type { FamilyOverview } from '@keepsake/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, toast } from '..';
import { useChange } from '../../lib/plans/use-change';
import { getClient } from '../../state/engine';

export function FamilyInvitation({
  id,
  adminEmail,
}: FamilyOverview['invitations'][number]): ReactElement {
  const { t } = useTranslation('plans');
  const change = useChange();

  async function accept(): Promise<void> {
    await getClient().family.accept(id);
    toast(t('family.joined'));
  }

  return (
    <Notice
      icon="people-outline"
      title={t('family.invitedYou', { email: adminEmail })}
      message={t('family.invitedYouMessage')}
    >
      <Button
        kind="link"
        label={t('family.accept')}
        disabled={change.busy}
        onPress={() => change.submit(accept)}
      />
      <Button
        kind="link"
        label={t('family.decline')}
        disabled={change.busy}
        onPress={() => change.submit(() => getClient().family.dropInvitation(id))}
      />
    </Notice>
  );
}
