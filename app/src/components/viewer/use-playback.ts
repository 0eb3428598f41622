import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { shallow } from 'zustand/shallow';
import { hasPicture, startPlaying } from './player-quirks';

const TICK_MS = 80;
const END_SECONDS = 0.05;

/** What the bars and the keyboard can do with the video on show. */
export interface Playback {
  kind: 'video' | 'live';
  player: VideoPlayer;
  play(): void;
  pause(): void;
  toggle(): void;
}

/** `unplayable` is about the format. `stopped` is a failure after the video had begun. */
export type PlayerState = 'loading' | 'ready' | 'unplayable' | 'stopped';

export function usePlayback(
  url: string,
  kind: Playback['kind'],
): { playback: Playback; state: PlayerState; view: RefObject<VideoView | null> } {
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(url);
  const [state, setState] = useState<PlayerState>('loading');

  useEffect(() => {
    function follow({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status === 'readyToPlay') setState(hasPicture(view.current) ? 'ready' : 'unplayable');
      if (status === 'error') setState((before) => (before === 'ready' ? 'stopped' : 'unplayable'));
    }
    follow(player);
    const subscription = player.addListener('statusChange', follow);
    return () => subscription.remove();
  }, [player]);

  const playback = useMemo((): Playback => {
    function play(): void {
      const isOver = player.currentTime >= player.duration - END_SECONDS;
      if (kind === 'live' || isOver) player.currentTime = 0;
      startPlaying(player, view.current);
    }
    const pause = (): void => player.pause();
    return { kind, player, play, pause, toggle: () => (player.playing ? pause() : play()) };
  }, [kind, player]);

  return { playback, state, view };
}

export type Reading = Pick<VideoPlayer, 'currentTime' | 'duration' | 'playing' | 'muted'>;

function readingOf({ currentTime, duration, playing, muted }: VideoPlayer): Reading {
  return { currentTime, duration: Number.isFinite(duration) ? duration : 0, playing, muted };
}

/** Asks the player again and again, since it may start before anyone can listen to it. */
export function useReading(player: VideoPlayer): Reading {
  const [reading, setReading] = useState(() => readingOf(player));
  useEffect(() => {
    const timer = setInterval(() => {
      try {
        const now = readingOf(player);
        setReading((before) => (shallow(before, now) ? before : now));
      } catch {
        // A native player is released a moment before the controls that show it unmount.
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [player]);
  return reading;
}
