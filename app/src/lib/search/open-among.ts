import type { View } from '@keepsake/core';
import { useNavigation } from '@react-navigation/native';
import { toastError } from '../../components/Toast';
import { getClient } from '../../state/engine';

/** Opens the viewer on an item whose place in the view is not known yet. */
export function useOpenAmong(): (view: View, itemId: string) => void {
  const navigation = useNavigation();
  async function open(view: View, itemId: string): Promise<void> {
    const index = Math.max(0, (await getClient().library.ids(view)).indexOf(itemId));
    navigation.navigate('ItemViewer', { view, itemId, index });
  }
  return (view, itemId) => void open(view, itemId).catch(toastError);
}
