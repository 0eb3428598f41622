import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { damaged, runs } from '../../../testing/fuzz.ts';
import { samples } from '../../../testing/media.ts';
import { contentIdentifierIn } from './apple-maker-note.ts';
import { sourceOf, watchReads } from './bytes.ts';
import { avchdTags, aviTags } from './camcorder-tags.ts';
import { mediaFacts } from './facts.ts';
import { motionClipIn } from './motion-clip.ts';
import { dateInName } from './name-date.ts';
import { rawPreview } from './raw-preview.ts';
import { readFacts } from './read-facts.ts';
import { factsOf, jpegWith, mp4With, quarters, tiffWith } from './testing/pictures.ts';
import { wallMs } from './wall-clock.ts';

const jpeg = await jpegWith({
  IFD0: { Make: 'Apple' },
  IFD2: { DateTimeOriginal: '2021:02:03 04:05:06' },
});
const mp4 = await mp4With('2021-02-03T04:05:06Z', {
  'com.apple.quicktime.location.ISO6709': '+37.7-122.4/',
});
const raw = tiffWith(
  [
    [
      [0x112, 6],
      [0x14a, 8],
      [0x201, 8],
      [0x202, jpeg.length],
    ],
    [
      [0x111, 8],
      [0x117, 99],
    ],
  ],
  jpeg,
);
const real = samples('formats').map(
  ({ file }) => [basename(file), readFileSync(file).subarray(0, 40_000)] as const,
);

it.each([
  ['a.jpg', jpeg, 150] as const,
  ['a.mp4', mp4, 150] as const,
  ['a.nef', raw, 150] as const,
  ['a.png', await quarters().png().toBuffer(), 50] as const,
  ...real.map(([name, bytes]) => [name, bytes, 8] as const),
])('a damaged %s still gets facts that a record can hold', async (name, bytes, count) => {
  await fc.assert(
    fc.asyncProperty(damaged(bytes, Math.min(bytes.length, 4000)), async (file) => {
      mediaFacts.parse(JSON.parse(JSON.stringify(await factsOf(name, file))));
    }),
    runs(count),
  );
});

it("the search for a RAW file's preview never fails, nor reads outside the file", async () => {
  await fc.assert(
    fc.asyncProperty(damaged(raw), async (file) => {
      const preview = await rawPreview(watchReads(sourceOf(file)), 'image/x-nikon-nef', 400);
      if (preview) expect([...preview.subarray(0, 2)]).toEqual([0xff, 0xd8]);
    }),
    runs(600),
  );
});

it('the readers written here never throw', () => {
  const note = Buffer.from(
    'Apple iOS\0\0\x01MM\0\x01\0\x11\0\x02\0\0\0\x06\0\0\0\x1cABCDE\0',
    'latin1',
  );
  expect(contentIdentifierIn(note)).toBe('ABCDE');
  const avi = Buffer.from(
    `RIFF....AVI LISTavih${'\x01'.repeat(60)}IDIT....Mon Sep 10 20:52:00 2012`,
  );
  const stream = real.find(([name]) => name.endsWith('.mts'))?.[1].subarray(0, 4000) ?? avi;
  const cases: [(bytes: Uint8Array) => unknown, Uint8Array][] = [
    [contentIdentifierIn, note],
    [aviTags, avi],
    [avchdTags, stream],
    [motionClipIn, Buffer.concat([jpeg.subarray(0, 40), mp4])],
  ];
  for (const [read, bytes] of cases)
    fc.assert(
      fc.property(damaged(bytes), (file) => void read(file)),
      runs(500),
    );
});

it('any name gives a day that exists, or none', async () => {
  const part = fc.oneof(
    fc.constantFrom(
      '2024',
      '1999',
      '02',
      '12',
      '30',
      '31',
      '24',
      '60',
      '-',
      '_',
      '.',
      ' at ',
      'PM',
    ),
    fc.string(),
  );
  await fc.assert(
    fc.property(fc.array(part, { size: 'medium' }), (parts) => {
      const local = dateInName(parts.join(''))?.local;
      if (local) expect(new Date(wallMs(local)).toISOString()).toBe(`${local}.000Z`);
    }),
    runs(2000),
  );
});

// A record that its own schema refuses would be backed up, and then unreadable on every other device.
it('whatever a device or an import says of a file, its facts can be read back', async () => {
  const number = fc.oneof(fc.double(), fc.integer({ min: -200, max: 200 }), fc.maxSafeInteger());
  const offset = fc.oneof(fc.string(), fc.stringMatching(/^[+-]\d\d:\d\d$/));
  const local = fc.oneof(
    fc.string(),
    fc.stringMatching(/^(20\d\d|\d{4})-[01]\d-[0-3]\dT\d\d:\d\d:\d\d$/),
  );
  const taken = fc.record({ local, offset }, { requiredKeys: ['local'] });
  const hints = fc.record(
    { takenAt: number, lat: number, lng: number, taken },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(hints, number, async (hints, modifiedAt) => {
      const facts = await readFacts(
        { ...sourceOf(new Uint8Array(9)), name: 'a.jpg', modifiedAt },
        hints,
      );
      mediaFacts.parse(JSON.parse(JSON.stringify(facts)));
    }),
    runs(300),
  );
});
