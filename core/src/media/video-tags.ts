import type { Input } from 'mediabunny';
import type { ByteSource } from '../ports/source.ts';
import { avchdTags, aviTags } from './camcorder-tags.ts';
import { openContainer } from './container.ts';
import type { Tags } from './tags.ts';

const APPLE = 'com.apple.quicktime.';
const ISO_6709 = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)(?:[+/-]|$)/;

async function descriptiveTags(input: Input): Promise<Tags> {
  const { raw = {}, creationTime, description } = await input.getMetadataTags();
  const text = (...keys: string[]): string | undefined =>
    keys.map((key) => raw[key]).find((value) => typeof value === 'string');
  const place = ISO_6709.exec(
    text(`${APPLE}location.ISO6709`, '©xyz', 'location', 'LOCATION') ?? '',
  );
  // `©day` is as often a bare year, or UTC, which says nothing about the wall clock.
  const day = text('©day', 'date');
  return {
    dates: [text(`${APPLE}creationdate`), day && /T.*[+-]\d\d:?\d\d$/.test(day) ? day : undefined],
    createdAt: creationTime?.getTime(),
    offset: text('com.samsung.android.utc_offset'),
    lat: place ? Number(place[1]) : undefined,
    lng: place ? Number(place[2]) : undefined,
    make: text(`${APPLE}make`, 'com.android.manufacturer', '©mak'),
    model: text(`${APPLE}model`, 'com.android.model', '©mod'),
    liveId: text(`${APPLE}content.identifier`),
    caption: description,
  };
}

async function pictureSize(input: Input): Promise<Tags> {
  const track = await input.getPrimaryVideoTrack();
  return { width: await track?.getDisplayWidth(), height: await track?.getDisplayHeight() };
}

async function duration(input: Input): Promise<Tags> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return {};
  const stated = await track.getDurationFromMetadata();
  const durationSeconds =
    stated ?? (await track.computeDuration()) - (await track.getFirstTimestamp());
  return { durationSeconds };
}

/** Keeps whatever can be read of a video that is partly malformed. */
export async function videoTags(file: ByteSource, head: Uint8Array, mime: string): Promise<Tags> {
  if (mime === 'video/x-msvideo') return aviTags(head);
  const input = openContainer(file);
  try {
    const tags: Tags = {};
    for (const read of [descriptiveTags, pictureSize, duration]) {
      Object.assign(tags, await read(input).catch(() => null));
    }
    return mime === 'video/m2ts' ? { ...tags, ...avchdTags(head) } : tags;
  } finally {
    input.dispose();
  }
}
