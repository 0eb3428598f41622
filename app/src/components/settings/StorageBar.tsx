import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBox, ProgressBar, Text } from '..';
import { formatBytes } from '../../lib/format';
import { useSummary } from '../../lib/library/reads';
import { useEntitlement } from '../../lib/plans/reads';
import { useBackupStatus } from '../../state/engine';
import { space } from '../../theme';
import { StorageOffer } from '../plans/StorageOffer';

const WARN_FROM = 0.8;

export function StorageBar({ offersUpgrade = true }: { offersUpgrade?: boolean }): ReactElement {
  const { t } = useTranslation('settings');
  const { data, error } = useSummary();
  const refused = useBackupStatus((status) => status?.phase.name === 'quota_full');
  const { data: entitlement } = useEntitlement();
  if (error) return <ErrorBox error={error} />;
  if (!data?.syncedAt)
    return (
      <Text variant="footnote" tone="faint">
        {t('storage.unknown')}
      </Text>
    );

  const { usedBytes, quotaBytes, items } = data;
  const isShared = !!entitlement?.familyRole && entitlement.status !== 'expired';
  const share = quotaBytes > 0 ? usedBytes / quotaBytes : 1;
  const warning = refused || share >= 1 ? 'full' : share >= WARN_FROM && 'nearlyFull';
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Text variant="callout" bold>
          {t(isShared ? 'storage.family' : 'storage.title')}
        </Text>
        <Text variant="callout" tone="secondary" mono>
          {t('storage.used', {
            used: usedBytes ? formatBytes(usedBytes) : 0,
            quota: formatBytes(quotaBytes),
          })}
        </Text>
      </View>
      <ProgressBar value={share} label={t('storage.title')} tone={warning ? 'bad' : 'accent'} />
      <Text variant="footnote" tone={warning ? 'bad' : 'faint'}>
        {warning ? t(`storage.${warning}`) : t('storage.items', { count: items })}
      </Text>
      {offersUpgrade && <StorageOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
