import type { Album } from '@keepsake/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Cover } from './Cover';

interface Props {
  albums: Album[];
  header?: ReactElement;
  empty?: ReactElement;
  onChoose(album: Album): void;
}

function AlbumRow({ album, onPress }: { album: Album; onPress(): void }): ReactElement {
  const { t } = useTranslation('albums');
  const note = t(`count.${album.access}`, { count: album.count });
  return (
    <Touchable aria-label={`${album.name}, ${note}`} onPress={onPress} style={styles.row}>
      <Cover cover={album.cover} style={styles.cover} />
      <View style={styles.words}>
        <Text bold numberOfLines={2}>
          {album.name}
        </Text>
        <Text variant="footnote" tone="faint">
          {note}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="faint" />
    </Touchable>
  );
}

/** In a browser, a layout event for a row that has gone makes FlashList throw. */
const Cell = ({ onLayout: _, ...cell }: ViewProps): ReactElement => <View {...cell} />;

export function AlbumList({ albums, header, empty, onChoose }: Props): ReactElement {
  return (
    <FlashList
      data={albums}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AlbumRow album={item} onPress={() => onChoose(item)} />}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, padding: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    outlineOffset: -3,
  },
  cover: { width: 76, height: 76 },
  words: { flex: 1, gap: 2 },
});
