/** Lower case, without accents or punctuation: "São_Paulo-2" gives "sao", "paulo" and "2". */
export function wordsOf(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return (
    folded.replace(/['’]s\b/g, '').match(/[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu) ?? []
  );
}

/** Words that join the parts of a query, and say nothing by themselves. */
const FILLERS = new Set(
  'a an the my our of in at on from with and near during photo photos picture pictures'.split(' '),
);

/** "photos of a dog on the beach in" gives "dog on the beach". */
export function trimFillers(words: string[]): string[] {
  const kept = words.flatMap((word, index) => (FILLERS.has(word) ? [] : [index]));
  return kept.length > 0 ? words.slice(kept[0], kept.at(-1)! + 1) : [];
}
