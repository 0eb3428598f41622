import type { Tile, View as LibraryView } from '@keepsake/core';
import type { SearchResult } from '@keepsake/core/search/api';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { onDismiss } from '../../lib/dismiss';
import { useDays } from '../../lib/library/reads';
import { createSelection } from '../../lib/library/selection';
import { useSelectionActions } from '../../lib/library/use-selection-actions';
import { useOpenAmong } from '../../lib/search/open-among';
import { useResults } from '../../lib/search/reads';
import { EmptyState } from '../EmptyState';
import { PhotoGrid } from '../gallery/PhotoGrid';
import { SelectionFooter, SelectionHeader } from '../gallery/SelectionBars';
import { Text } from '../Text';
import { Unread } from '../Unread';
import { BestMatches } from './BestMatches';

/** A view carries its ids in every read. */
const MAX_SHOWN = 5000;
/** Fewer than this are seen at a glance, in any order. */
const WORTH_RANKING = 7;

function Found({ ids, ranked }: SearchResult): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const view = useMemo((): LibraryView => ({ name: 'items', ids: ids.slice(0, MAX_SHOWN) }), [ids]);
  const selection = useMemo(() => createSelection(view), [view]);
  const selecting = useStore(selection, (state) => state.active);
  const actions = useSelectionActions(view);
  const days = useDays(view);

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: selecting ? { display: 'none' } : undefined });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, selecting]);
  useFocusEffect(
    useCallback(
      () => (selecting ? onDismiss(selection.getState().end) : undefined),
      [selecting, selection],
    ),
  );
  const open = useCallback(
    (tile: Tile, index: number) =>
      navigation.navigate('ItemViewer', { view, itemId: tile.id, index }),
    [navigation, view],
  );
  const openAmong = useOpenAmong();

  if (!days.data) return <Unread query={days} />;
  return (
    <>
      {selecting && <SelectionHeader selection={selection} actions={actions} />}
      {!selecting && ranked && ids.length >= WORTH_RANKING && (
        <BestMatches ids={ids} onOpen={(id) => openAmong(view, id)} />
      )}
      {ids.length > MAX_SHOWN && (
        <Text variant="footnote" tone="secondary" center>
          {t('tooMany', { shown: MAX_SHOWN, total: ids.length })}
        </Text>
      )}
      <PhotoGrid view={view} days={days.data} selection={selection} onOpen={open} />
      {selecting && <SelectionFooter selection={selection} actions={actions} />}
    </>
  );
}

export function Results({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('search');
  const results = useResults(query);
  if (!results.data) return <Unread query={results} />;
  if (results.data.ids.length > 0) return <Found {...results.data} />;
  return <EmptyState icon="search-outline" title={t('none.title')} message={t('none.message')} />;
}
