import { posix, win32 } from 'node:path';
import type { Shortcut } from '@keepsake/core/desktop-window';

export interface Computer {
  platform: NodeJS.Platform;
  userHome: string;
  env: NodeJS.ProcessEnv;
  /** What starts `keepsake`: Node, then the script. */
  command: string[];
  icon?: string;
}

export interface ShortcutFiles {
  /** The file or bundle whose removal removes the shortcut. */
  root: string;
  files: Record<string, string>;
}

/** The settings that make a start find the same account again. */
const KEPT_SETTINGS = [
  'KEEPSAKE_HOME',
  'KEEPSAKE_KEYCHAIN',
  'KEEPSAKE_BROWSER',
  'NODE_EXTRA_CA_CERTS',
];

const single = (path: string, text: string): ShortcutFiles => ({
  root: path,
  files: { [path]: text },
});

/** An `Exec` value is unescaped twice: as a string, and then as a command line. */
function desktopEntryWord(word: string): string {
  const quoted = `"${word.replace(/["`$\\]/g, '\\$&').replaceAll('%', '%%')}"`;
  return quoted.replaceAll('\\', '\\\\').replaceAll('\n', '\\n');
}

function onLinux(shortcut: Shortcut, words: string[], { env, userHome, icon }: Computer) {
  const folder =
    shortcut === 'launcher'
      ? posix.join(env.XDG_DATA_HOME || posix.join(userHome, '.local/share'), 'applications')
      : posix.join(env.XDG_CONFIG_HOME || posix.join(userHome, '.config'), 'autostart');
  const lines = [
    '[Desktop Entry]',
    'Type=Application',
    'Name=Keepsake',
    'Comment=End-to-end encrypted photo and video backup',
    `Exec=${words.map(desktopEntryWord).join(' ')}`,
    `Icon=${icon ?? 'folder-pictures'}`,
    'Categories=Graphics;Photography;',
    'StartupWMClass=keepsake',
  ];
  return single(posix.join(folder, 'keepsake.desktop'), `${lines.join('\n')}\n`);
}

function plist(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<plist version="1.0"><dict>${body}</dict></plist>\n`;
}

function onMac(shortcut: Shortcut, words: string[], { userHome }: Computer): ShortcutFiles {
  if (shortcut === 'startUp') {
    const xml = words.map((word) => word.replaceAll('&', '&amp;').replaceAll('<', '&lt;'));
    return single(
      posix.join(userHome, 'Library/LaunchAgents/org.keepsake.desktop.plist'),
      plist(
        '<key>Label</key><string>org.keepsake.desktop</string><key>RunAtLoad</key><true/>' +
          `<key>ProgramArguments</key><array><string>${xml.join('</string><string>')}</string></array>`,
      ),
    );
  }
  const root = posix.join(userHome, 'Applications/Keepsake.app');
  const line = words.map((word) => `'${word.replaceAll("'", "'\\''")}'`).join(' ');
  return {
    root,
    files: {
      // The script ends at once, so that opening the app again runs it again.
      [`${root}/Contents/MacOS/Keepsake`]: `#!/bin/sh\nnohup ${line} >/dev/null 2>&1 &\n`,
      [`${root}/Contents/Info.plist`]: plist(
        '<key>CFBundleExecutable</key><string>Keepsake</string>' +
          '<key>CFBundleIdentifier</key><string>org.keepsake.desktop</string>' +
          '<key>CFBundlePackageType</key><string>APPL</string>',
      ),
    },
  };
}

function onWindows(shortcut: Shortcut, settings: string[], words: string[], computer: Computer) {
  const appData = computer.env.APPDATA || win32.join(computer.userHome, 'AppData/Roaming');
  const programs = win32.join(appData, 'Microsoft/Windows/Start Menu/Programs');
  const quoted = (word: string) => `"${word.replaceAll('%', '%%')}"`;
  const lines = [
    '@echo off',
    'chcp 65001 >nul',
    ...settings.map((setting) => `set ${quoted(setting)}`),
    `start "Keepsake" /min ${words.map(quoted).join(' ')}`,
  ];
  const path = win32.join(programs, shortcut === 'startUp' ? 'Startup' : '', 'Keepsake.cmd');
  return single(path, `${lines.join('\r\n')}\r\n`);
}

/** The files that put the app in this computer's launcher, or start it when the user logs in. */
export function shortcutFiles(shortcut: Shortcut, computer: Computer): ShortcutFiles {
  const { platform, env, command } = computer;
  const settings = KEPT_SETTINGS.flatMap((name) => (env[name] ? `${name}=${env[name]}` : []));
  const words = [...command, 'desktop', ...(shortcut === 'startUp' ? ['--no-window'] : [])];
  if (platform === 'win32') return onWindows(shortcut, settings, words, computer);
  const withSettings = ['/usr/bin/env', ...settings, ...words];
  return (platform === 'darwin' ? onMac : onLinux)(shortcut, withSettings, computer);
}
