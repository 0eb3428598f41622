import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { markSvg } from '../mark';
import { space } from '../theme';
import { Text } from './Text';

const xml = markSvg({ ground: 'rounded' });

export function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SvgXml xml={xml} width={30} height={30} aria-hidden />
      <Text variant="subheading">{t('appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + 2 },
});
