import type { SecurityOverview } from '@keepsake/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSecurity } from '../../lib/account/use-security';
import { useSession } from '../../state/engine';
import { Button, ErrorBox, Screen, Spinner } from '..';
import { LogInAgain } from './LogInAgain';

interface Props {
  title: string;
  children(overview: SecurityOverview): ReactNode;
}

/** A page of settings that are read from the server. */
export function SecurityPage({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useSecurity();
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
