import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components';
import type { StackRoute } from '../../navigation/types';
import { ImportScreen } from './ImportScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Import: undefined;
  }
}

export function ImportRow(): ReactElement {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="archive-outline"
      title={t('title')}
      description={t('row')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}

export const importScreen: StackRoute = {
  name: 'Import',
  component: ImportScreen,
  path: 'settings/import',
};
