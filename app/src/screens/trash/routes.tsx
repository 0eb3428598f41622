import type { View } from '@keepsake/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Area } from '../../navigation/types';
import { trashActions } from './actions';
import { TrashPage } from './TrashPage';

declare module '../../navigation/types' {
  interface RouteParams {
    Trash: undefined;
  }
}

const view: View = { name: 'trash' };

function TrashScreen(): ReactElement {
  const { t } = useTranslation('albums');
  return <TrashPage view={view} title={t('trash.title')} />;
}

export const trashArea: Area = {
  screens: [{ name: 'Trash', component: TrashScreen, path: 'trash' }],
  selectionActions: trashActions,
};
