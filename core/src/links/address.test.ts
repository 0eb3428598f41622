import { sodium } from '@keepsake/desktop/host/crypto/sodium';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { noise } from '../../../testing/files.ts';
import { mistyped, outcomeOf, runs } from '../../../testing/fuzz.ts';
import { formatLink, parseLink } from './address.ts';

const serverUrl = 'https://photos.example.org';
const id = noise('id', 16).toString('hex');

test('any keys survive in a link, also with what a messenger appends', async () => {
  const key = fc.uint8Array({ minLength: 32, maxLength: 32 });
  const view = fc.option(fc.record({ seed: key, ownerKey: key }, { noNullPrototype: true }));
  await fc.assert(
    fc.property(
      key,
      view,
      fc.constantFrom('', '.', ')', '?utm=1', ' \n'),
      (uploadKey, view, tail) => {
        const address = { serverUrl, id, uploadKey, view };
        expect(parseLink(sodium, formatLink(sodium, address) + tail)).toEqual(address);
      },
    ),
    runs(200),
  );
});

test('a mistyped link never gives another key, to which photos would be sealed and lost', async () => {
  const keys = { id, uploadKey: new Uint8Array(noise('key', 32)), view: null };
  await fc.assert(
    fc.property(mistyped(formatLink(sodium, { serverUrl, ...keys })), (text) => {
      const read = outcomeOf(() => parseLink(sodium, text));
      expect(read).toMatchObject('refused' in read ? { refused: 'link_incomplete' } : keys);
    }),
    runs(1000),
  );
});
