import type { Item, View } from '@keepsake/core';
import { useTranslation } from 'react-i18next';
import { isTrash, useSelectionActions } from '../../lib/library/use-selection-actions';
import type { SelectionAction } from '../../navigation/types';
import { useItemExport } from '../export/use-item-export';

/** What can be done with the item on show. An area's selection actions appear here by themselves. */
export function useItemActions(view: View, item: Item | undefined): SelectionAction[] {
  const { t } = useTranslation('viewer');
  const actions = useSelectionActions(view, item);
  const { saveToLibrary } = useItemExport();
  if (!saveToLibrary || isTrash(view)) return actions;
  const save: SelectionAction = {
    icon: 'images-outline',
    label: () => t('actions.save'),
    run: async (ids) => saveToLibrary(ids),
  };
  return [...actions, save];
}
