import { confirm, toast, toastError } from '../../components';
import { i18n } from '../../i18n';
import { getClient } from '../../state/engine';

/** Asks, moves the items to the trash and offers to undo it. False if the user declined. */
export async function deleteItems(ids: string[]): Promise<boolean> {
  const t = i18n.getFixedT(null, 'gallery');
  const count = ids.length;
  const agreed = await confirm({
    title: t('delete.title', { count }),
    message: t('delete.message', { count }),
    confirmLabel: t('delete.action'),
    danger: true,
  });
  if (!agreed) return false;
  const { library } = getClient();
  await library.trash(ids);
  toast(t('delete.done', { count }), {
    action: { label: t('delete.undo'), onPress: () => void library.restore(ids).catch(toastError) },
  });
  return true;
}
