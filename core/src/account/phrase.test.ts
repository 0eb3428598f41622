import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { answersTo, newPhrase, parsePhrase, wrongPositions } from './phrase.ts';

const counting = (length: number) => Uint8Array.from({ length }, (_, index) => index * 7 + 3);
const draft = newPhrase({ random: counting });
const { words, entropy } = draft;

function refusal(typed: string[]) {
  try {
    return parsePhrase(typed.join(' '));
  } catch (error) {
    return error;
  }
}

const inRows = words
  .slice(0, 12)
  .map((word, row) => `${row + 1}. ${word}\t${row + 13}. ${words[row + 12]}`);

const WRITINGS = {
  'with line breaks, double spaces and a capital': ` ${words[0]!.toUpperCase()}  ${words.slice(1).join('\r\n')}\n`,
  'with commas': words.join(','),
  numbered: words.map((word, index) => `${index + 1}) ${word}`).join(' '),
  'numbered without spaces': words.map((word, index) => `${index + 1}${word}`).join(''),
  'numbered from 1 in each half': words
    .map((word, index) => `${(index % 12) + 1}. ${word}`)
    .join('\n'),
  'copied row by row from two columns': inRows.join('\n'),
  'with no-break and zero-width spaces': words.join('\u00a0\u200b'),
};

test.each(Object.entries(WRITINGS))('a phrase is accepted %s', (_, typed) => {
  expect(parsePhrase(typed)).toEqual(entropy);
});

test('a misspelt word is pointed out', () => {
  expect(refusal(words.with(6, 'Recieve'))).toMatchObject({
    code: 'phrase_unknown_word',
    details: { position: 7, word: 'recieve' },
  });
});

test('a missing word and swapped words are told apart', () => {
  expect(refusal(words.slice(1))).toMatchObject({ code: 'phrase_length', details: { found: 23 } });
  expect(refusal([])).toMatchObject({ code: 'phrase_length', details: { found: 0 } });
  const swapped = words.with(0, words[1]!).with(1, words[0]!);
  expect(refusal(swapped)).toMatchObject({ code: 'phrase_checksum' });
});

test('confirmation asks for three different words, and forgives only case and space', () => {
  for (let round = 0; round < 200; round++) {
    const { asked } = newPhrase({ random: (length) => new Uint8Array(randomBytes(length)) });
    expect(asked.map((position) => Math.ceil(position / 8))).toEqual([1, 2, 3]);
  }
  const [first, second] = answersTo(draft);
  const answers = [` ${first!.toUpperCase()} `, `${second}s`];
  expect(wrongPositions(draft, answers)).toEqual(draft.asked.slice(1));
});
