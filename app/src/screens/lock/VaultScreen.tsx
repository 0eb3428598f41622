import type { View } from '@keepsake/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Text } from '../../components';
import { GridPage } from '../../components/gallery/GridPage';
import { VaultGate } from '../../components/lock/VaultGate';
import type { ScreenProps } from '../../navigation/types';
import { TrashPage } from '../trash/TrashPage';

const hidden: View = { name: 'hidden' };
const hiddenTrash: View = { name: 'hiddenTrash' };

export function VaultScreen({ navigation }: ScreenProps<'Vault'>): ReactElement {
  const { t } = useTranslation('lock');
  return (
    <VaultGate>
      <GridPage
        view={hidden}
        title={t('vault.title')}
        actions={
          <IconButton
            icon="trash-outline"
            label={t('vault.trash')}
            onPress={() => navigation.navigate('VaultTrash')}
          />
        }
        note={
          <Text variant="footnote" tone="secondary">
            {t('vault.note')}
          </Text>
        }
        empty={
          <EmptyState
            icon="eye-off-outline"
            title={t('vault.none')}
            message={t('vault.noneMessage')}
          />
        }
      />
    </VaultGate>
  );
}

export function VaultTrashScreen(): ReactElement {
  const { t } = useTranslation('lock');
  return (
    <VaultGate>
      <TrashPage view={hiddenTrash} title={t('vault.trash')} />
    </VaultGate>
  );
}
