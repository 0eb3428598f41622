import { KeepsakeError } from '@keepsake/core';
import { isRaw, kindOfMime } from '@keepsake/core/media/kinds';
import { browsersDraw } from '@keepsake/core/previews/limits';
import { piecesOf } from '@keepsake/core/previews/decodable';
import type { MediaUrl, PicturePort } from '@keepsake/core/previews/port';
import type { HostTools } from '../host-tools';
import { proxy } from '../rpc';
import { Decoders } from './decoders';

/** Without a service worker a video is decrypted whole, which only a short one is worth. */
const MAX_WHOLE_VIDEO_BYTES = 512 * 1024 * 1024;

export function createPictures({ files }: Pick<HostTools, 'files'>): PicturePort {
  const decoders = new Decoders();
  const releases = new Set<() => void>();

  function track(url: string, revoke: () => void): MediaUrl {
    const release = (): void => {
      releases.delete(release);
      revoke();
    };
    releases.add(release);
    return { url, release };
  }

  /** `type` decides how a tab would render the URL, so it is never one that can hold a script. */
  function showBlob(parts: (Uint8Array | Blob)[], type: string): MediaUrl {
    const url = URL.createObjectURL(new Blob(parts as BlobPart[], { type }));
    return track(url, () => URL.revokeObjectURL(url));
  }

  return {
    atOnce: 2,
    decoders: async () => `web-1 ${navigator.userAgent}`,

    async thumbnail({ source, mime }, signal) {
      if (isRaw(mime)) throw new KeepsakeError('unsupported');
      if (kindOfMime(mime) === 'video') {
        const read = proxy((offset: number, length: number) => source.read(offset, length));
        return decoders.run(signal, (decoder) => decoder.videoThumbnail(source.size, read));
      }
      const bytes = await source.read(0, source.size);
      return decoders.run(signal, (decoder) => decoder.stillThumbnail(bytes, mime));
    },

    showThumbnail: async (jpeg) => showBlob([jpeg], 'image/jpeg'),

    async showStill({ source, mime }, { signal }) {
      const bytes = await source.read(0, source.size);
      if (browsersDraw(mime)) return showBlob([bytes], mime);
      const jpeg = await decoders.run(signal, (decoder) => decoder.convert(bytes, mime));
      return showBlob([jpeg], 'image/jpeg');
    },

    async showVideo({ source, mime }, options) {
      // Browsers that play QuickTime's content refuse its name.
      const type = /webm|matroska/.test(mime) ? 'video/webm' : 'video/mp4';
      const read = source.read.bind(source);
      const served = await files.serve({ size: source.size, read, mime: type, name: 'video' });
      if (served) return track(served.url, () => served.revoke());
      if (source.size > MAX_WHOLE_VIDEO_BYTES) throw new KeepsakeError('unsupported');
      const parts: Blob[] = [];
      for await (const piece of piecesOf(source, options))
        parts.push(new Blob([piece as BlobPart]));
      return showBlob(parts, type);
    },

    async sweep() {
      for (const release of releases) release();
      decoders.endIdle();
    },
  };
}
