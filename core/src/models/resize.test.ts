import sharp from 'sharp';
import { expect, test } from 'vitest';
import { noise } from '../../../testing/files.ts';
import { squeeze } from './resize.ts';

test('a picture is shrunk as an image library shrinks it with a bicubic filter', async () => {
  const raw = { width: 133, height: 100, channels: 3 } as const;
  const data = noise('picture', raw.width * raw.height * 3);
  const expected = await sharp(data, { raw })
    .resize(56, 56, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  const made = squeeze({ ...raw, data }, 56, { mean: [0, 0, 0], range: 1 });
  const meanError =
    made.reduce((sum, value, at) => sum + Math.abs(value - expected[at]!), 0) / made.length;
  expect(meanError).toBeLessThan(1.5);
});
