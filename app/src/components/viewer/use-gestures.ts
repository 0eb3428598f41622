import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  AT_REST,
  doubleTapScale,
  scaledAbout,
  settled,
  slack,
  swipeDirection,
  type Point,
} from './geometry';
import type { Zoom } from './use-zoom';

export const TURN = { duration: 240 };
const TURN_PAST = 0.25;
const LEAVE_PAST = 110;
const HOLD_MS = 280;
/** How much of a drag shows where there is nothing to drag to. */
const RESISTANCE = 0.3;
const ZOOMED = 1.01;
const SMALLEST = 0.6;

export interface GestureHandlers {
  move(by: 1 | -1): void;
  onTap(): void;
  onHold(held: boolean): void;
  onSwipeDown(): void;
  onSwipeUp(): void;
}

interface Options extends GestureHandlers {
  zoom: Zoom;
  /** The pager's position in pages, and the page that it should rest on. */
  scroll: SharedValue<number>;
  step: number;
  hasPrevious: boolean;
  hasNext: boolean;
}

/** One drag pans a zoomed picture, turns the page, closes the viewer or opens the info. */
export function useGestures(options: Options): ComposedGesture {
  const { scroll, step, hasPrevious, hasNext, move, onTap, onHold, onSwipeDown, onSwipeUp } =
    options;
  const { scale, x, y, picture, frame, pose, jumpTo, glideTo } = options.zoom;
  const dragging = useSharedValue<'picture' | 'pages' | 'away'>('pages');
  const pinching = useSharedValue(false);
  const origin = useSharedValue<Point>(AT_REST);
  const focus = useSharedValue<Point>(AT_REST);

  const pan = usePanGesture({
    minDistance: 8,
    averageTouches: true,
    onBegin: (touch) => {
      'worklet';
      origin.set({ x: touch.x, y: touch.y });
    },
    onActivate: ({ x: atX, y: atY, numberOfPointers }) => {
      'worklet';
      // The translation starts from zero here, so the way that the finger took is measured apart.
      const isSideways = Math.abs(atX - origin.get().x) >= Math.abs(atY - origin.get().y);
      if (scale.get() > ZOOMED || numberOfPointers > 1) dragging.set('picture');
      else dragging.set(isSideways ? 'pages' : 'away');
    },
    onUpdate: ({ changeX, changeY, translationX, translationY }) => {
      'worklet';
      if (dragging.get() === 'picture') {
        const room = slack(scale.get(), picture, frame);
        const give = (at: number, most: number): number =>
          pinching.get() || Math.abs(at) < most ? 1 : RESISTANCE;
        x.set(x.get() + changeX * give(x.get(), room.x));
        y.set(y.get() + changeY * give(y.get(), room.y));
      } else if (dragging.get() === 'pages') {
        const isOpen = translationX < 0 ? hasNext : hasPrevious;
        scroll.set(step - (translationX / frame.width) * (isOpen ? 1 : RESISTANCE));
      } else {
        const fall = Math.max(0, translationY) / frame.height;
        jumpTo({
          scale: 1 - fall / 2,
          x: translationX * fall,
          y: translationY * (fall > 0 ? 1 : RESISTANCE),
        });
      }
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
      'worklet';
      if (dragging.get() === 'picture') {
        const from = pose();
        const to = settled(from, focus.get(), picture, frame);
        if (pinching.get()) return;
        if (to.scale !== from.scale) return glideTo(to);
        const room = slack(to.scale, picture, frame);
        const coast = (at: number, end: number, velocity: number, most: number): number =>
          at === end && most > 0
            ? withDecay({ velocity, clamp: [-most, most] })
            : withTiming(end, TURN);
        x.set(coast(from.x, to.x, velocityX, room.x));
        y.set(coast(from.y, to.y, velocityY, room.y));
      } else if (dragging.get() === 'pages') {
        const way = canceled
          ? 0
          : swipeDirection(translationX, velocityX, Math.min(160, frame.width * TURN_PAST));
        const by = way < 0 && hasNext ? 1 : way > 0 && hasPrevious ? -1 : 0;
        scroll.set(withTiming(step + by, TURN));
        if (by !== 0) scheduleOnRN(move, by);
      } else {
        const way = canceled ? 0 : swipeDirection(translationY, velocityY, LEAVE_PAST);
        if (way > 0) return scheduleOnRN(onSwipeDown);
        glideTo(AT_REST);
        if (way < 0) scheduleOnRN(onSwipeUp);
      }
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      'worklet';
      pinching.set(true);
      dragging.set('picture');
      scroll.set(withTiming(step, TURN));
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const about = { x: focalX - frame.width / 2, y: focalY - frame.height / 2 };
      focus.set(about);
      jumpTo(scaledAbout(pose(), Math.max(SMALLEST, scale.get() * scaleChange), about));
    },
    onDeactivate: () => {
      'worklet';
      pinching.set(false);
      glideTo(settled(pose(), focus.get(), picture, frame));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 24,
    onActivate: (tap) => {
      'worklet';
      if (scale.get() > ZOOMED) return glideTo(AT_REST);
      const about = { x: tap.x - frame.width / 2, y: tap.y - frame.height / 2 };
      glideTo(
        settled(scaledAbout(AT_REST, doubleTapScale(picture, frame), about), about, picture, frame),
      );
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 8,
    maxDuration: HOLD_MS,
    onActivate: () => onTap(),
  });
  const hold = useLongPressGesture({
    runOnJS: true,
    minDuration: HOLD_MS,
    onActivate: () => onHold(true),
    onDeactivate: () => onHold(false),
  });

  // A hold goes beside the others, so that a finger which rests first can still drag.
  return useSimultaneousGestures(
    hold,
    useCompetingGestures(useSimultaneousGestures(pan, pinch), useExclusiveGestures(doubleTap, tap)),
  );
}
