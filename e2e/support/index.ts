export { expect } from '@playwright/test';
export { expectAccessible } from './axe.ts';
export { dropFiles, folderDialog, pickFiles, type BrowserFolder } from './files.ts';
export { test } from './fixtures.ts';
export { DESKTOP, PHONE } from './sizes.ts';
