import type { SourceAccess } from '@keepsake/core/ports/source';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, Icon, Notice, Screen, Text } from '..';
import { useSetUpChange } from '../../lib/backup/reads';
import { getClient } from '../../state/engine';
import { radius, size, space, themed } from '../../theme';

const promises = [
  ['lock-closed-outline', 'encrypted'],
  ['images-outline', 'originals'],
  ['phone-portrait-outline', 'untouched'],
] as const;

interface Props {
  access: Exclude<SourceAccess, 'granted' | 'limited'>;
  onDecline(): void;
}

/** The permission request: why Keepsake asks, and the way back after a refusal. */
export function AccessRequest({ access, onDecline }: Props): ReactElement {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const ask = useSetUpChange((really: boolean) => getClient().backup.access(really));

  const footer = (
    <>
      {access !== 'denied' && (
        <Button
          label={t('permission.allow')}
          busy={!!ask.saving}
          onPress={() => ask.change(true)}
        />
      )}
      {access !== 'undetermined' && (
        <Button
          kind={access === 'denied' ? 'primary' : 'secondary'}
          label={t('permission.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
      <Button kind="link" label={t('permission.notNow')} onPress={onDecline} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.head}>
        <Text role="heading" variant="display">
          {t('permission.title')}
        </Text>
        <Text tone="secondary">{t('permission.intro')}</Text>
      </View>
      {access === 'denied' && (
        <Notice tone="bad" title={t('permission.denied')} message={t('permission.deniedMessage')} />
      )}
      {access === 'no-location' && (
        <Notice
          tone="bad"
          title={t('wait.location_access.title')}
          message={t('wait.location_access.hint')}
        />
      )}
      {promises.map(([icon, key]) => (
        <View key={key} style={styles.promise}>
          <View style={styles.disc}>
            <Icon name={icon} tone="accent" />
          </View>
          <View style={styles.words}>
            <Text bold>{t(`permission.${key}`)}</Text>
            <Text variant="callout" tone="secondary">
              {t(`permission.${key}Message`)}
            </Text>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  head: { gap: space.sm, marginBottom: space.sm },
  promise: { flexDirection: 'row', gap: space.md },
  disc: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.accentWash,
  },
  words: { flex: 1 },
}));
