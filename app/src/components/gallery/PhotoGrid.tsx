import type { DayCount } from '@keepsake/core';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { layOut, measureGrid } from '../../lib/library/grid-layout';
import { usePreferences, zoomGrid } from '../../state/preferences';
import { space, useIsWide } from '../../theme';
import { DateScrubber, SCRUBBER_WIDTH, type ScrubberHandle } from './DateScrubber';
import { GridContext, type Grid } from './grid-context';
import { RowList, type Bookmark, type RowListHandle } from './RowList';

const SCREENS_WORTH_SCRUBBING = 2;
const PINCH_STEP = 1.15;

interface Props extends Omit<Grid, 'metrics'> {
  days: DayCount[];
  /** Scrolls with the grid, above its first day. */
  header?: ReactElement;
}

/** Any view's items by day. Of the items themselves, it reads only those near the screen. */
export function PhotoGrid({ view, days, header, selection, onOpen }: Props): ReactElement {
  const wide = useIsWide();
  const window = useWindowDimensions();
  const { fontScale } = window;
  const zoom = usePreferences((preferences) => preferences.gridZoom);
  // On a phone the grid is as wide as the window, so it need not wait to be measured.
  const [frame, setFrame] = useState({ width: wide ? 0 : window.width, height: window.height });
  const list = useRef<RowListHandle>(null);
  const scrubber = useRef<ScrubberHandle>(null);
  const bookmark = useRef<Bookmark | null>(null);
  // A browser takes a covered screen out of the layout, where FlashList would measure rows as empty.
  const laidOut = (useIsFocused() || Platform.OS !== 'web') && frame.width > 0;

  const width = frame.width - (wide ? space.lg + SCRUBBER_WIDTH : 0);
  const metrics = useMemo(
    () => measureGrid(Math.max(width, 1), zoom, fontScale),
    [width, zoom, fontScale],
  );
  const layout = useMemo(() => layOut(width > 0 ? days : [], metrics), [days, metrics, width]);
  const grid = useMemo(
    () => ({ view, metrics, selection, onOpen }),
    [view, metrics, selection, onOpen],
  );
  const scrubs = layout.height > frame.height * SCREENS_WORTH_SCRUBBING;

  const scale = useSharedValue(1);
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: (event) => scale.set(Math.min(1.4, Math.max(0.75, event.scale))),
    onDeactivate: () => {
      if (scale.get() > PINCH_STEP) zoomGrid(1);
      if (scale.get() < 1 / PINCH_STEP) zoomGrid(-1);
      // At once, since the new rows are measured on screen.
      scale.set(1);
    },
  });

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout: box } }) =>
        box.width > 0 && setFrame({ width: box.width, height: box.height })
      }
    >
      <GestureDetector gesture={pinch} touchAction="pan-y">
        <Animated.View collapsable={false} style={[styles.fill, wide && styles.inset, scaled]}>
          {laidOut && (
            <GridContext value={grid}>
              <RowList
                key={`${metrics.columns} ${metrics.rowHeight} ${metrics.headingHeight}`}
                ref={list}
                rows={layout.rows}
                header={header}
                bookmark={bookmark}
                showsScrollBar={!scrubs}
                onTopRow={(row) => scrubber.current?.follow(row)}
              />
            </GridContext>
          )}
        </Animated.View>
      </GestureDetector>
      {laidOut && scrubs && (
        <DateScrubber
          ref={scrubber}
          layout={layout}
          height={frame.height}
          docked={wide}
          onJump={(row) => list.current?.jumpTo(row)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  inset: { paddingLeft: space.lg },
});
