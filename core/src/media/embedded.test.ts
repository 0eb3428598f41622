import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { noise } from '../../../testing/files.ts';
import { sourceOf } from './bytes.ts';
import { motionClipIn } from './motion-clip.ts';
import { rawPreview } from './raw-preview.ts';
import { UPRIGHT, mp4With, quarters, quartersIn, storedAs, tiffWith } from './testing/pictures.ts';

const NEF = 'image/x-nikon-nef';
const jpegOf = (side: number) =>
  quarters(side * 2, side)
    .jpeg()
    .toBuffer();

describe("a RAW file's preview", () => {
  it('is the smallest that is large enough, or else the largest', async () => {
    const jpegs = await Promise.all([600, 60, 420].map(jpegOf));
    const starts = jpegs.map((_, index) => 8 + Buffer.concat(jpegs.slice(0, index)).length);
    const raw = tiffWith(
      jpegs.map((jpeg, index) => [
        [0x201, starts[index]!],
        [0x202, jpeg.length],
      ]),
      Buffer.concat(jpegs),
    );
    const sideFor = async (wanted: number) =>
      (await sharp((await rawPreview(sourceOf(raw), NEF, wanted))!).metadata()).height;
    expect([await sideFor(400), await sideFor(Infinity)]).toEqual([420, 600]);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])("takes the RAW file's orientation %i", async (orientation) => {
    const jpeg = await (
      await storedAs(orientation)
    )
      .withExif({ IFD0: { Make: 'Any' } })
      .jpeg()
      .toBuffer();
    const raw = tiffWith(
      [
        [
          [0x112, orientation],
          [0x201, 8],
          [0x202, jpeg.length],
        ],
      ],
      jpeg,
    );
    const preview = (await rawPreview(sourceOf(raw), NEF, 400))!;
    expect(await quartersIn(sharp(preview, { autoOrient: true }))).toBe(UPRIGHT);
  });

  it('is found where no directory states it', async () => {
    const raw = Buffer.concat([noise(1, 50_000), await jpegOf(60), await jpegOf(420), noise(2)]);
    const preview = (await rawPreview(sourceOf(raw), 'image/x-canon-cr3', 400))!;
    expect((await sharp(preview).metadata()).height).toBe(420);
  });

  it('is never sensor data that happens to be stored as JPEG', async () => {
    const jpeg = await jpegOf(420);
    const raw = tiffWith(
      [
        [
          [0x106, 34892],
          [0x111, 8],
          [0x117, jpeg.length],
        ],
      ],
      jpeg,
    );
    expect(await rawPreview(sourceOf(raw), 'image/x-adobe-dng', 400)).toBeNull();
  });
});

it("a motion photo gives its clip exactly, without the maker's trailer", async () => {
  const [still, clip] = [await jpegOf(60), await mp4With(null)];
  const photo = Buffer.concat([
    still,
    Buffer.from('a stray ftyp, MotionPhoto_Data'),
    clip,
    Buffer.from('SEFH\x6b\0\0\0SEFT'),
  ]);
  expect(motionClipIn(photo)).toEqual(clip);
  expect(motionClipIn(still)).toBeNull();
  expect(motionClipIn(Buffer.concat([still, clip.subarray(0, -9)]))).toBeNull();
});
