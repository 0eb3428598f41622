import type { View } from '@keepsake/core';
import { i18n } from '../../i18n';
import { viewParam } from '../../lib/view-param';
import type { Area } from '../../navigation/types';
import ItemViewerScreen from './ItemViewerScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    /** `index` counts the view's tiles, and only says where to start looking for the item. */
    ItemViewer: { view: View; itemId: string; index: number };
  }
}

export const viewerArea: Area = {
  screens: [
    {
      name: 'ItemViewer',
      component: ItemViewerScreen,
      path: {
        path: 'view/:view/:itemId',
        parse: { view: viewParam.parse, index: (text: string) => Math.trunc(Number(text)) || 0 },
        // A waiting tile's id is its path on this device, which belongs in no address or history.
        stringify: {
          view: viewParam.stringify,
          itemId: (id: string) => (/^[0-9a-f]{32}$/.test(id) ? id : 'waiting'),
        },
      },
      options: {
        title: i18n.t('viewer:title'),
        presentation: 'fullScreenModal',
        animation: 'fade',
      },
    },
  ],
};
