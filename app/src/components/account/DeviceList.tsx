import type { SecurityOverview } from '@keepsake/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { timeLabel } from '../../lib/account/labels';
import { refreshSecurity } from '../../lib/account/use-security';
import { getClient } from '../../state/engine';
import { SettingsGroup, SettingsRow, confirm, toastError } from '..';
import { RowAction } from './RowAction';

export function DeviceList({ devices }: Pick<SecurityOverview, 'devices'>): ReactElement {
  const { t } = useTranslation('account');
  const currentFirst = [...devices].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));

  async function signOut(id: string, name: string): Promise<void> {
    const agreed = await confirm({
      title: t('security.signOutTitle', { name }),
      message: t('security.signOutMessage'),
      confirmLabel: t('security.signOut'),
      danger: true,
    });
    if (!agreed) return;
    await getClient().account.signOutDevice(id).catch(toastError);
    await refreshSecurity();
  }

  return (
    <SettingsGroup title={t('security.devices')}>
      {currentFirst.map(({ id, name, isCurrent, lastSeenAt }) => {
        const title = name ?? t('security.unnamedDevice');
        return isCurrent ? (
          <SettingsRow key={id} title={title} description={t('security.thisDevice')} />
        ) : (
          <SettingsRow
            key={id}
            title={title}
            description={t('security.lastActive', { time: timeLabel(lastSeenAt) })}
            trailing={
              <RowAction
                label={t('security.signOut')}
                fullLabel={t('security.signOutNamed', { name: title })}
                onPress={() => void signOut(id, title)}
              />
            }
          />
        );
      })}
    </SettingsGroup>
  );
}
