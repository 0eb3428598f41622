import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copyText } from '../../lib/account/copy';
import { saveText } from '../../lib/account/save-text';
import { useSession } from '../../state/engine';
import { space } from '../../theme';
import { Button, Checkbox, Screen, toastError } from '..';
import { Intro } from './Intro';
import { SecretTiles } from './SecretTiles';

const FILE_NAME = 'keepsake-backup-codes.txt';

interface Props {
  codes: string[];
  onDone(): void;
  children?: ReactNode;
}

export function BackupCodesPage({ codes, onDone, children }: Props): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const session = useSession();
  const [saved, setSaved] = useState(false);
  const email = session.name === 'signed_out' ? '' : session.email;
  const heading = t('backupCodes.fileHeading', { email, server: session.serverUrl });
  const text = [heading, '', ...codes, ''].join('\n');

  return (
    <Screen title={t('backupCodes.title')} onBack={false}>
      {children}
      <Intro>{t('backupCodes.intro')}</Intro>
      <SecretTiles label={t('backupCodes.title')} values={codes} />
      <View style={styles.pair}>
        <Button
          kind="secondary"
          icon="copy-outline"
          label={t('backupCodes.copy')}
          style={styles.half}
          onPress={() => void copyText(text)}
        />
        <Button
          kind="secondary"
          icon="download-outline"
          label={t('backupCodes.save')}
          style={styles.half}
          onPress={() => void saveText(FILE_NAME, text).catch(toastError)}
        />
      </View>
      <Checkbox label={t('backupCodes.saved')} checked={saved} onChange={setSaved} />
      <Button label={t('common:done')} disabled={!saved} onPress={onDone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
