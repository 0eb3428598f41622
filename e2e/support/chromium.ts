import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome-stable', 'google-chrome'];

/** Undefined leaves the choice to Playwright, which uses a browser that it has installed. */
export const chromiumPath: string | undefined =
  process.env.KEEPSAKE_CHROMIUM ||
  (NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined);

/** These keep Chromium from calling its maker's services. */
export const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export const launchOptions = { executablePath: chromiumPath, args: QUIET_FLAGS };
