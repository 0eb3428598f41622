import { afterEach, describe, expect, it, vi } from 'vitest';
import { dateInName } from './name-date.ts';
import { NOW, factsOf, jpegWith, mp4With, quarters } from './testing/pictures.ts';

const AUCKLAND = 'Pacific/Auckland';
const LOS_ANGELES = 'America/Los_Angeles';
const deviceIn = (zone: string) => vi.stubEnv('TZ', zone);
afterEach(() => void vi.unstubAllEnvs());

const untagged = await quarters().jpeg().toBuffer();
const shotAt = (DateTimeOriginal: string, more = {}) =>
  jpegWith({ IFD2: { DateTimeOriginal, ...more } });
const takenOf = async (...file: Parameters<typeof factsOf>) => (await factsOf(...file))!.taken;

describe('a photo', () => {
  it.each([AUCKLAND, LOS_ANGELES])(
    'with no offset keeps its wall-clock time in %s',
    async (zone) => {
      deviceIn(zone);
      expect(await takenOf('a.jpg', await shotAt('2022:10:02 23:30:00'))).toEqual({
        local: '2022-10-02T23:30:00',
        source: 'tag',
      });
    },
  );

  it('keeps its own offset, and not that of a later edit', async () => {
    const own = await shotAt('2022:10:02 23:30:00', { OffsetTimeOriginal: '+05:45' });
    expect(await takenOf('a.jpg', own)).toMatchObject({
      local: '2022-10-02T23:30:00',
      offset: '+05:45',
    });
    const edited = await jpegWith({
      IFD0: { DateTime: '2023:01:01 09:00:00' },
      IFD2: { DateTimeOriginal: '2022:10:02 23:30:00', OffsetTime: '-08:00' },
    });
    expect((await takenOf('a.jpg', edited)).offset).toBeUndefined();
  });

  it.each([
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '1970:01:01 00:00:07',
    '2023:02:30 10:00:00',
    '2091:05:05 10:00:00',
  ])('dated "%s" falls to the next source', async (date) => {
    expect(await takenOf('IMG_20200304_050607.jpg', await shotAt(date))).toEqual({
      local: '2020-03-04T05:06:07',
      source: 'name',
    });
  });

  it('that was scanned keeps a date from before computers', async () => {
    expect((await takenOf('a.jpg', await shotAt('1931:07:14 12:00:00'))).local).toBe(
      '1931-07-14T12:00:00',
    );
  });

  it('with a date only in its XMP gets that date', async () => {
    const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" photoshop:DateCreated="2018-03-04T05:06:07+01:00"/></rdf:RDF></x:xmpmeta>`;
    const png = await quarters().png().toBuffer();
    const chunk = Buffer.from(`sizeiTXtXML:com.adobe.xmp\0\0\0\0\0${xmp}crc!`);
    chunk.writeUInt32BE(chunk.length - 12);
    const files = {
      jpeg: await quarters().withXmp(xmp).jpeg().toBuffer(),
      webp: await quarters().withXmp(xmp).webp().toBuffer(),
      png: Buffer.concat([png.subarray(0, -12), chunk, png.subarray(-12)]),
    };
    for (const [format, bytes] of Object.entries(files)) {
      expect(await takenOf(`a.${format}`, bytes), format).toEqual({
        local: '2018-03-04T05:06:07',
        offset: '+01:00',
        source: 'tag',
      });
    }
  });

  it('trusts its tag, then the library, then its name, then its file', async () => {
    deviceIn('UTC');
    const [name, modified] = ['IMG-20240203-WA0001.jpg', Date.parse('2025-05-05T05:05:05Z')];
    const hints = { takenAt: Date.parse('2023-03-03T03:03:03Z') };
    const found = [
      await takenOf(name, await shotAt('2022:02:02 02:02:02'), modified, hints),
      await takenOf(name, untagged, modified, hints),
      await takenOf(name, untagged, modified, { takenAt: 0 }),
      await takenOf('a.jpg', untagged, modified),
      await takenOf('a.jpg', untagged, Number.NaN),
    ];
    expect(found.map(({ source, local }) => `${source} ${local}`)).toEqual([
      'tag 2022-02-02T02:02:02',
      'library 2023-03-03T03:03:03',
      'name 2024-02-03T12:00:00',
      'file 2025-05-05T05:05:05',
      'file 2026-06-01T12:00:00',
    ]);
  });

  it('keeps the wall-clock time that another library settled', async () => {
    deviceIn(AUCKLAND);
    const taken = { local: '2020-01-01T23:00:00', offset: '-08:00' };
    expect(await takenOf('a.jpg', untagged, NOW, { taken, takenAt: NOW })).toEqual({
      ...taken,
      source: 'library',
    });
  });
});

describe('a video shot at 20:47 in UTC-8', () => {
  const UTC = '2024-02-04T04:47:00Z';
  const WALL = { local: '2024-02-03T20:47:00', offset: '-08:00', source: 'tag' };

  it.each([
    ['a zoned tag', 'a.mp4', { 'com.apple.quicktime.creationdate': '2024-02-03T20:47:00-0800' }],
    ["Samsung's offset", 'a.mp4', { 'com.samsung.android.utc_offset': '-0800' }],
    ['its place', 'a.mp4', { 'com.apple.quicktime.location.ISO6709': '+37.7749-122.4194/' }],
    ['the time in its name', 'VID_20240203_204657.mp4', {}],
  ])('shows 20:47 by %s, wherever it is backed up', async (_, name, tags) => {
    deviceIn(AUCKLAND);
    expect(await takenOf(name, await mp4With(UTC, tags))).toEqual(WALL);
  });

  it("is put in the device's zone when nothing better is known, and says so", async () => {
    deviceIn(LOS_ANGELES);
    expect(await takenOf('a.mp4', await mp4With(UTC))).toEqual({ ...WALL, zoneGuessed: true });
  });

  it('is not shifted when the camera wrote its wall clock where UTC belongs', async () => {
    deviceIn(LOS_ANGELES);
    const video = await mp4With('2024-02-03T20:47:00Z');
    expect(await takenOf('MVI_1.mp4', video, Date.parse(UTC) + 4000)).toEqual({
      local: WALL.local,
      source: 'tag',
    });
  });

  it('with a creation time of zero falls to the next source', async () => {
    expect(await takenOf('VID_20240203_204700.mp4', await mp4With(null))).toEqual({
      local: WALL.local,
      source: 'name',
    });
  });

  it('named by a Pixel in UTC is moved to the wall clock', async () => {
    deviceIn(LOS_ANGELES);
    expect((await takenOf('PXL_20240204_044700123.mp4', await mp4With(null))).local).toBe(
      WALL.local,
    );
  });
});

it.each([
  ['IMG-20240203-WA0001.jpg', '2024-02-03T12:00:00'],
  ['Screenshot_20190919-053857.png', '2019-09-19T05:38:57'],
  ['Screenshot 2019-05-21 at 10.45.52.png', '2019-05-21T10:45:52'],
  ['Screenshot 2024-01-05 at 3.04.05\u202fPM.png', '2024-01-05T15:04:05'],
  ['WhatsApp Image 2021-12-31 at 12.10.00 AM.jpeg', '2021-12-31T00:10:00'],
  ['Bildschirmfoto 2020-06-07 um 08.09.10.png', '2020-06-07T08:09:10'],
  ['signal-2022-08-09-101112.jpg', '2022-08-09T10:11:12'],
  ['photo_2023-01-02_03-04-05.jpg', '2023-01-02T03:04:05'],
  ['DJI_20230405060708_0001_D.JPG', '2023-04-05T06:07:08'],
  ['2016-11-12 party 993000.jpg', '2016-11-12T12:00:00'],
  ['IMG_20230230_101010.jpg', undefined],
  ['received_1020190919553857.jpeg', undefined],
  ['20190919553857123456_n.jpg', undefined],
  ['a20190919f53857c2e4b8d0a1c3e5f70.jpg', undefined],
  ['IMG_2019.JPG', undefined],
])('the name %s gives %s', (name, local) => {
  expect(dateInName(name)?.local).toBe(local);
});
