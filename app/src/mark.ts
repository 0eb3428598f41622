import { lightColors } from './palette.ts';

interface Options {
  ground: 'rounded' | 'square' | 'none';
  /** Shrinks the padlock, for icons that the system crops. */
  scale?: number;
}

/** The app's mark: a padlock whose body is a picture. `scripts/draw-icons.ts` renders it too. */
export function markSvg({ ground, scale = 1 }: Options): string {
  const { accent, onAccent, page } = lightColors;
  const corner = ground === 'rounded' ? 24 : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  ${ground === 'none' ? '' : `<rect width="100" height="100" rx="${corner}" fill="${accent}"/>`}
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M36 42V33a14 14 0 0 1 28 0v9" fill="none" stroke="${onAccent}" stroke-width="7"/>
    <rect x="22" y="39" width="56" height="43" rx="10" fill="${onAccent}"/>
    <circle cx="64" cy="52" r="5" fill="${accent}"/>
    <path d="M31 74l12-17 10 13 6-6 10 10z" fill="${page}" stroke="${page}" stroke-width="3" stroke-linejoin="round"/>
  </g>
</svg>`;
}
