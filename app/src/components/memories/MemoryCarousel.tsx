import type { Memory } from '@keepsake/core';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { memoryWords } from '../../lib/memories';
import { overPicture, radius, space, useIsWide } from '../../theme';
import { Cover } from '../albums/Cover';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const CARD_WIDTH = 156;
const CARD_HEIGHT = 180;
const PITCH = CARD_WIDTH + space.sm;
const DRAG_POINTS = 10;

function Card({ memory, onPress }: { memory: Memory; onPress(): void }): ReactElement {
  const { t } = useTranslation('memories');
  const { title, when } = memoryWords(memory);
  const { id: itemId, previewId, blurhash } = memory.cover;
  return (
    <Touchable aria-label={t('named', { title, when })} onPress={onPress} style={styles.card}>
      <Cover cover={{ itemId, previewId, blurhash }} style={StyleSheet.absoluteFill} />
      <View style={styles.caption}>
        <Text variant="callout" bold maxFontSizeMultiplier={1.3} style={styles.words}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.words}>
          {when}
        </Text>
      </View>
    </Touchable>
  );
}

export function MemoryCarousel({ memories }: { memories: Memory[] }): ReactElement {
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const wide = useIsWide();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const carousel = useRef<CarouselRef>(null);
  // With a mouse, letting go after a drag also clicks the card under it.
  const dragged = useRef(false);
  const count = Math.max(1, Math.floor(width / PITCH) - 1);

  return (
    <View
      role="region"
      aria-label={t('label')}
      style={[styles.frame, !wide && styles.inset]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      onPointerDown={() => (dragged.current = false)}
    >
      <Carousel
        ref={carousel}
        data={memories}
        keyExtractor={({ kind, from }) => `${kind} ${from}`}
        loop={false}
        itemSize={PITCH}
        snapMode="nearest"
        overscrollEnabled={false}
        scrollEnabled={memories.length * PITCH > width - space.lg}
        style={styles.carousel}
        // Up and down belongs to the grid.
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-DRAG_POINTS, DRAG_POINTS])}
        onScrollStart={() => (dragged.current = true)}
        onSnapToItem={() => (dragged.current = false)}
        renderItem={({ item: { cover, ...name } }) => (
          <Card
            memory={{ cover, ...name }}
            onPress={() => dragged.current || navigation.navigate('Story', name)}
          />
        )}
      />
      {wide && memories.length * PITCH > width && (
        <View style={[StyleSheet.absoluteFill, styles.turners]}>
          <IconButton
            kind="overPicture"
            icon="chevron-back"
            label={t('earlier')}
            onPress={() => carousel.current?.prev({ count })}
          />
          <IconButton
            kind="overPicture"
            icon="chevron-forward"
            label={t('later')}
            onPress={() => carousel.current?.next({ count })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: space.sm },
  inset: { paddingLeft: space.lg },
  carousel: { width: '100%', height: CARD_HEIGHT },
  card: {
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.lg,
    outlineOffset: -3,
  },
  caption: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: overPicture.shade,
  },
  words: { color: overPicture.text },
  turners: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xs,
    pointerEvents: 'box-none',
  },
});
