import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../state/engine';
import { LogInAgain } from './account/LogInAgain';
import { Button, ErrorBox, Screen, Spinner } from '.';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A page of settings that are read from the server. */
export function ServerPage<Data>({ title, query, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = query;
  if (useSession().name === 'expired') return <LogInAgain title={title} />;
  return (
    <Screen grouped title={title}>
      <ErrorBox error={error} />
      {error && (
        <Button
          kind="secondary"
          label={t('tryAgain')}
          busy={isFetching}
          onPress={() => void refetch()}
        />
      )}
      {data ? children(data) : !error && <Spinner />}
    </Screen>
  );
}
