import { darkColors, lightColors } from './palette';

function luminance(hex: string): number {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r! + 0.7152 * g! + 0.0722 * b!;
}

function contrast(a: string, b: string): number {
  const both = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

const texts = ['text', 'textSecondary', 'textFaint', 'accentText', 'goodText', 'badText'] as const;
const surfaces = ['page', 'inset', 'groupedPage', 'card', 'accentWash', 'badWash'] as const;

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text colour reads at 4.5:1 on every surface', (_, colors) => {
  const weak = texts.flatMap((text) =>
    surfaces
      .filter((surface) => contrast(colors[text], colors[surface]) < 4.5)
      .map((surface) => `${text} on ${surface}`),
  );
  expect(weak).toEqual([]);
  expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThan(4.5);
});
