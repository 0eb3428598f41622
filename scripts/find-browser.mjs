// Fails, saying how to get one, if the browser tests have no Chromium.
import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumPath } from '../e2e/support/chromium.ts';

if (!existsSync(chromiumPath ?? chromium.executablePath())) {
  console.error(`The browser tests need Chromium, and none was found. Do one of these:
  any system:  npx playwright install --with-deps chromium
  Debian:      sudo apt-get install chromium
  or set KEEPSAKE_CHROMIUM to the path of a Chromium or Chrome that you have.`);
  process.exitCode = 1;
}
