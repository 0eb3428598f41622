import type { CSSProperties, ReactElement } from 'react';
import type { PictureProps } from './picture-props';

/** A bare element, since expo-image renders several times and measures the page for each picture. */
export function Picture({ uri, itemId, onError }: PictureProps): ReactElement {
  return (
    <img
      key={itemId}
      src={uri}
      alt=""
      decoding="async"
      draggable={false}
      onError={onError}
      style={cover}
    />
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
