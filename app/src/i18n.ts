import { KeepsakeError, codeOf } from '@keepsake/core';
import { importWords } from '@keepsake/core/desktop-import';
import { words } from '@keepsake/core/locales/words';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './locales/en/account.json';
import albums from './locales/en/albums.json';
import backup from './locales/en/backup.json';
import collect from './locales/en/collect.json';
import common from './locales/en/common.json';
import exporting from './locales/en/export.json';
import gallery from './locales/en/gallery.json';
import importing from './locales/en/import.json';
import links from './locales/en/links.json';
import lock from './locales/en/lock.json';
import memories from './locales/en/memories.json';
import phone from './locales/en/phone.json';
import plans from './locales/en/plans.json';
import search from './locales/en/search.json';
import settings from './locales/en/settings.json';
import sharing from './locales/en/sharing.json';
import viewer from './locales/en/viewer.json';
import web from './locales/en/web.json';

const en = {
  ...words,
  account,
  backup,
  common,
  export: exporting,
  gallery,
  import: importing,
  importProblems: importWords,
  phone,
  albums,
  lock,
  memories,
  plans,
  search,
  links,
  collect,
  sharing,
  settings,
  viewer,
  web,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

/** For text outside a component. */
export const i18n = i18next;

/** What to tell the user about anything thrown. */
export function errorText(error: unknown): string {
  const replace = error instanceof KeepsakeError ? error.details : {};
  return i18next.t(codeOf(error), { ns: 'errors', replace });
}
