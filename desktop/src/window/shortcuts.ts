import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { KeepsakeError } from '@keepsake/core';
import type { DesktopCalls, Shortcut } from '@keepsake/core/desktop-window';
import { shortcutFiles, type Computer } from './shortcut-files.ts';

export function shortcutCalls(computer: Computer): Pick<DesktopCalls, 'shortcuts' | 'setShortcut'> {
  const has = (shortcut: Shortcut) => existsSync(shortcutFiles(shortcut, computer).root);
  return {
    shortcuts: async () => ({ launcher: has('launcher'), startUp: has('startUp') }),
    async setShortcut(shortcut, present) {
      const { root, files } = shortcutFiles(shortcut, computer);
      try {
        if (!present) return await rm(root, { recursive: true, force: true });
        for (const [path, text] of Object.entries(files)) {
          await mkdir(dirname(path), { recursive: true });
          await writeFile(path, text, { mode: text.startsWith('#!') ? 0o755 : 0o644 });
        }
      } catch (cause) {
        throw new KeepsakeError('no_access', {}, { cause });
      }
    },
  };
}
