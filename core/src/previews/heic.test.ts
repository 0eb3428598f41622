import sharp from 'sharp';
import { expect, it } from 'vitest';
import { UPRIGHT, quartersIn, storedAs } from '../media/testing/pictures.ts';
import { upright } from './heic.ts';

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'pixels stored in orientation %i come out upright',
  async (orientation) => {
    const { data, info } = await (
      await storedAs(orientation)
    )
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const {
      width,
      height,
      data: pixels,
    } = upright({ ...info, data: new Uint8ClampedArray(data) }, orientation);
    expect([width, height]).toEqual([120, 80]);
    expect(await quartersIn(sharp(pixels, { raw: { width, height, channels: 4 } }))).toBe(UPRIGHT);
  },
);
