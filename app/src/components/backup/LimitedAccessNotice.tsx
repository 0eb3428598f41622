import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Notice } from '..';
import { useSetUpChange } from '../../lib/backup/reads';
import { chooseMorePhotos } from '../../platform/limited-access';

export function LimitedAccessNotice(): ReactElement {
  const { t } = useTranslation('backup');
  const { change } = useSetUpChange<void>(chooseMorePhotos);
  return (
    <Notice title={t('permission.limited')} message={t('permission.limitedMessage')}>
      <Button
        kind="link"
        label={t('permission.openSettings')}
        onPress={() => void Linking.openSettings()}
      />
      <Button kind="link" label={t('permission.chooseMore')} onPress={change} />
    </Notice>
  );
}
