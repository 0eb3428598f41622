import type { View } from '@keepsake/core';

const ALBUM = 'album-';
const PLAIN = ['favourites', 'hidden', 'trash', 'hiddenTrash'] as const;

/** Carries a `View` in an address. Text that names no view gives the gallery. */
export const viewParam = {
  stringify: (view: View): string => (view.name === 'album' ? ALBUM + view.albumId : view.name),
  parse(text: string): View {
    if (text.startsWith(ALBUM)) return { name: 'album', albumId: text.slice(ALBUM.length) };
    return { name: PLAIN.find((name) => name === text) ?? 'gallery' };
  },
};
