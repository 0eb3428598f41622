import type { TotpSetup } from '@keepsake/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { copyText } from '../../lib/account/copy';
import { useBlockScreenshots } from '../../lib/screenshots';
import { radius, space, themed } from '../../theme';
import { Button, Text, toast } from '..';

/** The three ways to hand a secret to an authenticator: a QR code, the key, and a link. */
export function AuthenticatorKey({ setup }: { setup: TotpSetup }): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  useBlockScreenshots();

  function open(): void {
    Linking.openURL(setup.uri).catch(() => toast(t('setup.noAuthenticator')));
  }

  return (
    <>
      <View accessible role="img" aria-label={t('setup.qr')} style={styles.qr}>
        <QRCode value={setup.uri} size={180} />
      </View>
      <View role="group" aria-label={t('setup.key')} style={styles.key}>
        <Text mono center selectable variant="callout">
          {setup.secret.replace(/(.{4})(?=.)/g, '$1 ')}
        </Text>
      </View>
      <View style={styles.links}>
        <Button
          kind="link"
          icon="copy-outline"
          label={t('setup.copyKey')}
          onPress={() => void copyText(setup.secret)}
        />
        <Button kind="link" icon="open-outline" label={t('setup.open')} onPress={open} />
      </View>
    </>
  );
}

const useStyles = themed((colors) => ({
  // Scanners need a light margin, in the dark scheme too.
  qr: { alignSelf: 'center', padding: space.lg, borderRadius: radius.lg, backgroundColor: 'white' },
  key: {
    alignSelf: 'center',
    maxWidth: 216,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
