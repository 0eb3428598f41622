import type { MediaPart } from '@keepsake/core';
import { useEffect, useState } from 'react';
import { getClient, useEngineEvent } from '../../state/engine';

export type Media =
  /** `progress` is from 0 to 1, once a download has reported any. */
  | { state: 'loading'; progress?: number }
  | { state: 'ready'; url: string }
  | { state: 'absent' }
  | { state: 'failed'; error: unknown };

/** A page that is flicked past sooner than this costs no download. */
const SETTLE_MS = 60;

let requests = 0;
// Two desktop windows share one engine, and must not end each other's requests.
const newHandle = (): string => `${Math.random().toString(36).slice(2)}-${requests++}`;

/** Keeps a part of an item open while `wanted`. Remount the component to try again. */
export function useMedia(itemId: string, part: MediaPart, wanted: boolean): Media {
  const [request, setRequest] = useState<{ handle: string; media: Media } | null>(null);

  function update(handle: string, media: Media): void {
    setRequest((now) =>
      now?.handle === handle && now.media.state === 'loading' ? { handle, media } : now,
    );
  }

  useEngineEvent('mediaProgress', ({ handle, doneBytes, totalBytes }) =>
    update(handle, { state: 'loading', progress: doneBytes / totalBytes }),
  );

  useEffect(() => {
    if (!wanted) return;
    const { media } = getClient();
    const handle = newHandle();
    const timer = setTimeout(() => {
      setRequest({ handle, media: { state: 'loading' } });
      media.open({ handle, itemId, part }).then(
        (url) => update(handle, url === null ? { state: 'absent' } : { state: 'ready', url }),
        (error: unknown) => update(handle, { state: 'failed', error }),
      );
    }, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      setRequest(null);
      // It fails only after a sign-out, which has ended every URL already.
      media.release(handle).catch(() => undefined);
    };
  }, [itemId, part, wanted]);

  return request?.media ?? { state: 'loading' };
}
