import { words } from '@keepsake/core/locales/words';
import { KeepsakeError, codeOf, type ErrorCode } from '@keepsake/core';
import i18next from 'i18next';
import collect from '../locales/en/collect.json';

const i18n = i18next.createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { collect, errors: words.errors } },
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT(null, 'collect');

/** Some codes need other words for a guest than for an owner. */
export function failureText(code: ErrorCode, replace = {}): string {
  if (code in collect.failures) return t(`failures.${code as keyof typeof collect.failures}`);
  return i18n.t(code, { ns: 'errors', replace });
}

export function errorText(error: unknown): string {
  return failureText(codeOf(error), error instanceof KeepsakeError ? error.details : {});
}
