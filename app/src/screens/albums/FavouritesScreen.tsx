import type { View } from '@keepsake/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { GridPage } from '../../components/gallery/GridPage';

const view: View = { name: 'favourites' };

export default function FavouritesScreen(): ReactElement {
  const { t } = useTranslation('albums');
  return (
    <GridPage
      view={view}
      title={t('favourites.title')}
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('favourites.none')}
          message={t('favourites.noneMessage')}
        />
      }
    />
  );
}
