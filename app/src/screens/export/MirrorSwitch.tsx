import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup, SwitchRow, toastError } from '../../components';
import { pickExportFolder } from '../../platform/export-folder';
import { getClient } from '../../state/engine';

export function MirrorSwitch({ hidden }: { hidden: boolean }): ReactElement {
  const { t } = useTranslation('export');
  const mirror = useQuery({
    queryKey: ['session', 'mirror'],
    queryFn: () => getClient().exports.mirror(),
  });
  const change = useMutation({
    async mutationFn(on: boolean) {
      const folder = on ? await pickExportFolder() : null;
      await getClient().exports.setMirror(folder && { folder, hidden });
      await mirror.refetch();
    },
    onError: toastError,
  });
  return (
    <SettingsGroup>
      <SwitchRow
        icon="sync-outline"
        title={t('mirror.title')}
        description={
          mirror.data ? t('mirror.on', { folder: mirror.data.folder.id }) : t('mirror.off')
        }
        value={!!mirror.data}
        disabled={mirror.isPending || change.isPending}
        onChange={change.mutate}
      />
    </SettingsGroup>
  );
}
