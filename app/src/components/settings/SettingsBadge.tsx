import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dot } from '..';
import { lookOf } from '../../lib/backup/describe-status';
import { useBackupStatus, useSession } from '../../state/engine';

export function SettingsBadge(): ReactElement | null {
  const { t } = useTranslation('settings');
  const expired = useSession().name === 'expired';
  const stuck = useBackupStatus((status) => !!status && lookOf(status.phase).tone === 'bad');
  if (!expired && !stuck) return null;
  return (
    <View role="img" aria-label={t('needsAttention')}>
      <Dot tone="bad" />
    </View>
  );
}
