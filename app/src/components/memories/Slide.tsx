import type { Tile } from '@keepsake/core';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThumbnail } from '../../lib/library/reads';
import { useMedia } from '../viewer/use-media';
import { Clip } from './Clip';

const STILL_MS = 4000;
// A decrypted picture must not reach the disk.
const PICTURE = {
  contentFit: 'contain',
  cachePolicy: 'memory',
  draggable: false,
  accessibilityLabel: '',
  style: StyleSheet.absoluteFill,
} as const;

interface Props {
  tile: Tile;
  playing: boolean;
  muted: boolean;
  onEnd(): void;
}

/** One item of a story. Where its original cannot be had or played, its thumbnail stands in. */
export function Slide({ tile, playing, muted, onEnd }: Props): ReactElement {
  const thumbnail = useThumbnail(tile);
  const isVideo = tile.type === 'video';
  const media = useMedia(tile.id, isVideo ? 'video' : 'still', true);
  const [failed, setFailed] = useState(false);
  const url = media.state === 'ready' && !failed ? media.url : null;
  const isTimed = playing && media.state !== 'loading' && !(isVideo && url);
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isTimed) return;
    const timer = setTimeout(() => end(), STILL_MS);
    return () => clearTimeout(timer);
  }, [isTimed]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {!!thumbnail && <Image {...PICTURE} source={thumbnail} />}
      {url !== null &&
        (isVideo ? (
          <Clip
            url={url}
            playing={playing}
            muted={muted}
            onEnd={onEnd}
            onFail={() => setFailed(true)}
          />
        ) : (
          <Image {...PICTURE} source={url} onError={() => setFailed(true)} />
        ))}
    </View>
  );
}
