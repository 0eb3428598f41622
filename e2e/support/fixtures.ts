import { startStandIn, type StandIn, type StandInOptions } from '@keepsake/server/testing/stand-in';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { watchForFaults } from './faults.ts';
import { webBuild } from './web-build.ts';

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: StandInOptions;
  /** This test's own server, which `page.goto('/')` reaches. */
  server: StandIn;
  /** Uncaught errors and policy violations. Any left here at the end fail the test. */
  pageFaults: string[];
  /** A page in a browser profile of its own, as on another device. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const settings = { webDir: webBuild(), ...serverOptions.settings };
    const server = await startStandIn({ ...serverOptions, settings });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async pageFaults({}, use) {
    const faults: string[] = [];
    await use(faults);
    expect(faults, 'errors in the page').toEqual([]);
  },

  async context({ context, pageFaults }, use) {
    watchForFaults(context, pageFaults);
    await use(context);
  },

  async newDevice({ browser, pageFaults }, use) {
    const pages: Page[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      watchForFaults(context, pageFaults);
      pages.push(await context.newPage());
      return pages.at(-1)!;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
