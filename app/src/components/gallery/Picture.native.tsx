import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureProps } from './picture-props';

export function Picture({ uri, itemId, onError }: PictureProps): ReactElement {
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      recyclingKey={itemId}
      // A decrypted picture must not reach the disk.
      cachePolicy="memory"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
