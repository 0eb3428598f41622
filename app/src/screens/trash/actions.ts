import { confirm, toast } from '../../components';
import { i18n } from '../../i18n';
import type { AreaAction } from '../../navigation/types';
import { getClient } from '../../state/engine';

const t = i18n.getFixedT(null, 'albums');

/** False if the user declined. */
export async function deleteForever(ids: string[]): Promise<boolean> {
  const count = ids.length;
  const agreed = await confirm({
    title: t('trash.purgeTitle', { count }),
    message: t('trash.purgeMessage'),
    confirmLabel: t('trash.purge'),
    danger: true,
  });
  if (!agreed) return false;
  await getClient().library.purge(ids);
  toast(t('trash.purged', { count }));
  return true;
}

export const trashActions: AreaAction[] = [
  {
    icon: 'arrow-undo-outline',
    label: () => t('trash.restore'),
    inTrash: true,
    async run(ids: string[]): Promise<void> {
      await getClient().library.restore(ids);
      toast(t('trash.restored', { count: ids.length }));
    },
  },
  {
    icon: 'trash-outline',
    label: () => t('trash.purge'),
    inTrash: true,
    danger: true,
    run: deleteForever,
  },
];
