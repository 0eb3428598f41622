import { KeepsakeError } from '@keepsake/core';
import { sourceOf } from '@keepsake/core/media/bytes';
import { kindOfMime } from '@keepsake/core/media/kinds';
import type { PicturePort } from '@keepsake/core/previews/port';
import { Platform } from 'react-native';
import { isDiskFull } from '../storage';
import { fileOf, sweepDecrypted } from './decrypted-files';
import { thumbnailOf } from './thumbnail';

/** The system decodes only whole files, so a longer video waits for a device that has it. */
const MAX_FETCHED_VIDEO_BYTES = 64 * 1024 * 1024;

export function createPictures(): PicturePort {
  const quietly = { signal: new AbortController().signal, onProgress: () => undefined };
  return {
    atOnce: 2,
    decoders: async () => `phone-1 ${Platform.OS} ${Platform.Version}`,

    async thumbnail(input, signal) {
      const kind = kindOfMime(input.mime);
      if (kind === 'video' && !input.uri && input.source.size > MAX_FETCHED_VIDEO_BYTES) {
        throw new KeepsakeError('unsupported');
      }
      const file = await fileOf(input, { ...quietly, signal });
      try {
        return await thumbnailOf(file.url, kind);
      } catch (cause) {
        throw new KeepsakeError(isDiskFull(cause) ? 'disk_full' : 'unsupported', {}, { cause });
      } finally {
        file.release();
      }
    },

    showThumbnail: (jpeg) => fileOf({ source: sourceOf(jpeg), mime: 'image/jpeg' }, quietly),
    showStill: fileOf,
    showVideo: fileOf,
    sweep: async () => sweepDecrypted(),
  };
}
