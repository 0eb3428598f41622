import type { Tile } from '@keepsake/core';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { space } from '../../theme';
import { TURN, useGestures, type GestureHandlers } from './use-gestures';
import type { Zoom } from './use-zoom';

interface Props extends GestureHandlers {
  previous: Tile | undefined;
  current: Tile;
  next: Tile | undefined;
  step: number;
  label: string;
  zoom: Zoom;
  renderPage(tile: Tile, active: boolean): ReactNode;
}

/** Three pages on an endless strip. Each keeps its place, so turning one never redraws another. */
export function Pager({
  previous,
  current,
  next,
  label,
  renderPage,
  ...rest
}: Props): ReactElement {
  const { t } = useTranslation('viewer');
  const { step, zoom, move } = rest;
  const { width } = zoom.frame;
  const pitch = width + space.lg;
  const scroll = useSharedValue(step);
  const gesture = useGestures({ ...rest, scroll, hasPrevious: !!previous, hasNext: !!next });
  const strip = useAnimatedStyle(() => ({ transform: [{ translateX: -scroll.get() * pitch }] }));

  useEffect(() => {
    // A key that is held down turns pages faster than they can glide.
    if (Math.abs(scroll.get() - step) > 1.1) scroll.set(step);
    else scroll.set(withTiming(step, TURN));
  }, [scroll, step]);

  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View
        collapsable={false}
        role="group"
        aria-label={label}
        accessibilityActions={[
          { name: 'next', label: t('next') },
          { name: 'previous', label: t('previous') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          move(nativeEvent.actionName === 'next' ? 1 : -1)
        }
        style={styles.window}
      >
        <Animated.View style={[StyleSheet.absoluteFill, strip]}>
          {[previous, current, next].map(
            (tile, place) =>
              tile && (
                <View
                  key={tile.id}
                  aria-hidden={tile !== current}
                  style={[styles.page, { width, left: (step + place - 1) * pitch }]}
                >
                  {renderPage(tile, tile === current)}
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
