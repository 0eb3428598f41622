import type { SecurityOverview } from '@keepsake/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { timeLabel } from '../../lib/account/labels';
import { canUsePasskeys } from '../../lib/account/passkeys';
import { SettingsGroup, SettingsRow } from '..';
import { RowAction } from './RowAction';

type Props = Pick<SecurityOverview, 'passkeys' | 'passkeyHost'>;

export function PasskeyList({ passkeys, passkeyHost }: Props): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const canAdd = canUsePasskeys(passkeyHost);
  return (
    <SettingsGroup title={t('passkeys.title')} note={t('passkeys.note')}>
      {passkeys.map(({ id, name, createdAt, lastUsedAt }) => (
        <SettingsRow
          key={id}
          icon="finger-print-outline"
          title={name ?? t('passkeys.unnamed')}
          description={t(lastUsedAt ? 'passkeys.lastUsed' : 'passkeys.neverUsed', {
            time: timeLabel(lastUsedAt ?? createdAt),
          })}
          trailing={
            <RowAction
              label={t('passkeys.remove')}
              fullLabel={t('passkeys.removeNamed', { name: name ?? t('passkeys.unnamed') })}
              onPress={() => navigation.navigate('RemovePasskey', { id })}
            />
          }
        />
      ))}
      <SettingsRow
        icon="add-outline"
        title={t('passkeys.add')}
        description={canAdd ? undefined : t('passkeys.elsewhere', { host: passkeyHost })}
        onPress={canAdd ? () => navigation.navigate('AddPasskey') : undefined}
      />
    </SettingsGroup>
  );
}
