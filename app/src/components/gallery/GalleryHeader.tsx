import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '..';
import { zoomRange } from '../../lib/library/grid-layout';
import { usePreferences, zoomGrid } from '../../state/preferences';
import { space, themed, useIsWide } from '../../theme';
import { StatusChip } from '../backup/StatusChip';

interface Props {
  /** False while there is nothing to select or zoom. */
  filled: boolean;
  onAdd?(): void;
  onSelect(): void;
}

export function GalleryHeader({ filled, onAdd, onSelect }: Props): ReactElement {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const wide = useIsWide();
  const zoom = usePreferences((preferences) => preferences.gridZoom);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {t('title')}
      </Text>
      <View style={[styles.status, wide && styles.statusBesideTitle]}>
        <StatusChip />
      </View>
      {filled && wide && (
        <>
          <IconButton
            kind="bare"
            icon="apps-outline"
            label={t('smaller')}
            disabled={zoom <= zoomRange.min}
            onPress={() => zoomGrid(-1)}
          />
          <IconButton
            kind="bare"
            icon="grid-outline"
            label={t('larger')}
            disabled={zoom >= zoomRange.max}
            onPress={() => zoomGrid(1)}
          />
        </>
      )}
      {filled && (
        <IconButton
          icon="checkmark-circle-outline"
          label={t('selection.begin')}
          onPress={onSelect}
        />
      )}
      {filled &&
        onAdd &&
        (wide ? (
          <Button icon="add" label={t('add.button')} onPress={onAdd} />
        ) : (
          <IconButton icon="add" label={t('add.button')} onPress={onAdd} />
        ))}
    </View>
  );
}

const useStyles = themed(() => ({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  status: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  statusBesideTitle: { justifyContent: 'flex-start', paddingLeft: space.sm },
}));
