import type { SecurityOverview } from '@keepsake/core';
import type { ReactElement, ReactNode } from 'react';
import { useSecurity } from '../../lib/account/use-security';
import { ServerPage } from '../ServerPage';

interface Props {
  title: string;
  children(overview: SecurityOverview): ReactNode;
}

export function SecurityPage(props: Props): ReactElement {
  return <ServerPage {...props} query={useSecurity()} />;
}
