import { useLayoutEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { AT_REST, scaledAbout, settled, type Point, type Pose, type Size } from './geometry';

const GLIDE = { duration: 220 };

export interface Zoom {
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  picture: Size;
  frame: Size;
  /** These three also run on the interface's thread. */
  pose(): Pose;
  jumpTo(pose: Pose): void;
  glideTo(pose: Pose): void;
  /** With a focus it follows a wheel at once. Without, it glides about the middle. */
  zoomBy(factor: number, focus?: Point): void;
}

/** The zoom of the picture on show. It starts afresh for each `pageId`, and when the screen turns. */
export function useZoom(
  pageId: string | undefined,
  size: { width: number | null; height: number | null } | undefined,
): Zoom {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const moves = useMemo(
    () => ({
      pose: (): Pose => {
        'worklet';
        return { scale: scale.get(), x: x.get(), y: y.get() };
      },
      jumpTo: (pose: Pose): void => {
        'worklet';
        scale.set(pose.scale);
        x.set(pose.x);
        y.set(pose.y);
      },
      glideTo: (pose: Pose): void => {
        'worklet';
        scale.set(withTiming(pose.scale, GLIDE));
        x.set(withTiming(pose.x, GLIDE));
        y.set(withTiming(pose.y, GLIDE));
      },
    }),
    [scale, x, y],
  );
  useLayoutEffect(() => moves.jumpTo(AT_REST), [moves, pageId, width, height]);

  const frame = { width, height };
  const picture = size?.width && size.height ? { width: size.width, height: size.height } : frame;

  function zoomBy(factor: number, focus?: Point): void {
    const about = focus ?? AT_REST;
    const from = moves.pose();
    const to = settled(
      scaledAbout(from, Math.max(1, from.scale * factor), about),
      about,
      picture,
      frame,
    );
    (focus ? moves.jumpTo : moves.glideTo)(to);
  }

  return { scale, x, y, picture, frame, ...moves, zoomBy };
}
