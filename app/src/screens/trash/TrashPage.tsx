import type { View } from '@keepsake/core';
import { TRASH_DAYS } from '@keepsake/core/library/trash-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Text, toastError } from '../../components';
import { GridPage } from '../../components/gallery/GridPage';
import { useDays } from '../../lib/library/reads';
import { getClient } from '../../state/engine';
import { deleteForever } from './actions';

export function TrashPage({ view, title }: { view: View; title: string }): ReactElement {
  const { t } = useTranslation('albums');
  const filled = !!useDays(view).data?.length;
  // By id, so that what is trashed elsewhere while the question waits is not deleted unseen.
  const empty = (): void =>
    void getClient().library.ids(view).then(deleteForever).catch(toastError);
  return (
    <GridPage
      view={view}
      title={title}
      actions={filled && <Button kind="link" label={t('trash.empty')} onPress={empty} />}
      note={
        <Text variant="footnote" tone="secondary">
          {t('trash.note', { days: TRASH_DAYS })}
        </Text>
      }
      empty={
        <EmptyState
          icon="trash-outline"
          title={t('trash.none')}
          message={t(view.name === 'trash' ? 'trash.noneMessage' : 'trash.note', {
            days: TRASH_DAYS,
          })}
        />
      }
    />
  );
}
