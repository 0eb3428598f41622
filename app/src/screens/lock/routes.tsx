import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components';
import { LockWatcher } from '../../components/lock/LockWatcher';
import type { Area } from '../../navigation/types';
import { useLock } from '../../state/engine';
import AppLockScreen from './AppLockScreen';
import { VaultScreen, VaultTrashScreen } from './VaultScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    AppLock: undefined;
    Vault: undefined;
    VaultTrash: undefined;
  }
}

function AppLockRow(): ReactElement {
  const { t } = useTranslation('lock');
  const navigation = useNavigation();
  const mode = useLock((lock) => lock.mode);
  return (
    <SettingsRow
      icon="lock-closed-outline"
      title={t('settings.title')}
      value={t(`settings.mode.${mode}`)}
      onPress={() => navigation.navigate('AppLock')}
    />
  );
}

export const lockArea: Area = {
  screens: [
    { name: 'AppLock', component: AppLockScreen, path: 'settings/app-lock' },
    { name: 'Vault', component: VaultScreen, path: 'hidden' },
    { name: 'VaultTrash', component: VaultTrashScreen, path: 'hidden/trash' },
  ],
  settingsRows: { security: [AppLockRow] },
  Watcher: LockWatcher,
};
