import { SettingsBadge } from '../../components/settings/SettingsBadge';
import { i18n } from '../../i18n';
import type { Area } from '../../navigation/types';
import SettingsScreen from './SettingsScreen';

declare module '../../navigation/types' {
  interface TabParams {
    Settings: undefined;
  }
}

export const settingsArea: Area = {
  tabs: [
    {
      name: 'Settings',
      component: SettingsScreen,
      path: 'settings',
      label: () => i18n.t('settings:title'),
      icon: 'settings-outline',
      activeIcon: 'settings',
      Badge: SettingsBadge,
    },
  ],
};
