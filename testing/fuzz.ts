import * as fc from 'fast-check';

const SEED = 20240203;
const SCALE = Number(process.env.KEEPSAKE_FUZZ_RUNS ?? 1);

/** The same cases on every run. `KEEPSAKE_FUZZ_RUNS` multiplies their number. */
export const runs = (count: number) => ({ seed: SEED, numRuns: count * SCALE });

/** Cuts the bytes short, and overwrites some with the values that lengths and offsets go wrong on. */
export function damaged(bytes: Uint8Array, within = bytes.length) {
  const value = fc.oneof(fc.constantFrom(0, 1, 8, 0x7f, 0x80, 0xff), fc.nat(255));
  const edit = fc.tuple(fc.noBias(fc.nat(within)), value, fc.integer({ min: 1, max: 4 }));
  const length = fc.oneof(fc.constant(bytes.length), fc.nat(bytes.length));
  return fc.tuple(fc.array(edit, { maxLength: 24, size: 'max' }), length).map(([edits, end]) => {
    const copy = new Uint8Array(bytes.subarray(0, end));
    for (const [at, byte, count] of edits) copy.fill(byte, at, at + count);
    return copy;
  });
}

/** The text with a few stretches cut out, or replaced by anything at all. */
export function mistyped(text: string) {
  const insert = fc.oneof(fc.string({ maxLength: 2 }), fc.string({ unit: 'binary', maxLength: 2 }));
  const edit = fc.tuple(fc.noBias(fc.nat(text.length)), fc.nat(3), insert);
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce((now, [at, cut, added]) => now.slice(0, at) + added + now.slice(at + cut), text),
    );
}

type Slot = [holder: Record<string, unknown>, key: string];

function slotsIn(value: unknown): Slot[] {
  if (typeof value !== 'object' || value === null) return [];
  const holder = value as Slot[0];
  return Object.keys(holder).flatMap((key): Slot[] => [[holder, key], ...slotsIn(holder[key])]);
}

const ODD = [undefined, null, true, false, 0, 1, -1, 2 ** 31 - 1, 2 ** 53 - 1, '', '..', [], {}];

/**
 * Changes a few values anywhere in a JSON document. Half of the new values are copied from a field
 * of the same name, since those get past a schema.
 */
export const jsonDamage = fc
  .array(fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.boolean(), fc.constantFrom(...ODD))), {
    minLength: 1,
    maxLength: 3,
  })
  .map((edits) => <Json>(json: Json): Json => {
    const copy = structuredClone(json);
    for (const [to, from, isCopied, odd] of edits) {
      const slots = slotsIn(copy);
      if (slots.length === 0) break;
      const [holder, key] = slots[to % slots.length]!;
      const alike = slots.filter(([, name]) => name === key);
      holder[key] = structuredClone(isCopied ? alike[from % alike.length]![0][key] : odd);
    }
    return copy;
  });

/** What a parser gave, or the code that it refused with. Any other error is a crash. */
export function outcomeOf<Value>(parse: () => Value): Value | { refused: string } {
  try {
    return parse();
  } catch (error) {
    if ((error as Error).name !== 'KeepsakeError') throw error;
    return { refused: (error as { code: string }).code };
  }
}
