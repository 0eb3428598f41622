// Renders the mark into app/assets. Run `node app/scripts/draw-icons.ts` after changing it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { markSvg } from '../src/mark.ts';

const icons = [
  { name: 'icon', side: 1024, svg: markSvg({ ground: 'square' }) },
  // Android shows only a circle of about three fifths of this one.
  { name: 'adaptive-icon', side: 1024, svg: markSvg({ ground: 'none', scale: 0.66 }) },
  { name: 'splash-icon', side: 512, svg: markSvg({ ground: 'rounded' }) },
  { name: 'favicon', side: 96, svg: markSvg({ ground: 'rounded' }) },
];

for (const { name, side, svg } of icons) {
  const file = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).resize(side).png({ palette: true }).toFile(file);
}
