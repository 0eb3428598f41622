import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { damaged, jsonDamage, runs } from '../../../testing/fuzz.ts';
import { decodeLedger, encodeLedger, entriesOf, type LedgerItem } from './ledger.ts';
import { manifestPieces } from './manifest.ts';

function item(id: string, caption: string): LedgerItem {
  const files = [{ id, name: `${id}.jpg`, stamp: '1/2' }];
  return { id, stem: id, files, entry: JSON.stringify({ id, caption }) };
}

const ITEMS = [item('a', 'one,\n\ntwo'), item('b', 'Köln')];
const LEDGER = new TextEncoder().encode(encodeLedger(ITEMS));

test('a ledger gives back its items, whatever their captions hold', async () => {
  const caption = fc.string({
    unit: fc.constantFrom(',', '\n', '"', '\\', '\u2028', '\ud800', 'a'),
  });
  await fc.assert(
    fc.property(fc.array(caption), (captions) => {
      const items = captions.map((text, index) => item(`p${index}`, text));
      expect(decodeLedger(encodeLedger(items))).toEqual(items);
    }),
    runs(200),
  );
});

test('an edited ledger never names a file outside its month', async () => {
  const [header, ...rest] = encodeLedger(ITEMS).split('\n');
  await fc.assert(
    fc.property(jsonDamage, (damage) => {
      const items = decodeLedger([JSON.stringify(damage(JSON.parse(header))), ...rest].join('\n'));
      for (const name of items.flatMap(({ stem, files }) => [
        stem,
        ...files.map(({ name }) => name),
      ]))
        expect(name).toMatch(/^[^./\\][^/\\]*$/);
    }),
    runs(500),
  );
});

test('a damaged ledger never makes the manifest unreadable', async () => {
  await fc.assert(
    fc.asyncProperty(damaged(LEDGER), async (bytes) => {
      // An export rewrites the months that it visits, and takes the others as they are.
      const rewritten = encodeLedger(decodeLedger(new TextDecoder().decode(bytes)));
      const ledgers = [LEDGER, bytes, new TextEncoder().encode(rewritten)];
      const pieces = await Array.fromAsync(manifestPieces(ledgers.map((each) => entriesOf(each))));
      const { items } = JSON.parse(Buffer.concat(pieces).toString());
      expect(items.slice(0, 2)).toEqual(ITEMS.map(({ entry }) => JSON.parse(entry)));
    }),
    runs(500),
  );
});
