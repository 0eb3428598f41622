import type { Album } from '@keepsake/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThumbnail } from '../../lib/library/reads';
import { radius, themed } from '../../theme';
import { Blur } from '../gallery/Blur';
import { Icon } from '../Icon';

function Picture({ itemId, previewId, blurhash }: NonNullable<Album['cover']>): ReactElement {
  const uri = useThumbnail({ id: itemId, previewId, localUri: null, waiting: false });
  return (
    <>
      {!!blurhash && <Blur blurhash={blurhash} />}
      {!!uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          recyclingKey={itemId}
          cachePolicy="memory"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

interface Props {
  cover: Album['cover'];
  /** Gives its size. */
  style: StyleProp<ViewStyle>;
}

export function Cover({ cover, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="images-outline" size={26} tone="faint" />
      {cover && <Picture {...cover} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.pressed,
  },
}));
