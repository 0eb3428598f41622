import type { VideoPlayer, VideoView } from 'expo-video';

export function startPlaying(player: VideoPlayer, _view: VideoView | null): void {
  player.play();
}

/** A phone's player reports a picture that it cannot decode as an error. */
export function hasPicture(_view: VideoView | null): boolean {
  return true;
}
