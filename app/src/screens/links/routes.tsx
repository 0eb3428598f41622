import type { Album } from '@keepsake/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components';
import { i18n } from '../../i18n';
import type { Area } from '../../navigation/types';
import CollectLinksScreen from './CollectLinksScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    CollectLinks: { albumId: string };
  }
}

function LinksRow({ album, onDone }: { album: Album; onDone(): void }): ReactElement | null {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  if (album.access === 'received') return null;

  function open(): void {
    onDone();
    navigation.navigate('CollectLinks', { albumId: album.id });
  }
  return <SettingsRow icon="link-outline" title={t('title')} onPress={open} />;
}

export const linksArea: Area = {
  screens: [
    {
      name: 'CollectLinks',
      component: CollectLinksScreen,
      path: 'albums/:albumId/links',
      options: { title: i18n.t('links:title') },
    },
  ],
  albumRows: [LinksRow],
};
