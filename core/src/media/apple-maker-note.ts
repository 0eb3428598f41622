import { textAt, viewOf } from './bytes.ts';

const SIGNATURE = 'Apple iOS\0';
const DIRECTORY_AT = 14;
const ENTRY_BYTES = 12;
const CONTENT_IDENTIFIER = 0x11;
const ASCII = 2;
const MAX_ID_BYTES = 64;

/** The note is one big-endian TIFF directory, whose offsets count from the note's own start. */
export function contentIdentifierIn(note: Uint8Array): string | undefined {
  if (note.length < DIRECTORY_AT + 2 || textAt(note, 0, SIGNATURE.length) !== SIGNATURE) return;
  const view = viewOf(note);
  const end = Math.min(note.length, DIRECTORY_AT + 2 + view.getUint16(DIRECTORY_AT) * ENTRY_BYTES);
  for (let at = DIRECTORY_AT + 2; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    if (view.getUint16(at) !== CONTENT_IDENTIFIER || view.getUint16(at + 2) !== ASCII) continue;
    const length = view.getUint32(at + 4);
    if (length <= 4 || length > MAX_ID_BYTES) return;
    return textAt(note, view.getUint32(at + 8), length).split('\0')[0];
  }
}
