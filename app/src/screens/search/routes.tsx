import { i18n } from '../../i18n';
import type { Area } from '../../navigation/types';
import { MergePeopleScreen } from './MergePeopleScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonScreen } from './PersonScreen';
import { SearchScreen } from './SearchScreen';

declare module '../../navigation/types' {
  interface TabParams {
    Search: undefined;
  }
  interface RouteParams {
    People: undefined;
    Person: { personId: string };
    MergePeople: { personId: string };
  }
}

export const searchArea: Area = {
  tabs: [
    {
      name: 'Search',
      component: SearchScreen,
      path: 'search',
      label: () => i18n.t('search:title'),
      icon: 'search-outline',
      activeIcon: 'search',
    },
  ],
  screens: [
    { name: 'People', component: PeopleScreen, path: 'people' },
    { name: 'Person', component: PersonScreen, path: 'people/:personId' },
    { name: 'MergePeople', component: MergePeopleScreen, path: 'people/:personId/merge' },
  ],
};
