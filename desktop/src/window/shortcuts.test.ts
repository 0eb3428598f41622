import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { temporaryFolder } from '../testing/folders.ts';
import { shortcutFiles, type Computer } from './shortcut-files.ts';
import { shortcutCalls } from './shortcuts.ts';

const AWKWARD = `/my "50%" $x & Jo's/k.mjs`;
const computer = (platform: NodeJS.Platform, userHome: string, script = AWKWARD): Computer => ({
  platform,
  userHome,
  env: { KEEPSAKE_HOME: '/state', KEEPSAKE_PASSWORD: 'secret' },
  command: ['node', script],
});
const textOf = (...args: Parameters<typeof shortcutFiles>) =>
  Object.values(shortcutFiles(...args).files).join('');

it('adds and removes a start-up entry that opens no window and holds no password', async () => {
  const userHome = temporaryFolder();
  const { shortcuts, setShortcut } = shortcutCalls(computer('linux', userHome));
  await setShortcut('startUp', true);
  expect(await shortcuts()).toEqual({ launcher: false, startUp: true });
  expect(readFileSync(join(userHome, '.config/autostart/keepsake.desktop'), 'utf8')).toContain(
    String.raw`Exec="/usr/bin/env" "KEEPSAKE_HOME=/state" "node" "/my \\"50%%\\" \\$x & Jo's/k.mjs" "desktop" "--no-window"`,
  );
  await setShortcut('startUp', false);
  expect(await shortcuts()).toEqual({ launcher: false, startUp: false });
});

it('keeps a path as one word on macOS and Windows too', () => {
  const mac = computer('darwin', '/Users/jo');
  expect(textOf('launcher', mac)).toContain(String.raw`'/my "50%" $x & Jo'\''s/k.mjs' 'desktop'`);
  expect(textOf('startUp', mac)).toContain(`<string>/my "50%" $x &amp; Jo's/k.mjs</string>`);
  const windows = computer('win32', 'C:\\Users\\jo', 'C:\\50% & more\\k.mjs');
  expect(textOf('launcher', windows)).toContain('"node" "C:\\50%% & more\\k.mjs" "desktop"');
});
