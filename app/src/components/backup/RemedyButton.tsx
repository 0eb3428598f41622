import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toastError } from '..';
import type { Remedy } from '../../lib/backup/describe-status';
import { useSetUpChange } from '../../lib/backup/reads';
import { getClient } from '../../state/engine';

export function RemedyButton({
  remedy,
  kind,
}: {
  remedy: Remedy;
  kind: 'primary' | 'link';
}): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const catchUp = useMutation({
    mutationFn: () => getClient().backup.catchUp(),
    onError: toastError,
  });
  // A browser forgets its leave to read a folder, and asks again only after a click.
  const reconnect = useSetUpChange((ask: boolean) => getClient().backup.access(ask));
  const remedies: Record<Remedy, () => void> = {
    retry: () => catchUp.mutate(),
    access: () => navigation.navigate('BackupFolders'),
    reconnect: () => reconnect.change(true),
    logIn: () => navigation.navigate('LogIn'),
    folders: () => navigation.navigate('BackupFolders'),
    settings: () => navigation.navigate('BackupFolders'),
    problems: () => navigation.navigate('SkippedBackups'),
  };
  return (
    <Button
      kind={kind}
      label={t(`remedy.${remedy}`)}
      busy={catchUp.isPending || !!reconnect.saving}
      onPress={remedies[remedy]}
    />
  );
}
