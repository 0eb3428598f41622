import type { KeyValueStore } from '../device.ts';
import { same, type Check } from './check.ts';

/** For `settings` and `secrets`. The checks use names of their own, so they can share one store. */
export const keyValueChecks: Check<KeyValueStore>[] = [
  {
    name: 'has nothing under a name that was never set',
    async run(store) {
      same(await store.get('never-set'), null);
      same(await store.get('constructor'), null);
    },
  },
  {
    name: 'gives back the latest value',
    async run(store) {
      await store.set('latest', 'one');
      await store.set('latest', 'two');
      same(await store.get('latest'), 'two');
    },
  },
  {
    name: 'keeps text exactly, whatever is in it',
    async run(store) {
      const values = [
        ' padded \n',
        '007',
        'null',
        `'";--\\`,
        'e\u0301 é 写真 📷',
        'x'.repeat(1500),
      ];
      for (const value of values) {
        await store.set('exact', value);
        same(await store.get('exact'), value);
      }
    },
  },
  {
    name: 'removes one name only, and does not mind doing it twice',
    async run(store) {
      await store.set('gone', 'a');
      await store.set('gone.not', 'b');
      await store.remove('gone');
      await store.remove('gone');
      same([await store.get('gone'), await store.get('gone.not')], [null, 'b']);
    },
  },
  {
    name: 'loses none of several names that are set at once',
    async run(store) {
      const names = Array.from({ length: 12 }, (_, n) => `together-${n}`);
      await Promise.all(names.map((name) => store.set(name, name)));
      same(await Promise.all(names.map((name) => store.get(name))), names);
    },
  },
];
