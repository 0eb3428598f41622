import { expect, test } from 'vitest';
import { parseQuery } from './parse-query.ts';

const known = ['May', 'New York', 'York', 'São Paulo', 'The'].map((name) => ({
  name,
  value: name,
}));

test.each([
  ['beach 2021', { taken: '2021-??-??*', named: [], words: ['beach'] }],
  ['12 June 2021', { taken: '2021-06-12*', named: [], words: [] }],
  ['dogs on Sept 3rd', { taken: '????-09-03*', named: [], words: ['dogs'] }],
  ['2021/6/2', { taken: '2021-06-02*', named: [], words: [] }],
  ['  SAO-paulo ', { taken: null, named: [['São Paulo']], words: [] }],
  ["May's cat in new york", { taken: null, named: [['New York'], ['May']], words: ['cat'] }],
  [
    'photos of a dog on the beach',
    { taken: null, named: [], words: ['dog', 'on', 'the', 'beach'] },
  ],
  ['2 cats', { taken: null, named: [], words: ['2', 'cats'] }],
  ['market', { taken: null, named: [], words: ['market'] }],
])('"%s" is split into a date, names and other words', (text, expected) => {
  expect(parseQuery(text, known)).toEqual(expected);
});
