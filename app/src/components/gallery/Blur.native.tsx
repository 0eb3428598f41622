import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Blurhash } from 'react-native-blurhash';

export function Blur({ blurhash }: { blurhash: string }): ReactElement {
  return (
    <Blurhash
      blurhash={blurhash}
      decodeWidth={16}
      decodeHeight={16}
      style={StyleSheet.absoluteFill}
    />
  );
}
