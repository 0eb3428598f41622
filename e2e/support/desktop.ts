import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { chromium, expect, type Browser, type Page } from '@playwright/test';
import which from 'which';
import { writeFile } from '../../testing/files.ts';
import { QUIET_FLAGS, chromiumPath } from './chromium.ts';
import { watchForFaults } from './faults.ts';
import { test as base } from './fixtures.ts';
import { webBuild } from './web-build.ts';

const MAIN = join(import.meta.dirname, '../../desktop/src/main.ts');

/** A computer with a screen of its own, on which `keepsake desktop` opens real windows. */
export interface Computer {
  /** The user's home folder. */
  root: string;
  /** Runs a command to its end, and gives its output. */
  keepsake(args: string[], env?: NodeJS.ProcessEnv): Promise<string>;
  startApp(): ChildProcess;
  /** Waits for the window that has just been opened. */
  window(): Promise<Page>;
  closeWindow(): Promise<void>;
}

/** The real browser, with a port for Playwright. */
function debuggableBrowser(root: string): string {
  const flags = [...QUIET_FLAGS, '--remote-debugging-port=0', '--password-store=basic'].join(' ');
  const script = `#!/bin/sh\nexec "${chromiumPath ?? chromium.executablePath()}" ${flags} "$@"\n`;
  const path = writeFile(root, 'browser.sh', Buffer.from(script));
  chmodSync(path, 0o755);
  return path;
}

export const test = base.extend<{ computer: Computer }>({
  async computer({ pageFaults }, use, info) {
    info.skip(!which.sync('Xvfb', { nothrow: true }), 'Needs Xvfb');
    const root = realpathSync(mkdtempSync(join(tmpdir(), 'keepsake-window-')));
    const flags = ['-displayfd', '1', '-screen', '0', '1280x900x24', '-nolisten', 'tcp'];
    const xvfb = spawn('Xvfb', flags, { stdio: ['ignore', 'pipe', 'ignore'] });
    const children: ChildProcess[] = [xvfb];
    const env = {
      PATH: process.env.PATH,
      HOME: root,
      DISPLAY: `:${String((await once(xvfb.stdout, 'data'))[0]).trim()}`,
      KEEPSAKE_HOME: join(root, 'state'),
      KEEPSAKE_KEYCHAIN: 'off',
      KEEPSAKE_BROWSER: debuggableBrowser(root),
      KEEPSAKE_WEB_DIR: webBuild(),
    };
    let browser: Browser | undefined;

    const computer: Computer = {
      root,
      async keepsake(args, more) {
        const options = { env: { ...env, ...more } };
        return (await promisify(execFile)(process.execPath, [MAIN, ...args], options)).stdout;
      },
      startApp() {
        children.unshift(spawn(process.execPath, [MAIN, 'desktop'], { env, stdio: 'ignore' }));
        return children[0]!;
      },
      async window() {
        const portFile = join(root, 'state/window/DevToolsActivePort');
        await expect(async () => {
          const [port] = readFileSync(portFile, 'utf8').split('\n');
          browser = await chromium.connectOverCDP(`http://127.0.0.1:${port}`);
        }).toPass();
        rmSync(portFile);
        const context = browser!.contexts()[0]!;
        watchForFaults(context, pageFaults);
        const page = context.pages()[0] ?? (await context.waitForEvent('page'));
        await page.waitForURL(/^http/);
        return page;
      },
      async closeWindow() {
        if (!browser?.isConnected()) return;
        const gone = new Promise((resolve) => browser!.once('disconnected', resolve));
        // The browser may be gone before it can answer.
        void browser
          .newBrowserCDPSession()
          .then((session) => session.send('Browser.close'))
          .catch(() => undefined);
        await gone;
      },
    };
    await use(computer);

    await computer.closeWindow();
    for (const child of children) {
      if (child.exitCode === null && child.kill()) await once(child, 'exit');
    }
    rmSync(root, { recursive: true, force: true, maxRetries: 10 });
  },
});
