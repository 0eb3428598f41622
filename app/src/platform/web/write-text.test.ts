import { expect, it } from 'vitest';
import { roomForText, writeText } from './write-text';

it.each(['', 'IMG_1.jpg', 'Café', '写真', 'day 🌅', 'half \ud83c'])(
  'writes %j as UTF-8',
  (text) => {
    const memory = new Uint8Array(5 + roomForText(text));
    const length = writeText(memory, 5, text);
    expect(memory.slice(5, 5 + length)).toEqual(new TextEncoder().encode(text));
  },
);
