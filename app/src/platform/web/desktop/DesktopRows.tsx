import type { Shortcut } from '@keepsake/core/desktop-window';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SwitchRow, toastError } from '../../../components';
import { desktopEngine } from './connection';

const ICONS = { launcher: 'apps-outline', startUp: 'sunny-outline' } as const;

function ShortcutRow({ shortcut }: { shortcut: Shortcut }): ReactElement {
  const { t } = useTranslation('web');
  const shortcuts = useQuery({
    queryKey: ['desktop-shortcuts'],
    queryFn: async () => (await desktopEngine()).desktop.shortcuts(),
  });
  const change = useMutation({
    mutationFn: async (present: boolean) =>
      (await desktopEngine()).desktop.setShortcut(shortcut, present),
    onError: (error) => toastError(error),
    onSettled: () => shortcuts.refetch(),
  });
  return (
    <SwitchRow
      icon={ICONS[shortcut]}
      title={t(`desktop.${shortcut}`)}
      description={t(`desktop.${shortcut}Hint`)}
      value={change.isPending ? change.variables : (shortcuts.data?.[shortcut] ?? false)}
      disabled={!shortcuts.data}
      onChange={(present) => change.mutate(present)}
    />
  );
}

export const StartUpRow = (): ReactElement => <ShortcutRow shortcut="startUp" />;
export const LauncherRow = (): ReactElement => <ShortcutRow shortcut="launcher" />;

export function QuitRow(): ReactElement {
  const { t } = useTranslation('web');
  async function quit(): Promise<void> {
    await (await desktopEngine()).desktop.quit();
    window.close();
  }
  return (
    <SettingsRow
      icon="power-outline"
      title={t('desktop.quit')}
      description={t('desktop.quitHint')}
      onPress={() => void quit().catch(toastError)}
    />
  );
}
