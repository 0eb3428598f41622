import { expect, it } from 'vitest';
import type { CaptureTime, MediaFacts } from './facts.ts';
import { couldBeLiveHalf, isLivePair, type NamedMedia } from './live-pair.ts';

type Change = Partial<Omit<MediaFacts, 'taken'>> & { name?: string; taken?: Partial<CaptureTime> };

function half(name: string, facts: object, { taken, name: renamed, ...change }: Change) {
  const time = { local: '2024-02-03T20:47:00', source: 'tag', ...taken };
  return { name: renamed ?? name, facts: { ...facts, ...change, taken: time } } as NamedMedia;
}
const still = (change: Change = {}) =>
  half('IMG_1.HEIC', { kind: 'image', mime: 'image/heic' }, change);
const clip = (change: Change = {}) =>
  half('img_1.mov', { kind: 'video', mime: 'video/quicktime', durationSeconds: 3 }, change);

it.each([
  [
    'one identifier, whatever the names and times',
    still({ liveId: 'A', name: 'x.jpg' }),
    clip({ liveId: 'A', taken: { local: '2020-01-01T00:00:00' } }),
  ],
  ['one name and time', still(), clip({ taken: { local: '2024-02-03T20:46:58' } })],
  ['one name and time, where only one half kept its identifier', still({ liveId: 'A' }), clip()],
  [
    'one name and moment, on different walls',
    still({ taken: { offset: '-08:00' } }),
    clip({ taken: { local: '2024-02-04T05:47:01', offset: '+01:00' } }),
  ],
  [
    "one name and time, but for the clip's guessed zone",
    still(),
    clip({ taken: { local: '2024-02-04T04:47:01', offset: '+00:00', zoneGuessed: true } }),
  ],
])('pairs by %s', (_, a, b) => {
  expect([isLivePair(a, b), isLivePair(b, a)]).toEqual([true, true]);
  expect([couldBeLiveHalf(a.facts), couldBeLiveHalf(b.facts)]).toEqual([true, true]);
});

it.each([
  ['different identifiers', still({ liveId: 'A' }), clip({ liveId: 'B' })],
  ['one name, a minute apart', still(), clip({ taken: { local: '2024-02-03T20:48:00' } })],
  ['one name, a known hour apart', still(), clip({ taken: { local: '2024-02-03T21:47:00' } })],
  [
    'one name and only a file time',
    still({ taken: { source: 'file' } }),
    clip({ taken: { source: 'file' } }),
  ],
  [
    'one name that holds the time',
    still({ taken: { source: 'name' } }),
    clip({ taken: { source: 'name' } }),
  ],
  ['one time and different names', still(), clip({ name: 'IMG_2.mov' })],
  ['a long video and its poster', still(), clip({ durationSeconds: 95 })],
  ['two stills', still({ liveId: 'A' }), still({ liveId: 'A' })],
])('does not pair %s', (_, a, b) => {
  expect([isLivePair(a, b), isLivePair(b, a)]).toEqual([false, false]);
});
