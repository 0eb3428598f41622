import { MAX_FAMILY_MEMBERS } from '@keepsake/core/plans/limits';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow, toast, toastError } from '..';
import { contactSupport } from '../../lib/plans/contact-support';
import { planName } from '../../lib/plans/labels';
import { useEntitlement, useFamily } from '../../lib/plans/reads';
import { getClient } from '../../state/engine';

export function PlanRow(): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { data } = useEntitlement();
  return (
    <SettingsRow
      icon="server-outline"
      title={t('plan.title')}
      value={data && (data.status === 'expired' ? t('plan.expired') : planName(data.plan))}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}

export function FamilyRow(): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const invitation = useFamily().data?.invitations[0];
  return (
    <SettingsRow
      icon="people-outline"
      title={t('family.title')}
      description={
        invitation
          ? t('family.invitedYou', { email: invitation.adminEmail })
          : t('family.row', { limit: MAX_FAMILY_MEMBERS })
      }
      onPress={() => navigation.navigate('Family')}
    />
  );
}

export function SupportRow(): ReactElement {
  const { t } = useTranslation('plans');
  // Read ahead, since a browser opens a draft only straight after a click.
  const { data, refetch } = useQuery({
    queryKey: ['session', 'support'],
    queryFn: () => getClient().account.server(),
  });

  async function write(): Promise<void> {
    const address = (data ?? (await refetch({ throwOnError: true })).data)?.supportEmail;
    if (address) await contactSupport(address);
    else toast(t('support.none'));
  }

  return (
    <SettingsRow
      icon="mail-outline"
      title={t('support.title')}
      description={data?.supportEmail ?? undefined}
      onPress={() => void write().catch(toastError)}
    />
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <SettingsRow
      danger
      icon="trash-outline"
      title={t('delete.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
