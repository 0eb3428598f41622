import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import open from 'open';
import which from 'which';

/** A browser that cannot start says so within this time. */
const START_MS = 3000;

const ON_PATH = [
  'chromium',
  'chromium-browser',
  'google-chrome-stable',
  'google-chrome',
  'microsoft-edge',
  'brave-browser',
  'vivaldi',
];
const ON_MAC = ['Google Chrome', 'Chromium', 'Microsoft Edge', 'Brave Browser'];
const ON_WINDOWS = [
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
  'BraveSoftware/Brave-Browser/Application/brave.exe',
];

function candidates(): string[] {
  const { env, platform } = process;
  if (env.KEEPSAKE_BROWSER) return [env.KEEPSAKE_BROWSER];
  if (platform === 'darwin') {
    return ON_MAC.map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);
  }
  if (platform !== 'win32') return ON_PATH;
  const roots = [env.ProgramFiles, env['ProgramFiles(x86)'], env.LOCALAPPDATA];
  return ON_WINDOWS.flatMap((path) => roots.flatMap((root) => (root ? join(root, path) : [])));
}

function started(browser: string, url: string, home: string): Promise<boolean> {
  const flags = [
    `--app=${url}`,
    // A profile of its own, so that no extension can read the window.
    `--user-data-dir=${join(home, 'window')}`,
    '--class=keepsake',
    '--no-first-run',
    '--no-default-browser-check',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ];
  // Chromium refuses to start as root otherwise.
  if (process.getuid?.() === 0) flags.push('--no-sandbox');
  const child = spawn(browser, flags, { detached: true, stdio: 'ignore' });
  child.unref();
  const ended = new Promise<boolean>((resolve) => {
    child.on('error', () => resolve(false));
    // It ends at once, and well, when it hands the window to a process that has the profile open.
    child.on('exit', (status) => resolve(status === 0));
  });
  return Promise.race([ended, sleep(START_MS, true)]);
}

function hasDisplay(): boolean {
  const { env, platform } = process;
  return platform !== 'linux' || Boolean(env.DISPLAY || env.WAYLAND_DISPLAY || env.WSL_DISTRO_NAME);
}

/** Opens an app window of a Chromium-family browser, or else a tab of the default one. */
export async function openWindow(url: string, home: string): Promise<boolean> {
  if (!hasDisplay()) return false;
  for (const name of candidates()) {
    const browser = await which(name, { nothrow: true });
    if (browser && (await started(browser, url, home))) return true;
  }
  return open(url).then(Boolean, () => false);
}
