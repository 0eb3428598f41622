import { KeepsakeError } from '@keepsake/protocol';
import { entropyToMnemonic, mnemonicToEntropy } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import type { Sodium } from '../crypto/port.ts';
import type { PhraseDraft } from './api.ts';

export const PHRASE_WORDS = 24;
const ENTROPY_BYTES = 32;
const ASKED_WORDS = 3;

/** Asks for one word from each third, so that a copy that stops short cannot pass by luck alone. */
export function newPhrase(sodium: Pick<Sodium, 'random'>): PhraseDraft & { entropy: Uint8Array } {
  const entropy = sodium.random(ENTROPY_BYTES);
  const span = PHRASE_WORDS / ASKED_WORDS;
  return {
    entropy,
    words: entropyToMnemonic(entropy, wordlist).split(' '),
    asked: Array.from(sodium.random(ASKED_WORDS), (byte, part) => part * span + (byte % span) + 1),
  };
}

/** The words of a phrase, however it was cased, spaced, punctuated or numbered. */
export function splitPhrase(typed: string): string[] {
  const text = typed.normalize('NFKC').toLowerCase();
  const words = text.match(/\p{L}+/gu) ?? [];
  // Two columns copied row by row read "1 13 2 14", so a complete numbering decides the order.
  const numbered = new Map<number, string>();
  for (const [, number, word] of text.matchAll(/(\d+)[^\p{L}\d]*(\p{L}+)/gu))
    numbered.set(Number(number), word!);
  const ordered = words.map((_, index) => numbered.get(index + 1));
  return ordered.every((word) => word !== undefined) ? ordered : words;
}

/** The 32 bytes that a phrase spells. A failure says which word to look at, where it can. */
export function parsePhrase(typed: string): Uint8Array {
  const words = splitPhrase(typed);
  const unknown = words.findIndex((word) => !wordlist.includes(word));
  if (unknown >= 0)
    throw new KeepsakeError('phrase_unknown_word', {
      position: unknown + 1,
      word: words[unknown]!,
    });
  if (words.length !== PHRASE_WORDS)
    throw new KeepsakeError('phrase_length', { found: words.length });
  try {
    return mnemonicToEntropy(words.join(' '), wordlist);
  } catch {
    throw new KeepsakeError('phrase_checksum');
  }
}

/** The asked positions whose answers are wrong. */
export function wrongPositions({ words, asked }: PhraseDraft, answers: string[]): number[] {
  return asked.filter(
    (position, index) => splitPhrase(answers[index] ?? '').join(' ') !== words[position - 1],
  );
}

export function requireConfirmed(draft: PhraseDraft, answers: string[]): void {
  const [position] = wrongPositions(draft, answers);
  if (position) throw new KeepsakeError('phrase_unconfirmed', { position });
}

/** The right answers, for a caller that shows the phrase and cannot ask for it back. */
export function answersTo({ words, asked }: PhraseDraft): string[] {
  return asked.map((position) => words[position - 1]!);
}
