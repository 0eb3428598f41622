import type { View } from '@keepsake/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, Unread } from '../../components';
import { PhotoGrid } from '../../components/gallery/PhotoGrid';
import { SelectionFooter, SelectionHeader } from '../../components/gallery/SelectionBars';
import { useDays } from '../../lib/library/reads';
import { createSelection } from '../../lib/library/selection';
import type { ScreenProps, SelectionAction } from '../../navigation/types';
import { getClient } from '../../state/engine';
import { themed } from '../../theme';

const view: View = { name: 'gallery' };
const openNothing = (): void => undefined;

/** The gallery, for choosing what to add to an album. It closes when the selection ends. */
export default function PickItemsScreen({
  navigation,
  route,
}: ScreenProps<'PickItems'>): ReactElement {
  const { t } = useTranslation('albums');
  const styles = useStyles();
  const days = useDays(view);
  const [selection] = useState(() => {
    const made = createSelection(view);
    made.getState().begin();
    return made;
  });
  const actions: SelectionAction[] = [
    {
      icon: 'add-circle-outline',
      label: () => t('addTo.action'),
      run: (ids) => getClient().albums.add(route.params.albumId, ids),
    },
  ];

  useEffect(
    () => selection.subscribe(({ active }) => active || navigation.goBack()),
    [navigation, selection],
  );

  return (
    <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.page}>
      <SelectionHeader selection={selection} actions={actions} />
      {!days.data && <Unread query={days} />}
      {days.data?.length === 0 && (
        <EmptyState icon="images-outline" title={t('pick.title')} message={t('pick.message')} />
      )}
      {!!days.data?.length && (
        <PhotoGrid view={view} days={days.data} selection={selection} onOpen={openNothing} />
      )}
      <SelectionFooter selection={selection} actions={actions} />
    </SafeAreaView>
  );
}

const useStyles = themed((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
