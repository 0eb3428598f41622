import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { size, space } from '../../theme';
import { FACE_SIZE } from './FaceCrop';

interface Props<Entry> {
  entries: Entry[];
  draw(entry: Entry, index: number): ReactElement;
}

/** As many faces across as fit in a `Screen`. */
export function FaceGrid<Entry extends { id: string }>({
  entries,
  draw,
}: Props<Entry>): ReactElement {
  const width = Math.min(useWindowDimensions().width, size.readable);
  return (
    <FlashList
      data={entries}
      numColumns={Math.max(1, Math.floor(width / (FACE_SIZE + space.xxl)))}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <View style={styles.cell}>{draw(item, index)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.sm },
  cell: { alignItems: 'center', paddingVertical: space.sm },
});
