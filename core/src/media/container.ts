import {
  CustomSource,
  Input,
  LogLevel,
  Logging,
  MATROSKA,
  MP4,
  MPEG_TS,
  QTFF,
  WEBM,
} from 'mediabunny';
import type { ByteSource } from '../ports/source.ts';

// It would otherwise print a note for each kind of track that it skips.
Logging.level = LogLevel.Silent;

/** Opens a video for reading by ranges. Dispose of it afterwards. */
export function openContainer(file: ByteSource): Input {
  return new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM, MPEG_TS],
    source: new CustomSource({
      getSize: () => file.size,
      read: (start, end) => file.read(start, end - start),
      prefetchProfile: 'fileSystem',
      // A failed read ahead matters only if those bytes are asked for, and then it fails again.
      handleUnhandledError: () => undefined,
    }),
  });
}
