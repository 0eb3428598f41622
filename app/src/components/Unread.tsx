import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** Stands in for a query that has no data: a spinner, or why it failed with a way to try again. */
export function Unread({ query }: { query: { error: unknown; refetch(): unknown } }): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('couldNotLoad')}
      message={errorText(query.error)}
    >
      <Button label={t('tryAgain')} onPress={query.refetch} />
    </EmptyState>
  );
}
