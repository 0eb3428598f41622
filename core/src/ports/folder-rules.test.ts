import { describe, expect, it } from 'vitest';
import { groupSidecars, isLitterFile, isLitterFolder } from './folder-rules.ts';

function grouped(...names: string[]): string[] {
  return groupSidecars(names.map((name) => ({ name })))
    .map(({ file, sidecars }) => [file, ...sidecars].map(({ name }) => name).join(' + '))
    .sort();
}

describe('litter', () => {
  it.each([
    '.DS_Store',
    'THUMBS.DB',
    '._IMG_1.JPG',
    '.pending-17-a.jpg',
    'a.mp4.part',
    '.a.jpg.Xy12Zq',
  ])('includes %s', (name) => expect(isLitterFile(name)).toBe(true));

  it.each(['.hidden.jpg', '.a.jpg.edited.jpg', 'part', 'notes.txt', 'thumbs.db.jpg'])(
    'does not include %s',
    (name) => expect(isLitterFile(name)).toBe(false),
  );

  it('includes bins and caches, but not a folder that is merely hidden', () => {
    const names = ['@eaDir', '.Trash-1000', '$RECYCLE.BIN', '.private', 'Trash'];
    expect(names.filter(isLitterFolder)).toEqual(['@eaDir', '.Trash-1000', '$RECYCLE.BIN']);
  });
});

describe('sidecars', () => {
  it('go with the file of their stem or whole name, in any case or Unicode form', () => {
    expect(grouped('a.JPG', 'A.xmp', 'a.jpg.XMP', '\u00e9.mov', 'e\u0301.aae')).toEqual([
      'a.JPG + A.xmp + a.jpg.XMP',
      '\u00e9.mov + e\u0301.aae',
    ]);
  });

  it('go with the still of a live photo, also under the name that iOS gives', () => {
    expect(grouped('IMG_1.MOV', 'IMG_1.AAE', 'IMG_O1.AAE', 'IMG_1.HEIC')).toEqual([
      'IMG_1.HEIC + IMG_1.AAE + IMG_O1.AAE',
      'IMG_1.MOV',
    ]);
  });

  it('go with the RAW of a pair, whatever the order of the listing', () => {
    const names = ['a.jpg', 'a.xmp', 'a.nef'];
    expect(grouped(...names)).toEqual(['a.jpg', 'a.nef + a.xmp']);
    expect(grouped(...names.reverse())).toEqual(['a.jpg', 'a.nef + a.xmp']);
  });

  it('stand alone where there is no photo or video to go with', () => {
    expect(grouped('a.txt', 'a.xmp', 'b.jpg')).toEqual(['a.txt', 'a.xmp', 'b.jpg']);
  });
});
