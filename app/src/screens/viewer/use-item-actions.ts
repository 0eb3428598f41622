import type { Item } from '@keepsake/core';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { AreasContext } from '../../navigation/areas-context';
import type { SelectionAction } from '../../navigation/types';
import { useItemExport } from '../export/use-item-export';

/** What can be done with the item on show. An area's selection actions appear here by themselves. */
export function useItemActions(item: Item | undefined): SelectionAction[] {
  const { t } = useTranslation('viewer');
  const areas = useContext(AreasContext);
  const { share, saveToLibrary } = useItemExport();
  const actions: SelectionAction[] = [];
  if (share) {
    actions.push({
      icon: 'share-outline',
      label: () => t('actions.share'),
      run: async ([id]) => share(id!),
    });
  }
  if (saveToLibrary) {
    actions.push({
      icon: 'images-outline',
      label: () => t('actions.save'),
      run: async (ids) => saveToLibrary(ids),
    });
  }
  const mayDestroy = !item || (item.owned && item.trashedAt === null);
  const shared = areas.flatMap((area) => area.selectionActions ?? []);
  return [...actions, ...shared.filter(({ danger }) => !danger || mayDestroy)];
}
