// Takes away what Node has and Hermes lacks, so that code which leans on it fails here too.
const missing: [object, string[]][] = [
  [globalThis, ['WebAssembly', 'crypto', 'FinalizationRegistry']],
  [Array.prototype, ['toSorted']],
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'PluralRules']],
  [Intl, ['RelativeTimeFormat', 'Segmenter']],
];
for (const [owner, names] of missing) for (const name of names) Reflect.deleteProperty(owner, name);
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });
