import type { VideoPlayer, VideoView } from 'expo-video';

const elementOf = (view: VideoView | null): HTMLVideoElement | null =>
  view?.nativeRef.current ?? null;

/** A browser may refuse to play before the first click, and expo-video lets that refusal escape. */
export function startPlaying(_player: VideoPlayer, view: VideoView | null): void {
  elementOf(view)
    ?.play()
    .catch(() => undefined);
}

/** A browser without the video's codec plays its sound over nothing, and reports no error. */
export function hasPicture(view: VideoView | null): boolean {
  return elementOf(view)?.videoWidth !== 0;
}
