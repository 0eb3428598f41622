import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hostOf } from '../../lib/account/labels';
import { useSession } from '../../state/engine';
import { Text } from '../Text';

/** Says where a form goes, since the same address can have accounts on several servers. */
export function ServerNote(): ReactElement | null {
  const { t } = useTranslation('account');
  const { serverUrl } = useSession();
  if (!serverUrl) return null;
  return (
    <Text center variant="footnote" tone="faint">
      {t('server.current', { host: hostOf(serverUrl) })}
    </Text>
  );
}
