import type { Tile } from '@keepsake/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClock } from '../../lib/format';
import { useThumbnail } from '../../lib/library/reads';
import { overPicture, radius, space, themed } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Blur } from './Blur';
import { Picture } from './Picture';

const typeIcons = {
  image: 'image-outline',
  video: 'videocam-outline',
  live: 'radio-button-on',
} as const;

function Mark({ icon, text }: { icon: IconName; text?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={13} color={overPicture.text} />
      {!!text && (
        <Text variant="caption" bold maxFontSizeMultiplier={1.2} style={styles.markText}>
          {text}
        </Text>
      )}
    </View>
  );
}

interface Props {
  tile: Tile;
  roomy: boolean;
  /** Only in the trash. */
  daysLeft?: number;
}

function Marks({ tile, roomy, daysLeft }: Props): ReactElement {
  const { t } = useTranslation('albums');
  const styles = useStyles();
  const length = roomy && tile.durationSeconds ? formatClock(tile.durationSeconds) : undefined;
  return (
    <View style={styles.marks}>
      {daysLeft !== undefined && (
        <Mark icon="time-outline" text={t('trash.daysLeft', { count: daysLeft })} />
      )}
      {tile.waiting && <Mark icon="cloud-upload-outline" />}
      {tile.favourite && <Mark icon="heart" />}
      {tile.type === 'live' && <Mark icon={typeIcons.live} />}
      {tile.type === 'video' && <Mark icon="play" text={length} />}
    </View>
  );
}

/** What a square shows: its blur, then its thumbnail, or else its file's name. */
export function TileFace({ tile, roomy, daysLeft }: Props): ReactElement {
  const styles = useStyles();
  const found = useThumbnail(tile);
  const [broken, setBroken] = useState<string | null>(null);
  const uri = found === broken ? null : found;
  const isMarked =
    daysLeft !== undefined || tile.waiting || tile.favourite || tile.type !== 'image';

  return (
    <>
      {!!tile.blurhash && <Blur blurhash={tile.blurhash} />}
      {!uri && !tile.blurhash && (
        <View style={styles.file}>
          <Icon name={typeIcons[tile.type]} size={26} tone="faint" />
          {roomy && (
            <Text
              variant="caption"
              tone="secondary"
              center
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {tile.name}
            </Text>
          )}
        </View>
      )}
      {!!uri && <Picture itemId={tile.id} uri={uri} onError={() => setBroken(uri)} />}
      {isMarked && <Marks tile={tile} roomy={roomy} daysLeft={daysLeft} />}
    </>
  );
}

const useStyles = themed(() => ({
  file: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
  name: { maxWidth: '100%' },
  marks: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: 2,
  },
  mark: {
    height: 21,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: overPicture.shade,
  },
  markText: { paddingHorizontal: 2, color: overPicture.text, fontVariant: ['tabular-nums'] },
}));
