import { i18n } from '../../i18n';
import type { MemoryName } from '../../lib/memories';
import type { Area } from '../../navigation/types';
import StoryScreen from './StoryScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Story: MemoryName;
  }
}

export const memoriesArea: Area = {
  screens: [
    {
      name: 'Story',
      component: StoryScreen,
      path: {
        path: 'memories/:kind/:from/:to',
        parse: {
          kind: (text: string) => (text === 'onThisDay' || text === 'trip' ? text : 'occasion'),
          yearsAgo: (text: string) => Math.trunc(Number(text)) || 1,
        },
      },
      options: {
        title: i18n.t('memories:label'),
        presentation: 'fullScreenModal',
        animation: 'fade',
      },
    },
  ],
};
