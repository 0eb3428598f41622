import { KeepsakeError, field, type Delivery } from '@keepsake/protocol';
import { z } from 'zod';
import { orDamaged } from '../crypto/box.ts';
import { context } from '../crypto/context.ts';
import type { KeyPair, Sodium } from '../crypto/port.ts';
import type { LinkAddress } from './address.ts';

const MAX_NAME_LENGTH = 200;

/** All that a guest says about a file. Its size, hash and facts are read from the content. */
export interface Note {
  key: Uint8Array;
  name: string;
  modifiedAt: number;
}

const sealedNote = z.object({
  /** A sealed box takes no additional data, so the purpose and the ids are inside. */
  context: z.string(),
  key: field.bytes(32),
  name: z.string(),
  modifiedAt: z.number(),
});

/** The last part of a path, without what could hide its ending. A long one keeps its end. */
function plainName(given: string): string {
  const name = given.split(/[\\/]/).at(-1)!.normalize('NFC');
  const shown = name.replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '').trim();
  return [...shown].slice(-MAX_NAME_LENGTH).join('') || 'upload';
}

export function sealNote(
  sodium: Sodium,
  link: Pick<LinkAddress, 'id' | 'uploadKey'>,
  fileId: string,
  { key, name, modifiedAt }: Note,
): string {
  const note: z.input<typeof sealedNote> = {
    context: context('link-note', link.id, fileId),
    key: sodium.toBase64(key),
    name: plainName(name),
    modifiedAt,
  };
  return sodium.toBase64(
    sodium.sealTo(new TextEncoder().encode(JSON.stringify(note)), link.uploadKey),
  );
}

/** Throws `damaged` unless the note was sealed to this link for this upload. */
export function openNote(sodium: Sodium, pair: KeyPair, delivery: Delivery, now: number): Note {
  return orDamaged(() => {
    const plain = sodium.openSealed(sodium.fromBase64(delivery.note), pair);
    const note = plain && sealedNote.parse(JSON.parse(new TextDecoder().decode(plain)));
    if (note?.context !== context('link-note', delivery.linkId, delivery.id)) {
      throw new KeepsakeError('damaged');
    }
    return {
      key: sodium.fromBase64(note.key),
      name: plainName(note.name),
      modifiedAt: note.modifiedAt > 0 && note.modifiedAt < now ? note.modifiedAt : now,
    };
  });
}
